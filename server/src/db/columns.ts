import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();
export const createInstantColumn = () => timestamp({ withTimezone: true });
export const createPaiseColumn = () => bigint({ mode: 'number' });
