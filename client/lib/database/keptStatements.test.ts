import Sqlite from 'better-sqlite3';
import { expect, it } from 'vitest';

import { withKeptStatements } from './keptStatements';

/** Real SQLite with expo-sqlite's statements, whose one cursor a later run takes over. */
function open() {
  const native = new Sqlite(':memory:');
  const log = [];
  const sql = withKeptStatements({
    execAsync: async (source) => void native.exec(source),
    async prepareAsync(source) {
      log.push('prepare');
      const statement = native.prepare(source);
      let cursor;
      return {
        async executeAsync(params) {
          cursor = statement.reader ? statement.all(params) : (statement.run(params), []);
          return { getAllAsync: async () => cursor };
        },
        finalizeAsync: async () => void log.push('finalize'),
      };
    },
  });
  return { sql, log };
}

it('prepares a statement once, and gives reads at the same time a cursor each', async () => {
  const { sql, log } = open();
  const read = (value) => sql.getAllAsync('SELECT ? AS value', [value]);
  expect([await read(1), await read(2)]).toEqual([[{ value: 1 }], [{ value: 2 }]]);
  expect(log).toEqual(['prepare']);
  expect(await Promise.all([read(3), read(4)])).toEqual([[{ value: 3 }], [{ value: 4 }]]);
});

it('reports a failed write, and lets go of its statement', async () => {
  const { sql, log } = open();
  await sql.execAsync('CREATE TABLE one (value NOT NULL)');
  const write = (value) => sql.runAsync('INSERT INTO one VALUES (?)', [value]);
  await expect(write(null)).rejects.toThrow('NOT NULL');
  await write(1);
  expect(log).toEqual(['prepare', 'finalize', 'prepare']);
  expect(await sql.getAllAsync('SELECT * FROM one', [])).toEqual([{ value: 1 }]);
});
