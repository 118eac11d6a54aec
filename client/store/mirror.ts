import { readAll, type Change } from '@/lib/database/records';
import type { Sql } from '@/lib/database/sql';
import { readHistory } from '@/lib/database/weightEntries';
import { readWorkouts, type Workout } from '@/lib/database/workouts';
import type { Saved } from '@shared/records/types';
import { weighInOf, withWeighIns, type History, type WeighIn } from '@shared/weight/history';

import type { Records } from './recordsSlice';

/** Reads the records that stay in memory. The history is long, so one already at hand can be given. */
export async function readRecords(sql: Sql, known?: History): Promise<Records> {
  const [profiles, goals, openWorkouts, history] = await Promise.all([
    readAll(sql, 'profile'),
    readAll(sql, 'goal'),
    readWorkouts(sql, 'in_progress'),
    known ?? readHistory(sql),
  ]);
  return { profile: profiles.at(-1) ?? null, goals, history, openWorkouts };
}

/** The list with the record of this id replaced where it stands, added, or for null removed. */
function replaced<One extends Saved<unknown>>(
  list: readonly One[],
  id: string,
  next: One | null,
): readonly One[] {
  const isListed = list.some((one) => one.id === id);
  if (!isListed) return next ? [...list, next] : list;
  return list.flatMap((one) => (one.id === id ? (next ?? []) : one));
}

const latestFirst = (a: Workout, b: Workout): number =>
  Date.parse(b.data.startedAt) - Date.parse(a.data.startedAt);

function withWorkoutChange(open: readonly Workout[], change: Change): readonly Workout[] {
  const { id, updatedAt } = change;
  if (change.type === 'session') {
    const { data } = change;
    const sets = open.find((workout) => workout.id === id)?.sets ?? [];
    const workout = data?.status === 'in_progress' ? { id, updatedAt, data, sets } : null;
    return [...replaced(open, id, workout)].sort(latestFirst);
  }
  if (change.type !== 'setLog') return open;
  const { data } = change;
  return open.map((workout) => {
    const set = data?.sessionId === workout.id ? { id, updatedAt, data } : null;
    return { ...workout, sets: replaced(workout.sets, id, set) };
  });
}

/** What `readRecords` would give once these changes are stored. */
export function withChanges(records: Records, changes: readonly Change[]): Records {
  let { profile, goals, openWorkouts } = records;
  const weighIns = new Map<string, WeighIn | null>();
  for (const change of changes) {
    const { id, updatedAt } = change;
    if (change.type === 'weightEntry') {
      weighIns.set(id, change.data && weighInOf(id, change.data));
    } else if (change.type === 'profile') {
      profile = change.data && { id, updatedAt, data: change.data };
    } else if (change.type === 'goal') {
      goals = replaced(goals, id, change.data && { id, updatedAt, data: change.data });
    } else {
      openWorkouts = withWorkoutChange(openWorkouts, change);
    }
  }
  const history = weighIns.size > 0 ? withWeighIns(records.history, weighIns) : records.history;
  return { profile, goals, history, openWorkouts };
}
