import { getOnlyRow } from '@vos/server/db/rows';
import pg from 'pg';

export type Row = Record<string, unknown> & { id: string };

export async function insertRow(
  client: pg.Pool | pg.PoolClient,
  table: string,
  fields: Record<string, unknown>,
): Promise<Row> {
  const columns = Object.keys(fields).map((column) => pg.escapeIdentifier(column));
  const placeholders = columns.map((_, index) => `$${index + 1}`);
  const { rows } = await client.query<Row>(
    `INSERT INTO ${pg.escapeIdentifier(table)} (${columns.join()}) VALUES (${placeholders.join()}) RETURNING *`,
    Object.values(fields),
  );
  return getOnlyRow(rows);
}
