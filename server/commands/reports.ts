import { listReports, type StoredReport } from '../services/planReports';
import type { Settings } from '../settings';
import { checkDatabaseExists, withServices } from './access';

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

/** Lists the plans that users have reported, or prints one whole. */
export async function printReports(settings: Settings, wanted?: string): Promise<void> {
  checkDatabaseExists(settings);
  const reports = await withServices(settings, ({ db }) => listReports(db));
  if (wanted === undefined) return console.log(reports.map(summaryOf).join('\n') || 'No reports.');
  const report = reports.find(({ id }) => String(id) === wanted);
  if (!report) throw new Error(`There is no report ${wanted}.`);
  console.log(inert(report, 2));
}
