import type { PlanReport } from '@shared/plans/report';

import { storableText } from '../database/storableText';
import type { Db } from '../database/tables';
import type { Services } from './services';

export const MAX_STORED_REPORTS = 1000;

export interface StoredReport extends PlanReport {
  id: number;
  /** YYYY-MM, which is too coarse to match against a proxy's log. */
  month: string;
}

/** A plan that was saved carries its record's id and times, which would lead back to an account. */
const TRACES = new Set(['id', 'userId', 'sheetId', 'createdAt', 'updatedAt', 'syncState']);

/** Keeps the newest reports, linked to nobody. */
export async function saveReport(
  { db, now }: Services,
  { kind, reason, comment, plan }: PlanReport,
): Promise<void> {
  const { id } = await db
    .insertInto('plan_reports')
    .values({
      month: new Date(now()).toISOString().slice(0, 7),
      kind,
      reason,
      comment: comment === undefined ? null : storableText(comment),
      plan: JSON.stringify(plan, (key, value: unknown) => (TRACES.has(key) ? undefined : value)),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('plan_reports')
    .where('id', '<=', id - MAX_STORED_REPORTS)
    .execute();
}

/** Oldest first. */
export async function listReports(db: Db): Promise<StoredReport[]> {
  const rows = await db.selectFrom('plan_reports').selectAll().orderBy('id').execute();
  return rows.map((row) => ({
    ...row,
    comment: row.comment ?? undefined,
    plan: JSON.parse(row.plan),
  }));
}
