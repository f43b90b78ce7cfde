import { BODY_STYLES } from '@vos/domain/catalogue/body-styles';
import { doublePrecision, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { createIdColumn } from '../../db/columns';

export const models = pgTable('models', {
  name: text().primaryKey(),
  bodyStyle: text({ enum: BODY_STYLES }).notNull().default('SUV'),
  standardWarrantyYears: integer().notNull(),
  standardWarrantyKm: integer().notNull(),
  serviceIntervalMonths: integer().notNull().default(12),
  serviceIntervalKm: integer().notNull().default(10_000),
});

export const dealers = pgTable('dealers', {
  id: createIdColumn(),
  code: text().notNull(),
  name: text().notNull(),
  city: text().notNull(),
  phone: text().notNull(),
  lat: doublePrecision(),
  lng: doublePrecision(),
});
