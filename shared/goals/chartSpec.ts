import type { Day } from '../days';
import type { Goal } from '../records/types';
import type { ChartSpec } from '../weight/chart';
import { plannedLine } from './course';
import type { GoalStatus } from './status';

/** The stretch of time that a goal's chart shows, with its planned and projected lines. */
export function goalChartSpec(goal: Goal, status: GoalStatus, today: Day): ChartSpec {
  const line = plannedLine(goal);
  const firstDay = Math.min(line.from.day, today);
  const end = Math.max(line.to.day, status.result?.day ?? today, firstDay + 1);
  // A forecast years away would squeeze the goal itself into a corner.
  const furthest = end + Math.ceil((end - firstDay) / 2);
  return {
    firstDay,
    lastDay: Math.min(furthest, Math.max(end, status.projection?.to.day ?? end)),
    planned: status.kind === 'hold' ? null : line,
    projected: status.projection,
  };
}
