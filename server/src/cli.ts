import { DAY_MS } from '@vos/domain/values/duration';
import { Argument, Command, InvalidArgumentError } from 'commander';
import { checkDatabaseConnections, checkMigrations } from './check-deployment';
import { ImportError } from './commands/import/import-error';
import { IMPORT_KINDS, type ImportKindName } from './commands/import/kinds';
import { runImport } from './commands/import/run-import';
import { createDatabase, createPool, type Database } from './db/database';
import { grantStaffRole } from './db/grant-staff-role';
import { migrateDatabase } from './db/migrate';
import { staffGrants } from './features';
import { listCrashReports } from './features/crash-reports/list-crash-reports';
import {
  ConfigurationError,
  DATABASE_SETTING_SPECS,
  getDirectDatabaseUrl,
  parseEnvironment,
} from './settings';

async function readDatabaseUrl(): Promise<string> {
  const settings = parseEnvironment(process.env, DATABASE_SETTING_SPECS);
  await checkDatabaseConnections(settings);
  return getDirectDatabaseUrl(settings);
}

async function runWithMigratedDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const databaseUrl = await readDatabaseUrl();
  await checkMigrations(databaseUrl);
  const pool = createPool(databaseUrl, { max: 1 });
  try {
    await work(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

function parsePositiveInteger(text: string): number {
  if (/^[1-9]\d{0,4}$/.test(text)) return Number(text);
  throw new InvalidArgumentError('Expected a positive integer below 100000.');
}

const program = new Command('npm run operator --')
  .description('Commands for the operator. They need only the DATABASE_URL setting.')
  .showHelpAfterError();

program
  .command('migrate')
  .description('apply pending migrations; safe to run on several machines at once')
  .action(async () => {
    console.log(`Migrations applied: ${await migrateDatabase(await readDatabaseUrl())}`);
  });

program
  .command('grant-staff-role')
  .description("replace a role's table privileges with those of the staff data contract")
  .argument('<role>', 'the existing PostgreSQL role of the staff console')
  .action(async (roleName: string) => {
    await runWithMigratedDatabase((db) => grantStaffRole(db, roleName, staffGrants));
    console.log(`Role ${roleName} now has the privileges of the staff data contract`);
  });

const columnHelp = Object.entries(IMPORT_KINDS).map(([kindName, { columns }]) => {
  const names = columns.map(({ name, isOptional }) => (isOptional ? `[${name}]` : name));
  return `  ${kindName}: ${names.join(', ')}`;
});

program
  .command('import')
  .description('load a CSV file completely, or list its errors and load nothing')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(IMPORT_KINDS)))
  .argument('<file>', 'path of the CSV file')
  .option('--dry-run', 'report the result without saving it', false)
  .addHelpText('after', `\nColumns, with optional ones in brackets:\n${columnHelp.join('\n')}`)
  .action((kindName: ImportKindName, path: string, { dryRun }: { dryRun: boolean }) =>
    runWithMigratedDatabase(async (db) => {
      const { addedCount, updatedCount, unchangedCount } = await runImport(db.$client, {
        kind: IMPORT_KINDS[kindName],
        path,
        isDryRun: dryRun,
        reportProgress: console.error,
      });
      const summary = `${addedCount} added, ${updatedCount} updated, ${unchangedCount} left unchanged`;
      console.log(`${kindName}: ${summary}${dryRun ? ' (dry run: nothing was saved)' : ''}`);
    }),
  );

program
  .command('crash-reports')
  .description("print the app's recent crash reports, newest first, one JSON object a line")
  .option('--days <count>', 'how many days to cover', parsePositiveInteger, 7)
  .option('--limit <count>', 'the most reports to print', parsePositiveInteger, 100)
  .action(({ days, limit }: { days: number; limit: number }) =>
    runWithMigratedDatabase(async (db) => {
      const since = new Date(Date.now() - days * DAY_MS);
      for (const report of await listCrashReports(db, { since, limit }))
        console.log(JSON.stringify(report));
    }),
  );

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof ConfigurationError || error instanceof ImportError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
