/** The DO UPDATE clause for a target aliased `stored`. An empty cell keeps the stored value. */
export function buildConflictUpdate(columns: string[]): string {
  const storedValues = columns.map((column) => `stored.${column}`).join();
  const newValues = columns
    .map((column) => `coalesce(excluded.${column}, stored.${column})`)
    .join();
  return `DO UPDATE SET (${columns.join()}) = (${newValues})
          WHERE (${storedValues}) IS DISTINCT FROM (${newValues})`;
}
