import { parse, type Options } from 'csv-parse';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';

const MAX_RECORD_BYTES = 100_000;

/** Streams every record, empty ones included, so that counting them gives a spreadsheet's row numbers. */
export function readRecords(path: string, options: Options): AsyncIterable<string[]> {
  const parser = parse({
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Allows spaces around a quoted cell. It would also consume tabs, and so shift empty cells.
    trim: options.delimiter !== '\t',
    max_record_size: MAX_RECORD_BYTES,
    ...options,
  });
  // `pipeline` destroys the parser with the error, which its consumer then receives.
  return pipeline(createReadStream(path), parser, () => undefined);
}
