import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runWithClient } from './db/database';
import { countPendingMigrations } from './db/migrate';
import { ConfigurationError, type Settings } from './settings';

type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_DIRECT_URL'>;

/** Runs `action`, and reports its failure as an error in the setting `settingName`. */
export async function attributeToSetting<Result>(
  settingName: string,
  action: () => Promise<Result>,
): Promise<Result> {
  try {
    return await action();
  } catch (error) {
    // A refused connection to a host with several addresses has a code but no message.
    const { message, code = '' } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(`${settingName} is unusable: ${message || code}`);
  }
}

export async function checkDatabaseConnections(settings: DatabaseSettings): Promise<void> {
  for (const settingName of ['DATABASE_URL', 'DATABASE_DIRECT_URL'] as const) {
    const url = settings[settingName];
    if (!url) continue;
    await attributeToSetting(settingName, () =>
      runWithClient(url, (client) => client.query('SELECT 1')),
    );
  }
}

export async function checkMigrations(databaseUrl: string): Promise<void> {
  const pendingCount = await runWithClient(databaseUrl, countPendingMigrations);
  if (pendingCount > 0) {
    throw new ConfigurationError(
      `The database at DATABASE_URL has pending migrations (${pendingCount}): run \`npm run operator -- migrate\``,
    );
  }
}

/** Writes a file, since permission bits reveal neither a full volume nor a network volume's rules. */
async function probeDirectory(directory: string): Promise<void> {
  const probePath = join(directory, `.probe-${randomUUID()}`);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  await writeFile(probePath, 'probe');
  await rm(probePath);
}

/** Throws a `ConfigurationError` unless the database and the file volume are ready for use. */
export async function checkDeployment(settings: Settings): Promise<void> {
  await checkDatabaseConnections(settings);
  await checkMigrations(settings.DATABASE_URL);
  await attributeToSetting('FILES_DIR', () => probeDirectory(settings.FILES_DIR));
}
