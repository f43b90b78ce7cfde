import { is, Table } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { readdirSync } from 'node:fs';
import { setUpBackend } from '../support/set-up-backend';

const backend = setUpBackend();

const tableFiles = readdirSync('server/src', { recursive: true }).filter((path) =>
  path.endsWith('tables.ts'),
);

test.each(tableFiles)('%s declares the columns that the migrations create', async (path) => {
  const exportedValues = Object.values(await import(`../../server/src/${path}`));
  const tables = exportedValues.filter((value) => is(value, Table)).map(getTableConfig);
  const declared = tables.flatMap(({ name, columns }) =>
    columns.map((column) => `${name}.${toSnakeCase(column.name)} ${column.notNull}`),
  );

  const { rows } = await backend.admin.query(
    `SELECT table_name || '.' || column_name || ' ' || (is_nullable = 'NO') AS description
     FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name = ANY ($1)`,
    [tables.map(({ name }) => name)],
  );

  expect(declared.sort()).toEqual(rows.map(({ description }) => description).sort());
});
