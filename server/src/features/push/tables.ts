import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../db/columns';

export const pendingPushes = pgTable('pending_pushes', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  notificationId: uuid().notNull(),
  batchId: uuid(),
  createdAt: createInstantColumn().notNull().defaultNow(),
});

export const pushRateLimit = pgTable('push_rate_limit', {
  reservedUntil: createInstantColumn().notNull(),
});
