import { cleanEnv, host, str, type CleanedEnv } from 'envalid';
import {
  addressRanges,
  phoneNumber,
  port,
  positiveInteger,
  postgresUrl,
  secret,
  smtpUrl,
  version,
} from './setting-validators';

export { port };

export type Environment = Record<string, string | undefined>;

/** A failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

export const DATABASE_SETTING_SPECS = {
  DATABASE_URL: postgresUrl(),
  DATABASE_DIRECT_URL: postgresUrl({ default: undefined }),
};

export const SETTING_SPECS = {
  ...DATABASE_SETTING_SPECS,
  DATABASE_POOL_SIZE: positiveInteger({ default: 10 }),
  MAX_QUEUED_QUERIES: positiveInteger({ default: 1000 }),
  STATEMENT_TIMEOUT_MS: positiveInteger({ default: 8000 }),
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 3000 }),
  TRUSTED_PROXIES: addressRanges({ default: undefined }),
  REQUEST_IDLE_TIMEOUT_MS: positiveInteger({ default: 30_000 }),
  STOP_TIMEOUT_MS: positiveInteger({ default: 20_000 }),
  METRICS_HOST: host({ default: '127.0.0.1' }),
  METRICS_PORT: port({ default: undefined }),
  LOG_LEVEL: str({ choices: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' }),
  FILES_DIR: str(),
  CODE_HASH_KEY: secret(),
  STAFF_API_KEY: secret({ default: undefined }),
  CODES_PER_ADDRESS_PER_HOUR: positiveInteger({ default: 300 }),
  CODES_PER_HOUR: positiveInteger({ default: 20_000 }),
  SMS_SENDER: str(),
  PUSH_SENDER: str({ default: undefined }),
  SMTP_URL: smtpUrl({ default: undefined }),
  HELPLINE: phoneNumber({ default: undefined }),
  MINIMUM_APP_VERSION: version({ default: '1.0.0' }),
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

/** The URL for LISTEN and session locks, which a transaction pooler does not support. */
export function getDirectDatabaseUrl(settings: CleanedEnv<typeof DATABASE_SETTING_SPECS>): string {
  return settings.DATABASE_DIRECT_URL ?? settings.DATABASE_URL;
}
