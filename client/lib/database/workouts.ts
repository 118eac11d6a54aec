import type { Saved, SetLog, WorkoutSession } from '@shared/records/types';

import { savedOf, type RecordRow } from './records';
import type { Sql } from './sql';

const IS_SESSION = `type = 'session' AND deleted = 0`;
const IS_SET = `type = 'setLog' AND deleted = 0`;
export const WORKOUT_PAGE_SIZE = 20;

export interface Workout extends Saved<WorkoutSession> {
  sets: Saved<SetLog>[];
}

async function readSets(sql: Sql, sessionId: string): Promise<Saved<SetLog>[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT id, updatedAt, data FROM records INDEXED BY sets_by_session
     WHERE ${IS_SET} AND data ->> 'sessionId' = ?
     ORDER BY data ->> 'order', data ->> 'exerciseId', data ->> 'setIndex'`,
    [sessionId],
  );
  return rows.map((row) => savedOf(row));
}

/** Workouts of one status with their sets, the latest first. */
export async function readWorkouts(
  sql: Sql,
  status: WorkoutSession['status'],
  limit: number,
  offset = 0,
): Promise<Workout[]> {
  const rows = await sql.getAllAsync<RecordRow>(
    `SELECT id, updatedAt, data FROM records INDEXED BY sessions_by_status
     WHERE ${IS_SESSION} AND data ->> 'status' = ? ORDER BY data ->> 'startedAt' DESC LIMIT ? OFFSET ?`,
    [status, limit, offset],
  );
  return Promise.all(
    rows.map(async (row) => ({
      ...savedOf<WorkoutSession>(row),
      sets: await readSets(sql, row.id),
    })),
  );
}

/** If two devices each began one, the later counts. */
export async function readOpenWorkout(sql: Sql): Promise<Workout | null> {
  return (await readWorkouts(sql, 'in_progress', 1))[0] ?? null;
}

/** For each exercise, the sets really done in the latest finished workout that had any. */
export async function readLastTime(sql: Sql, exerciseIds: readonly string[]): Promise<SetLog[]> {
  const rows = await sql.getAllAsync<{ data: string }>(
    `WITH latest AS MATERIALIZED (
       SELECT wanted.value AS exerciseId, (
         SELECT data ->> 'sessionId' FROM records AS done INDEXED BY sets_by_exercise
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
export async function readLastLoads(
  sql: Sql,
  exerciseIds: readonly string[],
): Promise<Record<string, number>> {
  const sets = await readLastTime(sql, exerciseIds);
  return Object.fromEntries(sets.map(({ exerciseId, loadKg }) => [exerciseId, loadKg]));
}
