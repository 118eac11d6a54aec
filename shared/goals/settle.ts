import type { Goal, Saved } from '../records/types';
import { indexAtTime, type History } from '../weight/history';
import { UNITS, type Unit } from '../weight/units';
import { indexReaching, sinceStart } from './course';

/**
 * When the goal was achieved, going by the entries. Only the active goal can become achieved, but
 * any goal reopens when its crossing entry is corrected or deleted.
 */
export function achievedAtOf(goal: Goal, history: History, unit: Unit): string | null {
  if (!goal.active && goal.achievedAt === null) return null;
  const entries = sinceStart(goal, history);
  const crossing = entries[indexReaching(goal, goal.targetKg, unit, entries)]?.time ?? Infinity;
  // The two units round differently, and switching between them must take nothing away.
  const recorded = goal.achievedAt === null ? Infinity : Date.parse(goal.achievedAt);
  const atRecorded = entries.slice(
    indexAtTime(entries, recorded),
    indexAtTime(entries, recorded + 1),
  );
  const stands = UNITS.some(
    (other) => indexReaching(goal, goal.targetKg, other, atRecorded) < atRecorded.length,
  );
  const time = Math.min(crossing, stands ? recorded : Infinity);
  return time < Infinity ? new Date(time).toISOString() : null;
}

/** Of the goals marked active, the one changed last. Two devices can each have marked one. */
export function activeGoalOf(goals: readonly Saved<Goal>[]): Saved<Goal> | null {
  const rank = (goal: Saved<Goal>): string => goal.updatedAt + goal.id;
  return goals
    .filter((goal) => goal.data.active)
    .reduce<Saved<Goal> | null>(
      (best, goal) => (best && rank(best) > rank(goal) ? best : goal),
      null,
    );
}

/** The goals that must change so that one at most is active and achievement follows the entries. */
export function goalCorrections(
  goals: readonly Saved<Goal>[],
  history: History,
  unit: Unit,
): Saved<Goal>[] {
  const activeId = activeGoalOf(goals)?.id;
  return goals.flatMap((goal) => {
    const active = goal.id === activeId;
    const achievedAt = achievedAtOf({ ...goal.data, active }, history, unit);
    const settled = active === goal.data.active && achievedAt === goal.data.achievedAt;
    return settled ? [] : [{ ...goal, data: { ...goal.data, active, achievedAt } }];
  });
}
