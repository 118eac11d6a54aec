import { writeChanges, type Change } from '@/lib/database/records';
import type { Sql } from '@/lib/database/sql';
import { goalCorrections } from '@shared/goals/settle';
import { dataSchemas, instant, recordId } from '@shared/records/schemas';
import { stampAfter } from '@shared/records/stamp';

import { withChanges } from './mirror';
import { savePreferences } from './preferences';
import { recordsChanged, type Records } from './recordsSlice';
import { typesStored } from './revisionsSlice';
import type { Thunk } from './store';
import { syncWanted } from './sync/syncSlice';

function correctionsOf({ goals, history, profile }: Records): Change[] {
  return goalCorrections(goals, history, profile?.data.unit ?? 'kg').map((goal) => ({
    ...goal,
    type: 'goal',
    // Only just later, so that a real edit made on another device wins over this bookkeeping.
    updatedAt: stampAfter(goal.updatedAt, 0),
  }));
}

/** Builds the schemas and the statement ahead of the first save, which would wait for them. */
export const prepareToSave =
  (): Thunk =>
  async (_dispatch, _getState, { database }) => {
    const { weightEntry, goal, session, setLog } = dataSchemas;
    for (const schema of [weightEntry, goal, session, setLog]) schema.safeParse({});
    for (const pattern of [instant, recordId]) pattern.safeParse('');
    // If this fails so will the save, which says so.
    await database.use((sql) => writeChanges(sql, [])).catch(() => undefined);
  };

/** Checks a change, and puts its data in the canonical form by which sync breaks ties. */
function checked(change: Change): Change {
  return { ...change, data: change.data && dataSchemas[change.type].parse(change.data) } as Change;
}

/**
 * Writes changes, with what follows from them for the goals, and only then shows them. The caller
 * holds the database.
 */
export const writeAndShow =
  (sql: Sql, before: Records, changes: readonly Change[]): Thunk =>
  async (dispatch, getState) => {
    const changed = withChanges(before, changes);
    // Midway through a download, a goal's crossing entry may not have arrived yet.
    const corrections = getState().account.owner?.catchingUp ? [] : correctionsOf(changed);
    const written = [...changes, ...corrections];
    if (written.length > 0) await writeChanges(sql, written);
    const after = withChanges(changed, corrections);
    dispatch(recordsChanged(after));
    if (written.length > 0) {
      dispatch(typesStored(written));
      dispatch(syncWanted());
    }

    // A goal that a typo achieved deserves its celebration when it is achieved in earnest.
    const celebrated = getState().preferences.celebratedGoalIds;
    const celebratedGoalIds = celebrated.filter((id) =>
      after.goals.some((goal) => goal.id === id && goal.data.achievedAt),
    );
    if (celebratedGoalIds.length < celebrated.length) {
      await dispatch(savePreferences({ celebratedGoalIds }));
    }
  };

export type Plan = (records: Records, sql: Sql) => Change[] | Promise<Change[]>;

/** The one way for a user to change records. The plan sees them with no other change under way. */
export const commit =
  (plan: Plan): Thunk =>
  (dispatch, getState, { database }) =>
    database.use(async (sql) => {
      const { records } = getState();
      if (records.status !== 'ready') throw new Error('The records are not open');
      await dispatch(writeAndShow(sql, records, (await plan(records, sql)).map(checked)));
    });
