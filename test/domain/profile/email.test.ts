import { parseEmail } from '@vos/domain/profile/email';
import fc from 'fast-check';

test.each([' Asha.K@Example.com ', '\u200Basha.k@example.com\n', 'asha.k＠example.com'])(
  '%j is asha.k@example.com',
  (text) => expect(parseEmail(text)).toBe('asha.k@example.com'),
);

test.each(["o'neil+car@mail.example.co.in", 'a_1@my-firm.example'])('%s is accepted', (email) =>
  expect(parseEmail(email)).toBe(email),
);

test.each([
  '',
  'asha',
  'asha@example',
  'asha@example,com',
  'asha..k@example.com',
  'asha k@example.com',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(243)}@example.com`,
])('%j is refused', (text) => expect(parseEmail(text)).toBeUndefined());

test('an accepted address has one @ and no separator of addresses or headers', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'aB1.@,; <>"\r\n'), maxLength: 3 });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      const email = parseEmail(`${prefix}a@example.com${suffix}`);
      fc.pre(email !== undefined);
      expect(email).toMatch(/^[a-z\d.]+@[a-z\d.]+$/);
    }),
  );
});
