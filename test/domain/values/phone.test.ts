import { formatPhone, parseIndianMobile } from '@vos/domain/values/phone';
import fc from 'fast-check';

test.each([
  '9800000001',
  '098000-00001',
  '+91 98000 00001',
  '00919800000001',
  '919800000001',
  '९८०००००००१',
  '\u202A+91\u00A098000\u200B00001\u202C',
])('%j is +919800000001', (typed) => {
  expect(parseIndianMobile(typed)).toBe('+919800000001');
});

test('a ten-digit number may start with 91', () => {
  expect(parseIndianMobile('9198000001')).toBe('+919198000001');
});

test.each([
  '',
  '98000',
  '98000000012',
  '02012345678',
  '18000000000',
  '+14155552671',
  '9800000001 ext 2',
])('%j is no Indian mobile number', (typed) => {
  expect(parseIndianMobile(typed)).toBeUndefined();
});

test('a displayed number parses back to itself', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\+919[0-9]{9}$/), (phone) => {
      expect(parseIndianMobile(formatPhone(phone))).toBe(phone);
    }),
  );
});
