import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { cleanCell, parseCell } from './cell';
import { findHeader, type Header } from './find-header';
import type { RowProblem } from './import-error';
import type { ImportColumn } from './import-kind';
import { readRecords } from './read-records';

const PROGRESS_ROW_INTERVAL = 25_000;
const COPY_CHUNK_LENGTH = 65_536;

interface StagingRequest {
  path: string;
  columns: ImportColumn[];
  reportProgress: (message: string) => void;
}

interface Row {
  rowNumber: number;
  cells: string[];
}

/** Skips empty rows, and the header where a report repeats it on each page. */
async function* readDataRows(path: string, header: Header): AsyncGenerator<Row> {
  let rowNumber = 0;
  for await (const record of readRecords(path, { delimiter: header.delimiter })) {
    rowNumber += 1;
    const cells = record.map(cleanCell);
    const hasData = cells.some((cell, index) => cell && cell !== header.titles[index]);
    if (rowNumber > header.rowNumber && hasData) yield { rowNumber, cells };
  }
}

/** An invalid cell becomes null, so that the database can still check the rest of its row. */
function parseRow({ rowNumber, cells }: Row, header: Header, columns: ImportColumn[]) {
  const problems: RowProblem[] = [];
  const values = columns.map((column, columnIndex) => {
    const result = parseCell(cells[header.indexes[columnIndex] ?? -1] ?? '', column);
    if ('value' in result) return result.value;
    problems.push({ rowNumber, column: column.name, message: result.error });
    return null;
  });

  const lastIndex = cells.findLastIndex(Boolean);
  if (lastIndex > header.titles.findLastIndex(Boolean)) {
    const message = 'has a value but no header: a cell that holds the delimiter needs quotes';
    problems.push({ rowNumber, column: String(lastIndex + 1), message });
  }
  return { values, problems };
}

/** COPY's text format. Cleaned cells hold no tab or line break, so only backslashes need escaping. */
function formatCopyLine(values: (string | number | null)[]): string {
  const fields = values.map((value) =>
    value === null ? '\\N' : String(value).replaceAll('\\', '\\\\'),
  );
  return `${fields.join('\t')}\n`;
}

/** Streams the file into the temporary table `staged`, which lasts until the transaction ends. */
export async function stageRows(
  client: pg.ClientBase,
  { path, columns, reportProgress }: StagingRequest,
) {
  const header = await findHeader(path, columns);
  const ignoredTitles = header.titles.filter(
    (title, index) => title && !header.indexes.includes(index),
  );
  if (ignoredTitles.length > 0) reportProgress(`Ignored columns: ${ignoredTitles.join(', ')}`);

  const problems: RowProblem[] = [];
  let rowCount = 0;

  async function* generateCopyChunks(): AsyncGenerator<string> {
    let chunk = '';
    for await (const row of readDataRows(path, header)) {
      const parsed = parseRow(row, header, columns);
      problems.push(...parsed.problems);
      chunk += formatCopyLine([row.rowNumber, ...parsed.values]);
      rowCount += 1;
      if (rowCount % PROGRESS_ROW_INTERVAL === 0) reportProgress(`Rows read: ${rowCount}`);
      if (chunk.length < COPY_CHUNK_LENGTH) continue;
      yield chunk;
      chunk = '';
    }
    yield chunk;
  }

  const definitions = columns.map(({ name, type }) => `${name} ${type.sqlType}`).join();
  await client.query(
    `CREATE TEMP TABLE staged (row_number integer, ${definitions}) ON COMMIT DROP`,
  );
  await pipeline(generateCopyChunks, client.query(copyFrom('COPY staged FROM STDIN')));
  await client.query('ANALYZE staged');
  return { rowCount, problems };
}
