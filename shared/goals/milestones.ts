import type { Day } from '../days';
import type { Goal } from '../records/types';
import type { History } from '../weight/history';
import { daysToReach, type Trend } from '../weight/trend';
import { displayed, toKg, type Unit } from '../weight/units';
import { directionOf, indexReaching, plannedLine, sinceStart } from './course';

const ROUND_STEPS: Record<Unit, readonly number[]> = {
  kg: [0.5, 1, 2, 5, 10, 20, 50],
  lb: [1, 2, 5, 10, 20, 50, 100],
};
const MOST_STEPS = 8;

export interface Milestone {
  kg: number;
  isTarget: boolean;
  /** Reached on `day`, or expected then at the current pace or by the plan. */
  basis: 'reached' | 'pace' | 'plan' | 'unknown';
  day: Day | null;
}

/** Round weights in the user's unit between the start and the target, and then the target. */
export function milestoneWeights(goal: Pick<Goal, 'startKg' | 'targetKg'>, unit: Unit): number[] {
  const direction = directionOf(goal);
  if (direction === 0) return [];
  const start = displayed(goal.startKg, unit);
  const target = displayed(goal.targetKg, unit);
  const distance = Math.abs(target - start);
  const smallest = distance > 2 ? 1 : 0;
  const step = ROUND_STEPS[unit].find((size) => size >= smallest && distance / size <= MOST_STEPS);
  if (step === undefined) return [goal.targetKg];

  // A mark that is nearly the start or nearly the target is no step of its own.
  const margin = step / 4;
  const weights: number[] = [];
  const first = Math.ceil((start * direction + margin) / step) * step;
  for (let mark = first; mark <= target * direction - margin; mark += step) {
    weights.push(toKg(mark * direction, unit));
  }
  return [...weights, goal.targetKg];
}

interface Context {
  history: History;
  trend: Trend | null;
  today: Day;
  unit: Unit;
}

export function milestonesOf(goal: Goal, { history, trend, today, unit }: Context): Milestone[] {
  const entries = sinceStart(goal, history);
  const latestKg = history.at(-1)?.kg ?? goal.startKg;
  const { from, to } = plannedLine(goal);
  // One basis for the whole list keeps its dates in order.
  const byPace = trend !== null && daysToReach(latestKg, goal.targetKg, trend) !== null;

  let index = 0;
  return milestoneWeights(goal, unit).map((kg): Milestone => {
    const mark = { kg, isTarget: kg === goal.targetKg };
    index = indexReaching(goal, kg, unit, entries, index);
    const entry = entries[index];
    if (entry) return { ...mark, basis: 'reached', day: entry.day };
    if (byPace) {
      return { ...mark, basis: 'pace', day: today + (daysToReach(latestKg, kg, trend) ?? 0) };
    }
    const day = from.day + Math.round(((kg - from.kg) / (to.kg - from.kg)) * (to.day - from.day));
    return day > today ? { ...mark, basis: 'plan', day } : { ...mark, basis: 'unknown', day: null };
  });
}
