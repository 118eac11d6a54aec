export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. Its synchronous API is unreliable in a browser. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<Result>(sql: Sql, job: () => Promise<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and its complaint would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
