import { EnvError, makeValidator } from 'envalid';
import ipaddr from 'ipaddr.js';

// Validators are nouns, as envalid's own are. Those of secrets and URLs never quote the value.

const MIN_SECRET_LENGTH = 32;

export const secret = makeValidator((value) => {
  if (value.length >= MIN_SECRET_LENGTH) return value;
  throw new EnvError(`expected at least ${MIN_SECRET_LENGTH} characters`);
});

export const positiveInteger = makeValidator((value) => {
  if (/^[1-9]\d{0,8}$/.test(value)) return Number(value);
  throw new EnvError(`expected a positive integer, received "${value}"`);
});

/** Unlike envalid's own, accepts 0, which selects any free port. */
export const port = makeValidator((value) => {
  if (/^\d+$/.test(value) && Number(value) <= 65_535) return Number(value);
  throw new EnvError(`expected a port from 0 to 65535, received "${value}"`);
});

export const version = makeValidator((value) => {
  if (/^\d+\.\d+\.\d+$/.test(value)) return value;
  throw new EnvError(`expected a version such as 1.2.0, received "${value}"`);
});

export const phoneNumber = makeValidator((value) => {
  const digits = value.replace(/[ -]/g, '');
  if (/^\+?\d{8,15}$/.test(digits)) return digits;
  throw new EnvError(`expected a phone number of 8 to 15 digits, received "${value}"`);
});

export const addressRanges = makeValidator((value) => {
  const ranges = value.split(',').map((range) => range.trim());
  const isRange = (range: string) =>
    /[.:]/.test(range) && (ipaddr.isValid(range) || ipaddr.isValidCIDR(range));
  if (ranges.every((range) => isRange(range) && !range.endsWith('/0'))) return ranges;
  throw new EnvError(`expected IP addresses or CIDR ranges other than /0, received "${value}"`);
});

function makeUrlValidator(...schemes: string[]) {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return makeValidator((value) => {
    if (prefixes.some((prefix) => value.startsWith(prefix)) && URL.canParse(value))
      return value.replace(/\/$/, '');
    throw new EnvError(`expected a valid URL that starts with ${prefixes.join(' or ')}`);
  });
}

export const httpUrl = makeUrlValidator('https', 'http');
export const postgresUrl = makeUrlValidator('postgres', 'postgresql');
export const smtpUrl = makeUrlValidator('smtps', 'smtp');
