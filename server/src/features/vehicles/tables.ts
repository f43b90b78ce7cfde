import { date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../db/columns';

export const vehicles = pgTable('vehicles', {
  id: createIdColumn(),
  userId: uuid(),
  registeredPhone: text().notNull(),
  regNo: text(),
  vin: text().notNull(),
  model: text().notNull(),
  variant: text().notNull().default(''),
  colour: text().notNull().default(''),
  dealerId: uuid(),
  deliveredOn: date().notNull(),
  odometerKm: integer().notNull().default(0),
  standardWarrantyYears: integer().notNull(),
  standardWarrantyKm: integer().notNull(),
  odometerReadOn: date().notNull(),
  lastServiceOn: date().notNull(),
  lastServiceKm: integer().notNull(),
});
