/** Returns every row of every table, the job queue's included, as `table: row` lines. */
export async function dumpDatabase({database}): Promise<string[]> {
  const tables = await database('information_schema.tables')
    .whereIn('table_schema', ['public', 'pgboss'])
    .where('table_type', 'BASE TABLE')
    .select('table_schema as schema', 'table_name as name');
  const lines = [];
  for (const {schema, name} of tables) {
    const rows = await database(`${schema}.${name}`);
    lines.push(...rows.map(row => `${name}: ${JSON.stringify(row)}`));
  }
  return lines.sort();
}
