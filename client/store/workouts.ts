import { readOne, type Change } from '@/lib/database/records';
import type { WholeSheet } from '@/lib/database/sheets';
import {
  lastLoadsOf,
  readLastTime,
  readWorkouts,
  WORKOUT_PAGE_SIZE,
  type Workout,
} from '@/lib/database/workouts';
import { stampAfter } from '@shared/records/stamp';
import type { SetLog } from '@shared/records/types';

import { commit } from './commit';
import { savePreferences } from './preferences';
import { restFor } from './rest';
import type { Dispatch, Thunk } from './store';

/** Finishing keeps the sets that were done. Discarding keeps none. */
function closing(
  workout: Workout | undefined,
  status: 'finished' | 'abandoned',
  now: number,
): Change[] {
  if (!workout) return [];
  const finishedAt = status === 'finished' ? new Date(now).toISOString() : null;
  const dropped = workout.sets.filter(({ data }) => status === 'abandoned' || !data.done);
  return [
    {
      type: 'session',
      id: workout.id,
      updatedAt: stampAfter(workout.updatedAt, now),
      data: { ...workout.data, status, finishedAt },
    },
    ...dropped.map(({ id, updatedAt }): Change => ({
      type: 'setLog',
      id,
      updatedAt: stampAfter(updatedAt, now),
      data: null,
    })),
  ];
}

/** Takes effect at once. Nothing waits for it to be stored, since an old draft does no harm. */
function clearDraft(dispatch: Dispatch): void {
  void dispatch(restFor(0));
  void dispatch(savePreferences({ typedSets: {} }));
}

/**
 * Begins a workout with its own copy of the sheet, discarding any that is in progress. `lastTime`
 * is read if the caller does not have it yet.
 */
export const startWorkout =
  (sheet: WholeSheet, lastTime?: readonly SetLog[]): Thunk =>
  async (dispatch, _getState, { newId, now }) => {
    await dispatch(
      commit(async ({ openWorkouts }, sql) => {
        const exerciseIds = sheet.items.map(({ data }) => data.exerciseId);
        const lastLoads = lastLoadsOf(lastTime ?? (await readLastTime(sql, exerciseIds)));
        const sessionId = newId();
        const updatedAt = stampAfter(undefined, now());
        const sets = sheet.items.flatMap(
          ({ data: { exerciseId, sets: length, reps, restSec, loadKg } }, order) =>
            Array.from({ length }, (_, setIndex): Change => {
              const planned = {
                exerciseId,
                order,
                setIndex,
                reps,
                restSec,
                loadKg: loadKg || (lastLoads[exerciseId] ?? 0),
              };
              return {
                type: 'setLog',
                id: newId(),
                updatedAt,
                data: { ...planned, sessionId, done: false, doneAt: null },
              };
            }),
        );
        const data = {
          sheetId: sheet.id,
          sheet: sheet.data,
          startedAt: updatedAt,
          finishedAt: null,
          status: 'in_progress' as const,
        };
        return [
          ...closing(openWorkouts[0], 'abandoned', now()),
          { type: 'session', id: sessionId, updatedAt, data },
          ...sets,
        ];
      }),
    );
    clearDraft(dispatch);
  };

export const closeWorkout =
  (status: 'finished' | 'abandoned'): Thunk =>
  async (dispatch, _getState, { now }) => {
    await dispatch(commit(({ openWorkouts }) => closing(openWorkouts[0], status, now())));
    clearDraft(dispatch);
  };

/** Ticks a set with what was done, or with null takes the tick back. */
export const markSet =
  (id: string, result: Pick<SetLog, 'reps' | 'loadKg'> | null): Thunk =>
  (dispatch, _getState, { now }) =>
    dispatch(
      commit(async (_records, sql) => {
        const set = await readOne(sql, 'setLog', id);
        if (!set) return [];
        const data = {
          ...set.data,
          ...result,
          done: result !== null,
          doneAt: result && new Date(now()).toISOString(),
        };
        return [{ type: 'setLog', id, updatedAt: stampAfter(set.updatedAt, now()), data }];
      }),
    );

export const loadLastTime =
  (exerciseIds: readonly string[]): Thunk<SetLog[]> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readLastTime(sql, exerciseIds));

export const loadPastWorkouts =
  (offset: number): Thunk<Workout[]> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readWorkouts(sql, 'finished', WORKOUT_PAGE_SIZE, offset));
