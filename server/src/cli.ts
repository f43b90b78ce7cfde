import { Command } from 'commander';
import { str } from 'envalid';
import { migrateDatabase } from './db/migrate';
import { parseEnvironment } from './settings';

const program = new Command('operator');

program
  .command('migrate')
  .description('apply pending migrations')
  .action(() =>
    migrateDatabase(parseEnvironment(process.env, { DATABASE_URL: str() }).DATABASE_URL),
  );

await program.parseAsync();
