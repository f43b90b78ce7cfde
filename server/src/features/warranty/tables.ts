import { COVERED_PARTS } from '@vos/domain/warranty/covered-parts';
import { PURCHASE_STATUSES, REFUND_REASONS } from '@vos/domain/warranty/purchase';
import { boolean, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, paiseColumn } from '../../db/columns';

export const warrantyPlans = pgTable('warranty_plans', {
  id: idColumn(),
  model: text().notNull(),
  years: integer().notNull(),
  kmLimit: integer().notNull(),
  price: paiseColumn().notNull(),
  maxVehicleAgeDays: integer().notNull(),
  maxOdometerKm: integer().notNull(),
  coveredParts: text({ enum: COVERED_PARTS })
    .array()
    .notNull()
    .default(['ENGINE', 'TRANSMISSION', 'ELECTRICAL']),
  isWithdrawn: boolean().notNull().default(false),
});

export const warrantyPurchases = pgTable('warranty_purchases', {
  id: idColumn(),
  userId: uuid(),
  vehicleId: uuid().notNull(),
  planId: uuid().notNull(),
  status: text({ enum: PURCHASE_STATUSES }).notNull().default('PENDING'),
  certificateNo: text(),
  startsOn: date().notNull(),
  endsOn: date().notNull(),
  years: integer().notNull(),
  kmLimit: integer().notNull(),
  price: paiseColumn().notNull(),
  coveredParts: text({ enum: COVERED_PARTS }).array().notNull(),
  odometerKm: integer().notNull(),
  paymentId: text(),
  paidAmount: paiseColumn(),
  refundReason: text({ enum: REFUND_REASONS }),
  nextCheckAt: instantColumn(),
  idempotencyKey: text(),
  createdAt: instantColumn().notNull().defaultNow(),
});

export type PurchaseRow = typeof warrantyPurchases.$inferSelect;
