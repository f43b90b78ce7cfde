/** Ends every server's LISTEN connection to this backend's database, and waits until they are gone. */
export function terminateChangeListeners(backend) {
  return backend.admin.query(`
    SELECT pg_terminate_backend(pid, 5000)
    FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'change-listener'`);
}
