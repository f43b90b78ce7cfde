import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../db/columns';

export const notifications = pgTable('notifications', {
  id: createIdColumn(),
  userId: uuid().notNull(),
  kind: text().notNull(),
  targetId: uuid().notNull(),
  params: jsonb().notNull().default({}),
  isUrgent: boolean().notNull().default(false),
  createdAt: createInstantColumn().notNull().defaultNow(),
  readAt: createInstantColumn(),
});
