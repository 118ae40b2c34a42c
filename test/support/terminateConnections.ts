/** Ends every other connection to the test's own database. */
export async function terminateConnections(database) {
  await database.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}
