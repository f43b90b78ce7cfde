import { boolean, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../../db/columns';

export const notifications = pgTable('notifications', {
  id: idColumn(),
  userId: uuid().notNull(),
  kind: text().notNull(),
  targetId: uuid().notNull(),
  params: jsonb().notNull().default({}),
  isUrgent: boolean().notNull().default(false),
  createdAt: instantColumn().notNull().defaultNow(),
  readAt: instantColumn(),
});
