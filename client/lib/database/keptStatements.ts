import type { Sql, SqlValue } from './sql';

interface Statement {
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

interface Connection extends Pick<Sql, 'execAsync'> {
  prepareAsync(source: string): Promise<Statement>;
}

/**
 * Prepares each statement once. Preparing and finalizing are a trip to SQLite's thread each, which
 * a save would otherwise wait for. The app's statements are a fixed set, so none is ever evicted.
 */
export function withKeptStatements(connection: Connection): Sql {
  const idle = new Map<string, Statement[]>();

  async function run<Row>(source: string, params: SqlValue[]): Promise<Row[]> {
    const spare = idle.get(source) ?? [];
    idle.set(source, spare);
    // A statement has one cursor, so two reads at once need one each.
    const statement = spare.pop() ?? (await connection.prepareAsync(source));
    try {
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      spare.push(statement);
      return rows;
    } catch (error) {
      // A statement that stopped midway may hold a lock. Finalizing it only repeats the error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return { execAsync: (source) => connection.execAsync(source), runAsync: run, getAllAsync: run };
}
