import { describeError, toLabel } from '@vos/domain/crash-reports/report-fields';
import fc from 'fast-check';

function createHermesError(message) {
  const stack = [
    `TypeError: ${message}`,
    '    at HomeContent (address at index.android.bundle:1:482113)',
    '    at map (native)',
    '    at anonymous (address at /var/containers/Bundle/5F2A/main.jsbundle:1:77)',
  ].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

const EXPECTED_DESCRIPTION = {
  code: 'TypeError',
  frames: [
    { name: 'HomeContent', line: 1, column: 482113 },
    { name: 'anonymous', line: 1, column: 77 },
  ],
};

test('an error is described by its class and call sites, whatever its message', () => {
  fc.assert(
    fc.property(fc.string(), (message) => {
      expect(describeError(createHermesError(message))).toEqual(EXPECTED_DESCRIPTION);
    }),
  );
});

test('a message that looks like a call site is left out', () => {
  const error = createHermesError('Cannot parse\n    at Baner Road (near:18:73)');
  expect(describeError(error)).toEqual(EXPECTED_DESCRIPTION);
});

test('a thrown string is described by its type alone', () => {
  expect(describeError('+919800000001')).toEqual({ code: 'string', frames: [] });
});

test('text with a digit is no label', () => {
  fc.assert(
    fc.property(fc.string(), fc.nat(), (text, number) => {
      expect(toLabel(`${text}${number}`)).toBe('unknown');
    }),
  );
});
