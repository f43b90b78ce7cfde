import type { BodyStyle } from '@vos/domain/catalogue/body-styles';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { models } from './tables';

export function selectBodyStyle(modelName: SQLWrapper) {
  return sql<BodyStyle>`(SELECT ${models.bodyStyle} FROM ${models} WHERE ${models.name} = ${modelName})`;
}
