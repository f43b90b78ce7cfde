import { cleanCell } from './cell';
import { ImportError } from './import-error';
import type { ImportColumn } from './import-kind';
import { readRecords } from './read-records';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

export interface Header {
  delimiter: string;
  rowNumber: number;
  titles: string[];
  /** For each of the kind's columns, its index in `titles`, or -1. */
  indexes: number[];
}

/** `Booking No.` and `BOOKING_NO` are the column `booking_no`. */
function normalizeTitle(title: string): string {
  return title.toLowerCase().replace(/[^a-z\d]/g, '');
}

function countMatches({ indexes }: Header): number {
  return indexes.filter((index) => index >= 0).length;
}

async function listCandidates(path: string, delimiter: string, columns: ImportColumn[]) {
  const candidates: Header[] = [];
  for await (const record of readRecords(path, { delimiter, skip_records_with_error: true })) {
    const titles = record.map(cleanCell);
    const keys = titles.map(normalizeTitle);
    const indexes = columns.map(({ name }) => keys.indexOf(normalizeTitle(name)));
    candidates.push({ delimiter, rowNumber: candidates.length + 1, titles, indexes });
    if (candidates.length === MAX_HEADER_ROW_NUMBER) break;
  }
  return candidates;
}

function listHeaderProblems({ titles }: Header, columns: ImportColumn[]): string[] {
  return columns.flatMap(({ name, isOptional }) => {
    const matches = titles.filter((title) => normalizeTitle(title) === normalizeTitle(name));
    if (matches.length > 1) return [`has the column ${name} more than once`];
    return matches.length === 0 && !isOptional ? [`lacks the column ${name}`] : [];
  });
}

/** The header is the early row that names the most of `columns`, under any delimiter. */
export async function findHeader(path: string, columns: ImportColumn[]): Promise<Header> {
  const candidates = await Promise.all(
    DELIMITERS.map((delimiter) => listCandidates(path, delimiter, columns)),
  );
  const [header] = candidates.flat().sort((a, b) => countMatches(b) - countMatches(a));
  if (!header || countMatches(header) === 0) {
    const names = columns.map(({ name }) => name).join(', ');
    throw new ImportError(`No header found: expected a CSV file with the columns ${names}`);
  }

  const problems = listHeaderProblems(header, columns);
  if (problems.length > 0) {
    throw new ImportError(
      problems.map((problem) => `The header in row ${header.rowNumber} ${problem}`).join('\n'),
    );
  }
  return header;
}
