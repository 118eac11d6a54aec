import type { Saved, SetLog, WorkoutSession } from '@shared/records/types';

import { savedOf, type RecordRow } from './records';
import type { Sql } from './sql';

const IS_SESSION = `type = 'session' AND deleted = 0`;
const IS_SET = `type = 'setLog' AND deleted = 0`;
export const WORKOUT_PAGE_SIZE = 20;

function inWorkoutOrder({ data: a }: Saved<SetLog>, { data: b }: Saved<SetLog>): number {
  const byExercise = Number(a.exerciseId > b.exerciseId) - Number(a.exerciseId < b.exerciseId);
  return (a.order ?? -1) - (b.order ?? -1) || byExercise || a.setIndex - b.setIndex;
}

export interface Workout extends Saved<WorkoutSession> {
  sets: readonly Saved<SetLog>[];
}

/** Workouts of one status with their sets, the latest first. Without a limit, all of them. */
export async function readWorkouts(
  sql: Sql,
  status: WorkoutSession['status'],
  limit = -1,
  offset = 0,
): Promise<Workout[]> {
  // The plus drops the id's text affinity, with which SQLite would scan the whole index of sets.
  const rows = await sql.getAllAsync<RecordRow & { sets: string }>(
    `SELECT id, updatedAt, data, (
       SELECT json_group_array(json_object('id', id, 'updatedAt', updatedAt, 'data', json(data)))
       FROM records INDEXED BY sets_by_session
       WHERE ${IS_SET} AND data ->> 'sessionId' = +workout.id
     ) AS sets
     FROM records AS workout INDEXED BY sessions_by_status
     WHERE ${IS_SESSION} AND data ->> 'status' = ? ORDER BY data ->> 'startedAt' DESC LIMIT ? OFFSET ?`,
    [status, limit, offset],
  );
  return rows.map((row) => ({
    ...savedOf<WorkoutSession>(row),
    sets: (JSON.parse(row.sets) as Saved<SetLog>[]).sort(inWorkoutOrder),
  }));
}

/** For each exercise, the sets really done in the latest finished workout that had any. */
export async function readLastTime(sql: Sql, exerciseIds: readonly string[]): Promise<SetLog[]> {
  const rows = await sql.getAllAsync<{ data: string }>(
    `WITH latest AS MATERIALIZED (
       SELECT wanted.value AS exerciseId, (
         SELECT data ->> 'sessionId' FROM records AS done INDEXED BY done_sets
         WHERE ${IS_SET} AND data ->> 'exerciseId' = wanted.value AND data ->> 'done' AND EXISTS (
           SELECT 1 FROM records WHERE ${IS_SESSION} AND id = done.data ->> 'sessionId'
             AND data ->> 'status' = 'finished'
         )
         ORDER BY data ->> 'doneAt' DESC LIMIT 1
       ) AS sessionId FROM json_each(?) AS wanted
     )
     SELECT data FROM latest CROSS JOIN records INDEXED BY sets_by_session
     WHERE ${IS_SET} AND data ->> 'sessionId' = latest.sessionId
       AND data ->> 'exerciseId' = latest.exerciseId AND data ->> 'done'
     ORDER BY data ->> 'order', data ->> 'setIndex'`,
    [JSON.stringify([...new Set(exerciseIds)])],
  );
  return rows.map(({ data }) => JSON.parse(data) as SetLog);
}

/** The load of the last set done of each exercise, by exercise id. */
export function lastLoadsOf(lastTime: readonly SetLog[]): Record<string, number> {
  return Object.fromEntries(lastTime.map(({ exerciseId, loadKg }) => [exerciseId, loadKg]));
}
