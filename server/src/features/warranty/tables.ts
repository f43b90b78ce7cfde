import { COVERED_PARTS } from '@vos/domain/warranty/covered-parts';
import { PURCHASE_STATUSES, REFUND_REASONS } from '@vos/domain/warranty/purchase';
import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn, createPaiseColumn } from '../../db/columns';

export const warrantyPlans = pgTable('warranty_plans', {
  id: createIdColumn(),
  model: text().notNull(),
  years: integer().notNull(),
  kmLimit: integer().notNull(),
  price: createPaiseColumn().notNull(),
  maxVehicleAgeDays: integer().notNull(),
  maxOdometerKm: integer().notNull(),
  coveredParts: text({ enum: COVERED_PARTS })
    .array()
    .notNull()
    .default(['ENGINE', 'TRANSMISSION', 'ELECTRICAL']),
  isWithdrawn: boolean().notNull().default(false),
});

export const warrantyPurchases = pgTable('warranty_purchases', {
  id: createIdColumn(),
  userId: uuid(),
  vehicleId: uuid().notNull(),
  planId: uuid().notNull(),
  status: text({ enum: PURCHASE_STATUSES }).notNull().default('PENDING'),
  certificateNo: text(),
  startsOn: date().notNull(),
  endsOn: date().notNull(),
  years: integer().notNull(),
  kmLimit: integer().notNull(),
  price: createPaiseColumn().notNull(),
  coveredParts: text({ enum: COVERED_PARTS }).array().notNull(),
  odometerKm: integer().notNull(),
  paymentId: text(),
  paidAmount: createPaiseColumn(),
  refundReason: text({ enum: REFUND_REASONS }),
  nextCheckAt: createInstantColumn(),
  idempotencyKey: text(),
  createdAt: createInstantColumn().notNull().defaultNow(),
});

export type PurchaseRow = typeof warrantyPurchases.$inferSelect;
