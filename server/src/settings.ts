import { cleanEnv, EnvError, host, makeValidator, str, url, type CleanedEnv } from 'envalid';

export type Environment = Record<string, string | undefined>;

/** A start-up failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

const MIN_SECRET_LENGTH = 32;

const secret = makeValidator((value) => {
  if (value.length >= MIN_SECRET_LENGTH) return value;
  throw new EnvError(`expected at least ${MIN_SECRET_LENGTH} characters`);
});

const positiveInteger = makeValidator((value) => {
  if (/^[1-9]\d{0,8}$/.test(value)) return Number(value);
  throw new EnvError(`expected a positive integer, received "${value}"`);
});

/** Unlike envalid's own, accepts 0, which selects any free port. */
export const port = makeValidator((value) => {
  if (/^\d+$/.test(value) && Number(value) <= 65_535) return Number(value);
  throw new EnvError(`expected a port from 0 to 65535, received "${value}"`);
});

/** An HTTP or HTTPS address, returned without a trailing slash. */
export const baseUrl = makeValidator((value) => {
  if (/^https?:\/\//.test(value) && URL.canParse(value)) return value.replace(/\/+$/, '');
  throw new EnvError('expected an address that starts with http:// or https://');
});

const SETTING_SPECS = {
  DATABASE_URL: str(),
  DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 3000 }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  FILES_DIR: str(),
  CODE_HASH_KEY: secret(),
  STAFF_API_KEY: secret({ default: undefined }),
  CODES_PER_ADDRESS_PER_HOUR: positiveInteger({ default: 300 }),
  CODES_PER_HOUR: positiveInteger({ default: 20_000 }),
  SMS_SENDER: str(),
  PUSH_SENDER: str({ default: undefined }),
  SMTP_URL: url({ default: undefined }),
  MINIMUM_APP_VERSION: str({ default: '1.0.0' }),
};

export type Settings = CleanedEnv<typeof SETTING_SPECS>;

/** Throws a `ConfigurationError` that names every missing or invalid variable. Empty means unset. */
export function parseEnvironment<Specs>(environment: Environment, specs: Specs): CleanedEnv<Specs> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return cleanEnv(variables, specs, {
    reporter: ({ errors }) => {
      const lines = Object.entries(errors as Record<string, Error>).map(([name, error]) =>
        name in variables ? `${name} is invalid: ${error.message}` : `${name} is not set`,
      );
      if (lines.length > 0) throw new ConfigurationError(lines.join('\n'));
    },
  });
}

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(environment, SETTING_SPECS);
}
