import { writeChanges, type Change } from '@/lib/database/records';
import type { Sql } from '@/lib/database/sql';
import { goalCorrections } from '@shared/goals/settle';
import { dataSchemas } from '@shared/records/schemas';
import { stampAfter } from '@shared/records/stamp';
import { weighInOf, withoutWeighIn, withWeighIn } from '@shared/weight/history';

import { savePreferences } from './preferences';
import { recordsChanged, type Records } from './recordsSlice';
import type { Thunk } from './store';

function applyChange(records: Records, change: Change): Records {
  const { id, updatedAt } = change;
  switch (change.type) {
    case 'profile':
      return { ...records, profile: change.data && { id, updatedAt, data: change.data } };
    case 'goal': {
      const others = records.goals.filter((goal) => goal.id !== id);
      const saved = change.data ? [{ id, updatedAt, data: change.data }] : [];
      return { ...records, goals: [...others, ...saved] };
    }
    case 'weightEntry': {
      const others = withoutWeighIn(records.history, id);
      const history = change.data ? withWeighIn(others, weighInOf(id, change.data)) : others;
      return { ...records, history };
    }
    default:
      return records;
  }
}

function correctionsOf({ goals, history, profile }: Records): Change[] {
  return goalCorrections(goals, history, profile?.data.unit ?? 'kg').map((goal) => ({
    ...goal,
    type: 'goal',
    // Only just later, so that a real edit made on another device wins over this bookkeeping.
    updatedAt: stampAfter(goal.updatedAt, 0),
  }));
}

/** Builds the schemas ahead of the first save, which would otherwise wait for them. */
export function prepareToSave(): void {
  for (const schema of [dataSchemas.weightEntry, dataSchemas.goal]) schema.safeParse({});
}

export type Plan = (records: Records, sql: Sql) => Change[] | Promise<Change[]>;

/**
 * The one way to change records. The plan sees them with no other change under way. Its changes,
 * and what follows from them for the goals, reach the disk together and only then the screen.
 */
export const commit =
  (plan: Plan): Thunk =>
  (dispatch, getState, { database }) =>
    database.use(async (sql) => {
      const before: Records = getState().records;
      const changes = await plan(before, sql);
      for (const { type, data } of changes) if (data) dataSchemas[type].parse(data);
      const changed = changes.reduce(applyChange, before);
      const corrections = correctionsOf(changed);
      if (changes.length + corrections.length === 0) return;

      await writeChanges(sql, [...changes, ...corrections]);
      const after = corrections.reduce(applyChange, changed);
      dispatch(recordsChanged(after));

      // A goal that a typo achieved deserves its celebration when it is achieved in earnest.
      const celebrated = getState().preferences.celebratedGoalIds;
      const celebratedGoalIds = celebrated.filter((id) =>
        after.goals.some((goal) => goal.id === id && goal.data.achievedAt),
      );
      if (celebratedGoalIds.length < celebrated.length) {
        await dispatch(savePreferences({ celebratedGoalIds }));
      }
    });
