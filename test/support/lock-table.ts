import { waitUntil } from './wait-until';

/** Runs `work` while every query on `table` blocks. */
export async function runWithLockedTable(backend, table, work) {
  const client = await backend.admin.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${table}`);
    return await work();
  } finally {
    await client.query('ROLLBACK');
    client.release();
  }
}

export function waitForBlockedQuery(backend) {
  return waitUntil(async () => {
    const { rowCount } = await backend.admin.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount;
  });
}
