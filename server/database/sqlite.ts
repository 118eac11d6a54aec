import { appendFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';

import { groupCommits } from './groupCommits';
import { migrate } from './migrations';
import type { Database, Effort, Tables } from './tables';

/** The most data that is rewritten while a user waits. */
const QUICK_REWRITE_BYTES = 64 * 1024 * 1024;

/**
 * `secure_delete` zeroes a deleted row, but not its old versions in the write-ahead log, nor the
 * copies left in a page's free space when rows were moved. Only rewriting the file removes those.
 */
function scrub(sqlite: Sqlite.Database, effort: Effort): boolean {
  const read = (pragma: string): number => Number(sqlite.pragma(pragma, { simple: true }));
  const bytesInUse = (read('page_count') - read('freelist_count')) * read('page_size');
  const rewrites = effort === 'thorough' || bytesInUse <= QUICK_REWRITE_BYTES;
  // The copy is as large as the database, so it is made on disk.
  if (rewrites) {
    try {
      sqlite.exec('PRAGMA temp_store = FILE; VACUUM');
    } finally {
      sqlite.pragma('temp_store = MEMORY');
    }
  }
  const blockedByAReader = read('wal_checkpoint(TRUNCATE)') !== 0;
  return rewrites && !blockedByAReader;
}

const CACHED_STATEMENTS = 200;
const CACHED_SQL_LENGTH = 4000;

/** Kysely compiles each statement anew, though pushes repeat the same few. */
function reuseStatements(sqlite: Sqlite.Database): void {
  const prepare = sqlite.prepare.bind(sqlite);
  const cache = new Map<string, Sqlite.Statement>();
  sqlite.prepare = ((sql: string) => {
    if (sql.length > CACHED_SQL_LENGTH) return prepare(sql);
    if (cache.size > CACHED_STATEMENTS) cache.clear();
    const statement = cache.get(sql) ?? prepare(sql);
    cache.set(sql, statement);
    return statement;
  }) as Sqlite.Database['prepare'];
}

/** Copies the database as it was at one instant, while a server goes on writing to it. */
export function copySqlite(file: string, copy: string): void {
  appendFileSync(copy, '', { mode: 0o600 });
  const sqlite = new Sqlite(file, { readonly: true, timeout: 600_000 });
  try {
    sqlite.prepare('VACUUM INTO ?').run(copy);
  } finally {
    sqlite.close();
  }
}

/** SQLite can undo a change of schema, which Kysely doesn't assume. A migration is then atomic. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export async function openSqlite(file: string): Promise<Database> {
  // SQLite gives its other files the mode of this one.
  appendFileSync(file, '', { mode: 0o600 });
  const sqlite = new Sqlite(file, { timeout: 1000 });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('wal_autocheckpoint = 4000');
  // Otherwise the log stays as large as the largest transaction, such as a migration.
  sqlite.pragma('journal_size_limit = 67108864');
  reuseStatements(sqlite);
  const dialect = new SqliteDialect({ database: sqlite });
  dialect.createAdapter = () => new AtomicAdapter();
  const db = new Kysely<Tables>({ dialect });
  await migrate(db);
  // Each many-row insert keeps an undo journal, which would otherwise spill into a file. A
  // migration's can be as large as the database, so this comes after.
  sqlite.pragma('temp_store = MEMORY');
  return {
    db,
    commit: groupCommits(db),
    // Holding the one connection keeps the scrub out of anybody's transaction.
    scrub: (effort) => db.connection().execute(async () => scrub(sqlite, effort)),
  };
}
