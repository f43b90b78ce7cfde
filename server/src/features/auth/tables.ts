import { NOTIFICATION_CATEGORIES } from '@vos/domain/notifications/categories';
import { LANGUAGES } from '@vos/domain/values/language';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../db/columns';

export const users = pgTable('users', {
  id: createIdColumn(),
  phone: text(),
  name: text().notNull().default(''),
  email: text(),
  language: text({ enum: LANGUAGES }).notNull().default('en'),
  mutedCategories: text({ enum: NOTIFICATION_CATEGORIES }).array().notNull().default([]),
  pushToken: text(),
  pushSessionId: uuid(),
  createdAt: createInstantColumn().notNull().defaultNow(),
});

export const sessions = pgTable('sessions', {
  id: createIdColumn(),
  userId: uuid().notNull(),
  tokenHash: text().notNull(),
  createdAt: createInstantColumn().notNull(),
  lastUsedAt: createInstantColumn().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

export const oneTimeCodes = pgTable('one_time_codes', {
  id: createIdColumn(),
  recipient: text().notNull(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  isUsed: boolean().notNull().default(false),
  createdAt: createInstantColumn().notNull(),
});
