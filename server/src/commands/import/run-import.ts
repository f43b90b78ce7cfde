import { CsvError } from 'csv-parse';
import { stat } from 'node:fs/promises';
import pg from 'pg';
import { getOnlyRow } from '../../db/rows';
import { checkStagedRows } from './check-staged-rows';
import { createRowProblemsError, ImportError } from './import-error';
import type { ImportKind } from './import-kind';
import { stageRows } from './stage-rows';

// The lock serializes imports, so that none invalidates the checks of another.
const BEGIN_IMPORT = `
  BEGIN;
  SET LOCAL app.bulk_import = 'on';
  SET LOCAL statement_timeout = 0;
  SET LOCAL work_mem = '64MB';
  SET LOCAL jit = off;
  SELECT pg_advisory_xact_lock(hashtext('import'))`;

const INTEGRITY_VIOLATION_CLASS = '23';

interface ImportRequest {
  kind: ImportKind;
  path: string;
  isDryRun: boolean;
  reportProgress: (message: string) => void;
}

/** Converts an error caused by the file into an `ImportError`, and rethrows any other as it is. */
function throwFileError(error: unknown): never {
  if (error instanceof CsvError) {
    const rowNumber = Number(error.records) + 1;
    throw new ImportError(
      `Row ${rowNumber} has a quotation mark that is misplaced or never closed`,
    );
  }
  if (error instanceof pg.DatabaseError && error.code?.startsWith(INTEGRITY_VIOLATION_CLASS))
    throw new ImportError(`Nothing was imported: ${error.message}. ${error.detail ?? ''}`);
  const { path, message } = error as NodeJS.ErrnoException;
  throw path ? new ImportError(`Cannot read the file: ${message}`) : error;
}

async function loadFile(client: pg.ClientBase, { kind, path, reportProgress }: ImportRequest) {
  // The file is read more than once, which a pipe does not allow.
  if (!(await stat(path)).isFile()) throw new ImportError(`${path} is not a regular file`);
  const { columns, upsert, afterUpsert } = kind;
  const { rowCount, problems } = await stageRows(client, { path, columns, reportProgress });
  if (rowCount === 0) throw new ImportError('The file has no rows below its header');

  reportProgress(`Rows to check: ${rowCount}`);
  const allProblems = problems.concat(await checkStagedRows(client, kind));
  if (allProblems.length > 0) throw createRowProblemsError(allProblems);

  reportProgress(`Rows to write: ${rowCount}`);
  // xmax is 0 in an inserted row, and the transaction's id in one that ON CONFLICT updated.
  const { rows } = await client.query<{ addedCount: number; updatedCount: number }>(
    `WITH written AS (${upsert} RETURNING xmax = 0 AS is_added)
     SELECT count(*) FILTER (WHERE is_added)::integer AS "addedCount",
            count(*) FILTER (WHERE NOT is_added)::integer AS "updatedCount"
     FROM written`,
  );
  if (afterUpsert) await client.query(afterUpsert);
  const { addedCount, updatedCount } = getOnlyRow(rows);
  return { addedCount, updatedCount, unchangedCount: rowCount - addedCount - updatedCount };
}

/** Loads the whole file in one transaction, or throws an `ImportError` and loads nothing. */
export async function runImport(pool: pg.Pool, request: ImportRequest) {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_IMPORT);
    const counts = await loadFile(client, request).catch(throwFileError);
    await client.query(request.isDryRun ? 'ROLLBACK' : 'COMMIT');
    return counts;
  } finally {
    // Closing the connection rolls back whatever a failure left open, an unfinished COPY included.
    client.release(true);
  }
}
