import { dateOfDay, dayOfDate, localDayAt } from '../days';
import type { Goal } from '../records/types';
import type { Segment } from '../weight/chart';
import { freeTime, indexAtTime, sinceDay, type History } from '../weight/history';
import { displayed, type Unit } from '../weight/units';

export type GoalKind = 'lose' | 'gain' | 'hold';

type Ends = Pick<Goal, 'startKg' | 'targetKg'>;

/** −1 to lose, 1 to gain and 0 to hold. Multiplying a change by it gives the progress made. */
export function directionOf({ startKg, targetKg }: Ends): number {
  return Math.sign(targetKg - startKg);
}

export function kindOf(goal: Ends): GoalKind {
  const direction = directionOf(goal);
  return direction < 0 ? 'lose' : direction > 0 ? 'gain' : 'hold';
}

/** The fields of a goal that begins now, after every weigh-in so far. */
export function startOfGoal(
  startKg: number,
  history: History,
  now: number,
): Pick<Goal, 'startKg' | 'startDate' | 'startedAt' | 'achievedAt'> {
  const startedAt = new Date(freeTime(history, now)).toISOString();
  return { startKg, startDate: dateOfDay(localDayAt(now)), startedAt, achievedAt: null };
}

/** The straight line from the start to the target. */
export function plannedLine(goal: Goal): Segment {
  return {
    from: { day: dayOfDate(goal.startDate), kg: goal.startKg },
    to: { day: dayOfDate(goal.targetDate), kg: goal.targetKg },
  };
}

export function sinceStart(goal: Goal, history: History): History {
  return goal.startedAt
    ? history.slice(indexAtTime(history, Date.parse(goal.startedAt)))
    : sinceDay(history, dayOfDate(goal.startDate));
}

/**
 * The position of the first weigh-in, from `start` on, that is at or past `markKg`, judged on the
 * figures as displayed. With none it is the length of the history.
 */
export function indexReaching(
  goal: Ends,
  markKg: number,
  unit: Unit,
  history: History,
  start = 0,
): number {
  const direction = directionOf(goal);
  if (direction === 0) return history.length;
  const mark = displayed(markKg, unit);
  // Rounding moves a weight by less than this, so most of a long history is ruled out without it.
  const nearly = markKg * direction - 0.2;
  for (let index = start; index < history.length; index++) {
    const kg = history[index]?.kg ?? NaN;
    if (kg * direction > nearly && (displayed(kg, unit) - mark) * direction >= 0) return index;
  }
  return history.length;
}
