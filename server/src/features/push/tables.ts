import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../../db/columns';

export const pendingPushes = pgTable('pending_pushes', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  notificationId: uuid().notNull(),
  batchId: uuid(),
  createdAt: instantColumn().notNull().defaultNow(),
});

export const pushRateLimit = pgTable('push_rate_limit', {
  reservedUntil: instantColumn().notNull(),
});
