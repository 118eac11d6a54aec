// Lists the plans that users have reported, or prints one whole: `npm run reports -- 12`.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { openSqlite } from '../server/database/sqlite';
import { listReports, type StoredReport } from '../server/services/planReports';
import { readSettings } from '../server/settings';

/** JSON escapes the first 32 control codes, but not the rest, nor marks that reorder a line. */
function inert(value: unknown, indent = 0): string {
  return JSON.stringify(value, null, indent).replace(/(?!\n)[\p{C}\p{Zl}\p{Zp}]/gu, (character) =>
    character
      .split('')
      .map((unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`)
      .join(''),
  );
}

function summaryOf({ id, month, kind, reason, comment }: StoredReport): string {
  return [id, month, kind, reason, comment ? inert(comment) : ''].join('\t');
}

async function readReports(): Promise<StoredReport[]> {
  const file = join(readSettings({ DATA_DIR: process.env.DATA_DIR }).DATA_DIR, 'tracker.sqlite');
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check DATA_DIR.`);
  const { db } = await openSqlite(file);
  return listReports(db).finally(() => db.destroy());
}

async function print(wanted?: string): Promise<void> {
  const reports = await readReports();
  if (wanted === undefined) return console.log(reports.map(summaryOf).join('\n') || 'No reports.');
  const report = reports.find(({ id }) => String(id) === wanted);
  if (!report) throw new Error(`There is no report ${wanted}.`);
  console.log(inert(report, 2));
}

print(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
