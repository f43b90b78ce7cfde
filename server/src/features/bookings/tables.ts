import type { Booking } from '@vos/domain/bookings/contract';
import { DELIVERY_LEGS } from '@vos/domain/bookings/delivery';
import { BOOKING_STAGES } from '@vos/domain/bookings/stages';
import { date, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn, createPaiseColumn } from '../../db/columns';

export const bookings = pgTable('bookings', {
  id: createIdColumn(),
  bookingNo: text().notNull(),
  userId: uuid(),
  registeredPhone: text().notNull(),
  customerName: text().notNull().default(''),
  model: text().notNull(),
  variant: text().notNull(),
  colour: text().notNull(),
  dealerId: uuid().notNull(),
  amountPaid: createPaiseColumn().notNull(),
  stage: text({ enum: BOOKING_STAGES }).notNull().default('BOOKED'),
  stageHistory: jsonb().$type<Booking['stageHistory']>().notNull(),
  etaDate: date(),
  etaReason: text(),
  etaHistory: jsonb().$type<Booking['etaHistory']>().notNull().default([]),
  vin: text(),
  vehicleId: uuid(),
  createdAt: createInstantColumn().notNull().defaultNow(),
});

export const deliveryUpdates = pgTable('delivery_updates', {
  id: createIdColumn(),
  bookingId: uuid().notNull(),
  leg: text({ enum: DELIVERY_LEGS }).notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  note: text().notNull().default(''),
  at: createInstantColumn().notNull().defaultNow(),
});
