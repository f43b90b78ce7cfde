import { APPOINTMENT_STATUSES, SERVICE_TYPES } from '@vos/domain/service/appointment';
import { boolean, date, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn, createInstantColumn } from '../../db/columns';

export const serviceCentres = pgTable('service_centres', {
  id: createIdColumn(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  unitX: doublePrecision().notNull(),
  unitY: doublePrecision().notNull(),
  unitZ: doublePrecision().notNull(),
  isActive: boolean().notNull().default(true),
  code: text().notNull(),
  name: text().notNull(),
  address: text().notNull().default(''),
  city: text().notNull().default(''),
  phone: text().notNull(),
  searchText: text().notNull(),
  slotMinutes: integer().notNull().default(60),
  slotCapacity: integer().notNull().default(2),
});

export const serviceSlots = pgTable('service_slots', {
  centreId: uuid().notNull(),
  start: createInstantColumn().notNull(),
  capacity: integer().notNull(),
  booked: integer().notNull().default(0),
  scheduledCapacity: integer(),
  isOffered: boolean().notNull().default(true),
});

export const appointments = pgTable('appointments', {
  id: createIdColumn(),
  userId: uuid(),
  vehicleId: uuid().notNull(),
  centreId: uuid().notNull(),
  serviceType: text({ enum: SERVICE_TYPES }).notNull(),
  slotStart: createInstantColumn().notNull(),
  odometerKm: integer().notNull(),
  notes: text(),
  status: text({ enum: APPOINTMENT_STATUSES }).notNull().default('REQUESTED'),
  finalOdometerKm: integer(),
  workDone: text(),
  rescheduleCount: integer().notNull().default(0),
  idempotencyKey: text(),
  createdAt: createInstantColumn().notNull().defaultNow(),
});

export const waitingListEntries = pgTable('waiting_list_entries', {
  id: createIdColumn(),
  userId: uuid().notNull(),
  vehicleId: uuid().notNull(),
  centreId: uuid().notNull(),
  day: date().notNull(),
  isWaiting: boolean().notNull().default(true),
  idempotencyKey: text(),
});
