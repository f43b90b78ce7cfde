import type pg from 'pg';
import type { RowProblem } from './import-error';
import type { ImportColumn, ImportKind, RowCheck } from './import-kind';

// Only the constants of an `ImportKind` are interpolated here. A file's values stay in `staged`.

async function findDuplicates(client: pg.ClientBase, column: string, key: string) {
  const { rows } = await client.query<RowProblem>(
    `SELECT row_number AS "rowNumber", $1::text AS column, 'repeats row ' || first_row AS message
     FROM (
       SELECT row_number, min(row_number) OVER (PARTITION BY ${key}) AS first_row
       FROM staged
       WHERE ${key} IS NOT NULL
     ) AS keyed
     WHERE row_number > first_row`,
    [column],
  );
  return rows;
}

/** Also rewrites each value that differs from the stored one only in case. */
async function resolveReferences(client: pg.ClientBase, { name, references }: ImportColumn) {
  if (!references) return [];
  const { table, column, mayBeNew } = references;
  const isUnknown = `staged.${name} IS NOT NULL AND staged.${name} NOT IN (SELECT ${column} FROM ${table})`;

  await client.query(
    `UPDATE staged
     SET ${name} = target.${column}
     FROM ${table} AS target
     WHERE lower(staged.${name}) = lower(target.${column}) AND ${isUnknown}`,
  );
  if (mayBeNew) return [];

  const { rows } = await client.query<RowProblem>(
    `SELECT row_number AS "rowNumber", $1::text AS column,
            format('"%s" is not among the ${table}: correct it, or import that first', ${name}) AS message
     FROM staged
     WHERE ${isUnknown}`,
    [name],
  );
  return rows;
}

async function findFailures(client: pg.ClientBase, { column, failsWhen, message }: RowCheck) {
  const { rows } = await client.query<RowProblem>(
    `SELECT row_number AS "rowNumber", $1::text AS column, $2::text AS message
     FROM staged
     WHERE ${failsWhen}`,
    [column, message],
  );
  return rows;
}

/** Finds the problems that involve several cells, several rows or stored records. */
export async function checkStagedRows(
  client: pg.ClientBase,
  { columns, uniqueKeys, checks = [] }: ImportKind,
): Promise<RowProblem[]> {
  const results: RowProblem[][] = [];
  for (const column of columns) results.push(await resolveReferences(client, column));
  for (const [column, key] of Object.entries(uniqueKeys))
    results.push(await findDuplicates(client, column, key));
  for (const check of checks) results.push(await findFailures(client, check));
  return results.flat();
}
