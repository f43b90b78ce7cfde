/** Ends every server's LISTEN connection to this backend's database, and waits until they are gone. */
export function terminateChangeListeners(backend) {
  return backend.admin.query(`
    SELECT pg_terminate_backend(pid, 5000)
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'change-listener'`);
}

/** Runs `work` while every insert and update of `table` fails. */
export async function runWithFailingWrites(backend, table, work) {
  await backend.admin.query(
    `ALTER TABLE ${table} ADD CONSTRAINT injected_failure CHECK (false) NOT VALID`,
  );
  try {
    return await work();
  } finally {
    await backend.admin.query(`ALTER TABLE ${table} DROP CONSTRAINT injected_failure`);
  }
}
