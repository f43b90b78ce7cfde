import { DOCUMENT_STATUSES, DOCUMENT_TYPES } from '@vos/domain/documents/requirements';
import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../db/columns';

export const documentRequirements = pgTable('document_requirements', {
  bookingId: uuid().notNull(),
  type: text({ enum: DOCUMENT_TYPES }).notNull(),
  status: text({ enum: DOCUMENT_STATUSES }).notNull().default('MISSING'),
  version: integer().notNull().default(0),
  reviewedVersion: integer(),
  rejectReason: text(),
  fileKey: text(),
  uploadedBy: uuid(),
  idempotencyKeys: text().array().notNull().default([]),
  updatedAt: createInstantColumn().notNull().defaultNow(),
});

export const documentViews = pgTable('document_views', {
  id: createIdColumn(),
  userId: uuid(),
  bookingId: uuid().notNull(),
  type: text({ enum: DOCUMENT_TYPES }).notNull(),
  version: integer().notNull(),
  staffName: text().notNull(),
  viewedAt: createInstantColumn().notNull().defaultNow(),
});
