import type { Day } from '../days';
import { dailyPoints, sinceDay, type DailyPoint, type History } from './history';
import { AVERAGE_DAYS, meanKg } from './trend';

/** A straight line between two points, such as the plan from start to target. */
export interface Segment {
  from: DailyPoint;
  to: DailyPoint;
}

export interface ChartSpec {
  firstDay: Day;
  lastDay: Day;
  planned?: Segment | null;
  projected?: Segment | null;
}

/** One position on the time axis, in kg. Null leaves a series out there. */
export interface ChartRow {
  day: Day;
  entry: number | null;
  average: number | null;
  planned: number | null;
  projected: number | null;
}

/** More points than this merge on a phone's screen, and only cost time. */
export const CHART_MAX_POINTS = 100;

/** The segment's weight on a day, level before its start and after its end. */
export function weightAlong({ from, to }: Segment, day: Day): number {
  if (day >= to.day) return to.kg;
  if (day <= from.day) return from.kg;
  return from.kg + ((to.kg - from.kg) * (day - from.day)) / (to.day - from.day);
}

function within(segment: Segment | null | undefined, day: Day): number | null {
  if (!segment || day < segment.from.day || day > segment.to.day) return null;
  return weightAlong(segment, day);
}

/**
 * Rows on an even grid of days. In a long range each step shows its last daily point, on that
 * point's own day; the averages still use every day.
 */
export function chartRows(history: History, spec: ChartSpec): ChartRow[] {
  const { firstDay, lastDay, planned, projected } = spec;
  const points = dailyPoints(sinceDay(history, firstDay - AVERAGE_DAYS + 1));
  const step = Math.ceil((lastDay - firstDay + 1) / CHART_MAX_POINTS);

  const indexOfStep = new Map<number, number>();
  points.forEach(({ day }, index) => {
    if (day < firstDay || day > lastDay) return;
    indexOfStep.set(Math.ceil((day - firstDay) / step), index);
  });

  const rows = new Map<Day, ChartRow>();
  const rowOn = (day: Day): ChartRow => {
    const row = rows.get(day) ?? {
      day,
      entry: null,
      average: null,
      planned: within(planned, day),
      projected: within(projected, day),
    };
    rows.set(day, row);
    return row;
  };

  for (let position = 0; firstDay + (position - 1) * step < lastDay; position++) {
    const index = indexOfStep.get(position) ?? -1;
    const point = points[index];
    const row = rowOn(point?.day ?? Math.min(firstDay + position * step, lastDay));
    if (!point) continue;
    const week = points.slice(Math.max(0, index - AVERAGE_DAYS + 1), index + 1);
    row.entry = point.kg;
    row.average = meanKg(week.filter(({ day }) => day > point.day - AVERAGE_DAYS));
  }
  for (const end of [
    planned?.from,
    planned?.to,
    projected?.from,
    projected?.to,
    { day: lastDay },
  ]) {
    if (end && end.day >= firstDay && end.day <= lastDay) rowOn(end.day);
  }
  return [...rows.values()].sort((a, b) => a.day - b.day);
}
