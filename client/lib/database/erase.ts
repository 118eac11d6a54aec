import { inTransaction, type Sql } from './sql';

/** Empties every table there is, but for the note that an erase is under way. */
export async function emptyDatabase(sql: Sql): Promise<void> {
  const tables = await sql.getAllAsync<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'device_state'`,
    [],
  );
  await inTransaction(sql, async () => {
    for (const { name } of tables) await sql.execAsync(`DELETE FROM "${name}"`);
    await sql.execAsync(`DELETE FROM device_state WHERE name <> 'erasing'`);
  });
  // Rebuilds the file, so that not even its size tells what it held.
  await sql.execAsync('VACUUM');
}

export async function markErased(sql: Sql): Promise<void> {
  await sql.execAsync('DELETE FROM device_state');
}
