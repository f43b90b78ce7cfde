import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';

export const rateLimitCounters = pgTable('rate_limit_counters', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  resetsAt: createInstantColumn().notNull(),
});
