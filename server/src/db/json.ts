import { PAGE_SIZE } from '@vos/domain/values/limits';
import { Column, is, sql, type GetColumnData, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from './database';
import { getOnlyRow } from './rows';

type Field = Column | SQL;
type Fields = Record<string, Field>;
type JsonValue<Value> = Value extends Date ? string : Value;

type JsonObject<Selection extends Fields> = {
  [Key in keyof Selection]: Selection[Key] extends Column
    ? JsonValue<GetColumnData<Selection[Key]>>
    : Selection[Key] extends SQL<infer Value>
      ? Value
      : never;
};

/** Formats a timestamptz as `Date.toISOString` does, whatever the session's time zone. */
export function toIsoTimestamp(value: SQLWrapper): SQL<string> {
  return sql`to_char(${value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * A JSON object typed from its columns, so that one statement can return a whole screen. Its text can
 * be sent as it is, where that of `json_build_object` is padded with spaces.
 */
export function buildJsonObject<Selection extends Fields>(
  fields: Selection,
): SQL<JsonObject<Selection>> {
  const columns = Object.entries(fields).map(([key, field]) => {
    const value = is(field, Column) && field.dataType === 'date' ? toIsoTimestamp(field) : field;
    return sql`${value} AS ${sql.identifier(key)}`;
  });
  return sql`(SELECT row_to_json(fields) FROM (SELECT ${sql.join(columns, sql`, `)}) AS fields)`;
}

/** `clauses` starts at FROM and yields at most one row. */
export function selectOne<Value>(value: SQL<Value>, clauses: SQL): SQL<Value | null> {
  return sql`(SELECT ${value} ${clauses})`;
}

/** `clauses` starts at FROM; the array keeps their ORDER BY. */
export function selectMany<Value>(value: SQL<Value>, clauses: SQL): SQL<Value[]> {
  return sql`array_to_json(ARRAY(SELECT ${value} ${clauses}))`;
}

/** Reads the `offset` placeholder, and one extra row from which `toPage` detects a next page. */
export function selectPage<Value>(value: SQL<Value>, clauses: SQL): SQL<Value[]> {
  return selectMany(
    value,
    sql`${clauses} ${limitRows(PAGE_SIZE + 1)} OFFSET ${sql.placeholder('offset')}`,
  );
}

export function toPage<Item>(rows: Item[], { query }: { query: { offset: number } }) {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextOffset: rows.length > PAGE_SIZE ? query.offset + PAGE_SIZE : null,
  };
}

/** A literal LIMIT: a parameter would make PostgreSQL plan a prepared statement on every call. */
export function limitRows(rowCount = PAGE_SIZE): SQL {
  return sql`LIMIT ${rowCount}`.inlineParams();
}

/** Evaluates `expression` now, so that a write can respond with the same JSON as a read. */
export async function fetchJson<Value>(db: Queryable, expression: SQL<Value>): Promise<Value> {
  const { rows } = await db.execute<{ value: Value }>(sql`SELECT ${expression} AS value`);
  return getOnlyRow(rows).value;
}
