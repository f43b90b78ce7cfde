import type { Booking } from '@vos/domain/bookings/contract';
import { DELIVERY_LEGS } from '@vos/domain/bookings/delivery';
import { BOOKING_STAGES } from '@vos/domain/bookings/stages';
import { date, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn, paiseColumn } from '../../db/columns';

export const bookings = pgTable('bookings', {
  id: idColumn(),
  bookingNo: text().notNull(),
  userId: uuid(),
  registeredPhone: text().notNull(),
  customerName: text().notNull().default(''),
  model: text().notNull(),
  variant: text().notNull(),
  colour: text().notNull(),
  dealerId: uuid().notNull(),
  amountPaid: paiseColumn().notNull(),
  stage: text({ enum: BOOKING_STAGES }).notNull().default('BOOKED'),
  stageHistory: jsonb().$type<Booking['stageHistory']>().notNull(),
  etaDate: date(),
  etaReason: text(),
  etaHistory: jsonb().$type<Booking['etaHistory']>().notNull().default([]),
  vin: text(),
  vehicleId: uuid(),
  createdAt: instantColumn().notNull().defaultNow(),
});

export const deliveryUpdates = pgTable('delivery_updates', {
  id: idColumn(),
  bookingId: uuid().notNull(),
  leg: text({ enum: DELIVERY_LEGS }).notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  note: text().notNull().default(''),
  at: instantColumn().notNull().defaultNow(),
});
