import fc from 'fast-check';

const EDGE_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\ud800',
  '१२०००',
  '1e5',
  '-1',
  '0000-00-00',
  '2027-02-30',
  '../..',
  '%',
  "'",
  '__proto__',
  'x'.repeat(600),
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];

const text = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.emailAddress(),
);
const dates = fc.date({
  min: new Date('1900-01-01'),
  max: new Date('2099-12-31'),
  noInvalidDate: true,
});
const anyValue = fc.oneof(text, fc.constantFrom(...EDGE_NUMBERS), fc.jsonValue({ maxDepth: 2 }));

const ARBITRARIES_BY_FORMAT = {
  uuid: fc.uuid(),
  date: dates.map((date) => date.toISOString().slice(0, 10)),
  'date-time': dates.map((date) => date.toISOString()),
};

function buildTypedArbitrary(schema, example) {
  const { minimum: min, maximum: max } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);

  switch ([schema.type].flat()[0]) {
    case 'object': {
      const entries = Object.entries(schema.properties ?? {}).map(([key, property]) => [
        key,
        buildArbitrary(property, example?.[key]),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(buildArbitrary(schema.items, example?.[0]), { maxLength: 3 });
    case 'integer':
      return fc.integer({
        min: min ?? Number.MIN_SAFE_INTEGER,
        max: max ?? Number.MAX_SAFE_INTEGER,
      });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return ARBITRARIES_BY_FORMAT[schema.format] ?? text;
  }
}

/**
 * Values for a JSON schema: mostly of its type, sometimes of any. Parts of `example`, a value that
 * the server accepts, are mixed in so that requests get past the lookups of ids.
 */
export function buildArbitrary(schema, example) {
  const isObject = schema.type === 'object';
  return fc.oneof(
    { weight: example === undefined || isObject ? 0 : 10, arbitrary: fc.constant(example) },
    { weight: isObject ? 15 : 5, arbitrary: buildTypedArbitrary(schema, example) },
    { weight: 1, arbitrary: anyValue },
  );
}
