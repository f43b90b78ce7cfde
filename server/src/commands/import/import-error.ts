export interface RowProblem {
  /** As a spreadsheet numbers it: from 1, counting titles and empty rows. */
  rowNumber: number;
  column: string;
  message: string;
}

/** A file that was not imported. Its message tells the operator what to correct. */
export class ImportError extends Error {}

export function createRowProblemsError(problems: RowProblem[]): ImportError {
  const lines = problems
    .toSorted((a, b) => a.rowNumber - b.rowNumber)
    .map(({ rowNumber, column, message }) => `Row ${rowNumber}, column ${column}: ${message}`);
  return new ImportError(`${lines.join('\n')}\nNothing was imported. Errors: ${problems.length}`);
}
