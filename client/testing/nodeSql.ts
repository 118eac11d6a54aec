import Sqlite from 'better-sqlite3';

import type { Sql } from '@/lib/database/sql';

/** Real SQLite behind the interface that expo-sqlite has on a phone. */
export function nodeSql(file = ':memory:'): Sql & { native: Sqlite.Database } {
  const native = new Sqlite(file);
  return {
    native,
    execAsync: async (source) => void native.exec(source),
    runAsync: async (source, params) => native.prepare(source).run(params),
    getAllAsync: async <Row>(source: string, params: unknown[]) =>
      native.prepare(source).all(params) as Row[],
  };
}
