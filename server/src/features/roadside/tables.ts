import { ROADSIDE_ISSUES, ROADSIDE_STATUSES } from '@vos/domain/roadside/requests';
import { boolean, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../db/columns';

export const roadsideRequests = pgTable('roadside_requests', {
  id: createIdColumn(),
  vehicleId: uuid().notNull(),
  userId: uuid(),
  idempotencyKey: text(),
  issue: text({ enum: ROADSIDE_ISSUES }).notNull(),
  status: text({ enum: ROADSIDE_STATUSES }).notNull().default('OPEN'),
  lat: doublePrecision(),
  lng: doublePrecision(),
  accuracyMetres: doublePrecision(),
  isApproximate: boolean().notNull().default(false),
  landmark: text(),
  etaMin: integer(),
  etaSetAt: createInstantColumn(),
  responderName: text(),
  responderPhone: text(),
  createdAt: createInstantColumn().notNull().defaultNow(),
  closedAt: createInstantColumn(),
});
