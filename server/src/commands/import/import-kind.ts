import type { CellType } from './cell';

export interface ImportColumn {
  /** Its name both in the header and in the temporary table `staged`. */
  name: string;
  type: CellType;
  isOptional?: true;
  /** The value is matched there regardless of case, and must exist unless `mayBeNew`. */
  references?: { table: string; column: string; mayBeNew?: true };
}

export interface RowCheck {
  column: string;
  /** SQL that is true for a row of `staged` that cannot be imported. */
  failsWhen: string;
  message: string;
}

/** One kind of CSV file. Its SQL reads the parsed rows from the temporary table `staged`. */
export interface ImportKind {
  columns: ImportColumn[];
  /** SQL expressions on which no two rows may agree, by the column that the error names. */
  uniqueKeys: Record<string, string>;
  checks?: RowCheck[];
  /** An INSERT, with or without ON CONFLICT, that affects only new and changed rows. */
  upsert: string;
  /** Statements that write dependent tables. */
  afterUpsert?: string;
}
