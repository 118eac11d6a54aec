/**
 * A calendar day, counted from 1 January 1970. It has no time zone, so clock changes and travel
 * can't stretch or shift it, and it is far cheaper than a Date in loops over a long history.
 */
export type Day = number;

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** The day on the wall calendar at an instant, `utcOffsetMin` minutes east of UTC. */
export function dayAt(time: number, utcOffsetMin: number): Day {
  return Math.floor((time + utcOffsetMin * MS_PER_MINUTE) / MS_PER_DAY);
}

/** This device's offset at an instant, in minutes east of UTC. */
export function localOffsetAt(time: number): number {
  return 0 - new Date(time).getTimezoneOffset();
}

export function localDayAt(time: number): Day {
  return dayAt(time, localOffsetAt(time));
}

/** Reads `YYYY-MM-DD`. */
export function dayOfDate(date: string): Day {
  return Date.parse(`${date}T00:00:00Z`) / MS_PER_DAY;
}

/** Writes `YYYY-MM-DD`. */
export function dateOfDay(day: Day): string {
  return new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
}

export function yearOfDay(day: Day): number {
  return new Date(day * MS_PER_DAY).getUTCFullYear();
}

/** A date and a time of day as a person reads them: `YYYY-MM-DD` and `HH:mm`. */
export interface WallClock {
  date: string;
  time: string;
}

export function wallClockAt(time: number, utcOffsetMin: number): WallClock {
  const iso = new Date(time + utcOffsetMin * MS_PER_MINUTE).toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
}
