import { dayAt, MS_PER_DAY, type Day } from '../days';
import type { WeightEntry } from '../records/types';

/** What the arithmetic needs of a weight entry. */
export interface WeighIn {
  id: string;
  time: number;
  /** The local day on which it was taken, wherever it is viewed. */
  day: Day;
  kg: number;
}

/** Every weigh-in, oldest first. */
export type History = readonly WeighIn[];

export interface DailyPoint {
  day: Day;
  kg: number;
}

export function weighInOf(
  id: string,
  entry: Pick<WeightEntry, 'takenAt' | 'utcOffsetMin' | 'weightKg'>,
): WeighIn {
  const time = Date.parse(entry.takenAt);
  return { id, time, day: dayAt(time, entry.utcOffsetMin), kg: entry.weightKg };
}

/** The position of the first weigh-in taken at or after `time`. */
export function indexAtTime(history: History, time: number): number {
  let low = 0;
  let high = history.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((history[middle]?.time ?? Infinity) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function withoutWeighIn(history: History, id: string): History {
  // From the end, since the weigh-in that is edited is nearly always a recent one.
  let index = history.length - 1;
  while (index >= 0 && history[index]?.id !== id) index--;
  return index < 0 ? history : history.slice(0, index).concat(history.slice(index + 1));
}

/** Replaces or adds weigh-ins by id, and removes those given as null, in one pass over the history. */
export function withWeighIns(
  history: History,
  changed: ReadonlyMap<string, WeighIn | null>,
): History {
  const [first = ''] = changed.keys();
  // Hashing every id takes far longer than comparing each with one.
  const kept =
    changed.size === 1
      ? withoutWeighIn(history, first)
      : history.filter(({ id }) => !changed.has(id));
  const added = [...changed.values()].filter((weighIn) => weighIn !== null);
  const earliest = added.reduce((least, { time }) => Math.min(least, time), Infinity);
  const split = indexAtTime(kept, earliest);
  const later = [...kept.slice(split), ...added];
  return kept
    .slice(0, split)
    .concat(later.sort((a, b) => a.time - b.time || (a.id < b.id ? -1 : 1)));
}

/** `time`, or the next free millisecond, so that of two entries at one time the later one is last. */
export function freeTime(history: History, time: number): number {
  let free = time;
  for (let index = indexAtTime(history, time); history[index]?.time === free; index++) free++;
  return free;
}

export function sinceDay(history: History, firstDay: Day): History {
  // No time zone is a whole day from UTC, so only the weigh-ins near the first day are in doubt.
  const maybe = indexAtTime(history, (firstDay - 1) * MS_PER_DAY);
  const surely = indexAtTime(history, (firstDay + 1) * MS_PER_DAY);
  const near = history.slice(maybe, surely).filter(({ day }) => day >= firstDay);
  return near.concat(history.slice(surely));
}

/** The last weigh-in of each day, in day order. */
export function dailyPoints(history: History): DailyPoint[] {
  const lastOfDay = new Map<Day, DailyPoint>();
  for (const weighIn of history) lastOfDay.set(weighIn.day, weighIn);
  return [...lastOfDay.values()].sort((a, b) => a.day - b.day);
}

// In real histories, 99% of day-to-day changes are under 2.8 kg.
const PLAUSIBLE_JUMP_KG = 3;
const PLAUSIBLE_DRIFT_KG_PER_DAY = 0.2;

/** The nearest weigh-in, if the candidate is so far from it that it may be a typo. */
export function implausibleBeside(history: History, candidate: WeighIn): WeighIn | null {
  const index = indexAtTime(history, candidate.time);
  const gap = (other: WeighIn): number => Math.abs(other.time - candidate.time);
  const [nearest] = history
    .slice(Math.max(0, index - 1), index + 1)
    .sort((a, b) => gap(a) - gap(b));
  if (!nearest) return null;
  const allowed =
    PLAUSIBLE_JUMP_KG + PLAUSIBLE_DRIFT_KG_PER_DAY * Math.abs(candidate.day - nearest.day);
  return Math.abs(candidate.kg - nearest.kg) > allowed + 1e-9 ? nearest : null;
}
