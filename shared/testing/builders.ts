import { dateOfDay, dayOfDate, MS_PER_DAY } from '../days';

export const TODAY = dayOfDate('2026-06-15');

/** Rows of [days from today, kg, hour of the day], oldest first. */
export function historyOf(...rows) {
  return rows.map(([offset, kg, hour = 8], index) => ({
    id: `entry-${index}`,
    time: (TODAY + offset) * MS_PER_DAY + hour * 3_600_000,
    day: TODAY + offset,
    kg,
  }));
}

/** One weigh-in a day from `first` to today. */
export function dailyHistory(first, kgOn) {
  const offsets = Array.from({ length: 1 - first }, (_, index) => first + index);
  return historyOf(...offsets.map((offset) => [offset, kgOn(offset)]));
}

/** An active goal that began at 09:00 on day `start` and is due on day `due`. */
export function goalOf(startKg, targetKg, { start = 0, due = 56, ...rest } = {}) {
  return {
    startKg,
    targetKg,
    startDate: dateOfDay(TODAY + start),
    startedAt: `${dateOfDay(TODAY + start)}T09:00:00.000Z`,
    targetDate: dateOfDay(TODAY + due),
    active: true,
    achievedAt: null,
    ...rest,
  };
}
