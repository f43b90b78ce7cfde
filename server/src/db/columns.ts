import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

// Column builders are nouns, as Drizzle's own are.

export const idColumn = () => uuid().primaryKey().defaultRandom();
export const instantColumn = () => timestamp({ withTimezone: true });
export const paiseColumn = () => bigint({ mode: 'number' });
