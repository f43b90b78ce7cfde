import type { CrashReport } from '@vos/domain/crash-reports/contract';
import { REPORT_KINDS } from '@vos/domain/crash-reports/report-fields';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../db/columns';

export const crashReports = pgTable('crash_reports', {
  id: uuid().primaryKey(),
  kind: text({ enum: REPORT_KINDS }).notNull(),
  code: text().notNull(),
  appVersion: text().notNull(),
  platform: text().notNull(),
  frames: jsonb().$type<CrashReport['frames']>().notNull(),
  trail: jsonb().$type<CrashReport['trail']>().notNull(),
  occurredAt: createInstantColumn().notNull(),
  receivedAt: createInstantColumn().notNull(),
});
