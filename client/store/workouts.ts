import { readOne, type Change } from '@/lib/database/records';
import type { WholeSheet } from '@/lib/database/sheets';
import {
  readLastLoads,
  readLastTime,
  readOpenWorkout,
  readWorkouts,
  WORKOUT_PAGE_SIZE,
  type Workout,
} from '@/lib/database/workouts';
import { stampAfter } from '@shared/records/stamp';
import type { SetLog } from '@shared/records/types';

import { commit } from './commit';
import { savePreferences } from './preferences';
import { restFor } from './rest';
import type { Thunk } from './store';

/** Finishing keeps the sets that were done. Discarding keeps none. */
function closing(workout: Workout, status: 'finished' | 'abandoned', now: number): Change[] {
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

const clearDraft = (): Thunk => async (dispatch) => {
  await dispatch(restFor(0));
  await dispatch(savePreferences({ typedSets: {} }));
};

/** Begins a workout with its own copy of the sheet, discarding any that is in progress. */
export const startWorkout =
  (sheet: WholeSheet): Thunk =>
  async (dispatch, _getState, { newId, now }) => {
    await dispatch(
      commit(async (_records, sql) => {
        const open = await readOpenWorkout(sql);
        const lastLoads = await readLastLoads(
          sql,
          sheet.items.map(({ data }) => data.exerciseId),
        );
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
          ...(open ? closing(open, 'abandoned', now()) : []),
          { type: 'session', id: sessionId, updatedAt, data },
          ...sets,
        ];
      }),
    );
    await dispatch(clearDraft());
  };

export const closeWorkout =
  (status: 'finished' | 'abandoned'): Thunk =>
  async (dispatch, _getState, { now }) => {
    await dispatch(
      commit(async (_records, sql) => {
        const open = await readOpenWorkout(sql);
        return open ? closing(open, status, now()) : [];
      }),
    );
    await dispatch(clearDraft());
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

export const loadOpenWorkout =
  (): Thunk<Workout | null> =>
  (_dispatch, _getState, { database }) =>
    database.use(readOpenWorkout);

export const loadLastTime =
  (exerciseIds: readonly string[]): Thunk<SetLog[]> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readLastTime(sql, exerciseIds));

export const loadPastWorkouts =
  (offset: number): Thunk<Workout[]> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readWorkouts(sql, 'finished', WORKOUT_PAGE_SIZE, offset));
