import type { Change } from '@/lib/database/records';
import { localOffsetAt } from '@shared/days';
import { startOfGoal } from '@shared/goals/course';
import { stampAfter } from '@shared/records/stamp';
import type { Goal, Saved } from '@shared/records/types';

import { commit } from './commit';
import { savePreferences } from './preferences';
import type { Thunk } from './store';
import { entryChange } from './weightEntries';

export interface GoalDraft {
  targetKg: number;
  targetDate: string;
  active: boolean;
  /** The weight to start from today, or null to keep the start of the goal being edited. */
  startKg: number | null;
}

function edited(goal: Saved<Goal>, data: Goal | null, now: number): Change {
  return { type: 'goal', id: goal.id, updatedAt: stampAfter(goal.updatedAt, now), data };
}

function othersDeactivated(goals: readonly Saved<Goal>[], id: string, now: number): Change[] {
  return goals
    .filter((goal) => goal.id !== id && goal.data.active)
    .map((goal) => edited(goal, { ...goal.data, active: false }, now));
}

/** Saves a goal. With no weigh-in yet, its start weight is logged as the first one. */
export const saveGoal =
  ({ startKg, ...fields }: GoalDraft, editedId?: string): Thunk =>
  (dispatch, _getState, services) =>
    dispatch(
      commit(({ goals, history }) => {
        const now = services.now();
        const previous = goals.find((goal) => goal.id === editedId);
        const start = startKg === null ? previous?.data : startOfGoal(startKg, history, now);
        if (!start) throw new Error('The goal being edited has been deleted');

        const id = previous?.id ?? services.newId();
        const updatedAt = stampAfter(previous?.updatedAt, now);
        const changes: Change[] = [{ type: 'goal', id, updatedAt, data: { ...start, ...fields } }];
        if (fields.active) changes.push(...othersDeactivated(goals, id, now));
        if (startKg !== null && history.length === 0) {
          const taken = { time: now, utcOffsetMin: localOffsetAt(now) };
          const first = { weightKg: startKg, taken, note: null };
          changes.push(entryChange(services.newId(), first, { history, now }));
        }
        return changes;
      }),
    );

export const activateGoal =
  (id: string): Thunk =>
  (dispatch, _getState, { now }) =>
    dispatch(
      commit(({ goals }) =>
        goals
          .filter((goal) => goal.id === id)
          .flatMap((goal) => [
            edited(goal, { ...goal.data, active: true }, now()),
            ...othersDeactivated(goals, id, now()),
          ]),
      ),
    );

export const deleteGoal =
  (id: string): Thunk =>
  (dispatch, _getState, { now }) =>
    dispatch(
      commit(({ goals }) =>
        goals.filter((goal) => goal.id === id).map((goal) => edited(goal, null, now())),
      ),
    );

export const markCelebrated =
  (id: string): Thunk =>
  (dispatch, getState) =>
    dispatch(
      savePreferences({ celebratedGoalIds: [...getState().preferences.celebratedGoalIds, id] }),
    );
