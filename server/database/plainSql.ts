import { CompiledQuery, PostgresAdapter } from 'kysely';

import type { Db } from './tables';

export function marks(count: number, mark = '?'): string {
  return Array<string>(count).fill(mark).join();
}

/**
 * Runs SQL that has a `?` for each value. It is for the statements of every push, where building
 * the query took longer than running it. Elsewhere, use the typed builder.
 */
export async function plainSql<Row>(db: Db, text: string, values: unknown[]): Promise<Row[]> {
  let count = 0;
  const numbered = db.getExecutor().adapter instanceof PostgresAdapter;
  const statement = numbered ? text.replaceAll('?', () => `$${++count}`) : text;
  return (await db.executeQuery<Row>(CompiledQuery.raw(statement, values))).rows;
}
