import { localOffsetAt, MS_PER_MINUTE, wallClockAt, type WallClock } from '../days';
import { EARLIEST_YEAR } from '../limits';
import type { Parsed } from '../typedNumber';

export interface Moment {
  time: number;
  utcOffsetMin: number;
}

export type TakenAtProblem = 'incomplete' | 'future' | 'tooEarly';

/**
 * Turns the date and time in the form into an instant. An entry being edited stays in the zone in
 * which it was taken, and keeps its exact instant unless the user changed what the form showed.
 */
export function parseTakenAt(
  typed: WallClock,
  now: number,
  original?: Moment,
): Parsed<Moment, TakenAtProblem> {
  const text = `${typed.date}T${typed.time}:00`;
  if (!/^\d{4}-\d\d-\d\dT\d\d:\d\d:00$/.test(text)) return { ok: false, problem: 'incomplete' };
  if (typed.date < String(EARLIEST_YEAR)) return { ok: false, problem: 'tooEarly' };

  let time = new Date(text).getTime();
  let utcOffsetMin = Math.round(localOffsetAt(time));
  if (original) {
    const shown = wallClockAt(original.time, original.utcOffsetMin);
    if (shown.date === typed.date && shown.time === typed.time)
      return { ok: true, value: original };
    if (original.utcOffsetMin !== localOffsetAt(original.time)) {
      utcOffsetMin = original.utcOffsetMin;
      time = Date.parse(`${text}Z`) - utcOffsetMin * MS_PER_MINUTE;
    }
  }
  if (Number.isNaN(time)) return { ok: false, problem: 'incomplete' };
  return time > now
    ? { ok: false, problem: 'future' }
    : { ok: true, value: { time, utcOffsetMin } };
}
