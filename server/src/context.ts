import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Services } from './services';
import type { Settings } from './settings';

export interface Context extends Services {
  settings: Settings;
  db: Database;
  logger: Logger;
}
