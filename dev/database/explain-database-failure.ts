import { getConnectionConfig } from '@vos/server/db/database';
import { isDatabaseUnavailable } from '@vos/server/db/errors';
import { ConfigurationError } from '@vos/server/settings';

const INSUFFICIENT_PRIVILEGE = '42501';
const INVALID_AUTHORIZATION_CLASS = '28';

/** Converts a connection or login failure into one sentence with its fix; returns other errors as is. */
export function explainDatabaseFailure(error: unknown, databaseUrl: string): unknown {
  if (error instanceof ConfigurationError) return error;
  const { host } = new URL(databaseUrl);
  const { user = '' } = getConnectionConfig(databaseUrl);
  const { code = '', message } = error as NodeJS.ErrnoException;

  if (code.startsWith(INVALID_AUTHORIZATION_CLASS) || message.startsWith('SASL')) {
    return new ConfigurationError(
      `PostgreSQL refused the login "${user}": create it with ` +
        `\`sudo -u postgres createuser --createdb --createrole --pwprompt ${user}\` and put its password in PGPASSWORD.`,
    );
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return new ConfigurationError(
      `The PostgreSQL login "${user}" lacks a privilege (${message}): ` +
        `run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB CREATEROLE'\` and use a database that it owns.`,
    );
  }
  if (isDatabaseUnavailable(error)) {
    return new ConfigurationError(
      `PostgreSQL is not answering at ${host}: start it, or set DATABASE_URL to its address.`,
    );
  }
  return error;
}
