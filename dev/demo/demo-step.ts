import type pg from 'pg';
import type { Backend } from '../server/start-backend';

/** `client` is in a transaction as the database's owner, so a step can backdate history. */
export type DemoStep = (client: pg.PoolClient, backend: Backend) => Promise<void>;
