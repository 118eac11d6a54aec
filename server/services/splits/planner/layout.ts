import { WEEKDAYS, type Weekday } from '@shared/splits/split';
import type { Brief } from './brief';
import { candidatesFor } from './choose';
import { DAY_SLOTS, type DayKind, type Slot } from './slots';

export type Scheme = 'full body' | 'upper and lower' | 'push, pull and legs';

export interface DayOutline {
  weekday: Weekday;
  kind: DayKind;
  slots: readonly Slot[];
}

export interface Layout {
  scheme: Scheme;
  days: DayOutline[];
}

type Calendar = Partial<Record<Weekday, DayKind>>;

const ALTERNATE_DAYS: Calendar = { Monday: 'full', Wednesday: 'full', Friday: 'full' };
const TWO_PAIRS: Calendar = {
  Monday: 'upper',
  Tuesday: 'lower',
  Thursday: 'upper',
  Friday: 'lower',
};

/** By days a week. */
const CALENDARS: Record<Scheme, Record<number, Calendar>> = {
  'full body': {
    2: { Monday: 'full', Thursday: 'full' },
    3: ALTERNATE_DAYS,
    4: { ...ALTERNATE_DAYS, Saturday: 'conditioning' },
    5: { ...ALTERNATE_DAYS, Tuesday: 'conditioning', Saturday: 'conditioning' },
    6: {
      ...ALTERNATE_DAYS,
      Tuesday: 'conditioning',
      Thursday: 'conditioning',
      Saturday: 'conditioning',
    },
  },
  'upper and lower': {
    4: TWO_PAIRS,
    5: { ...TWO_PAIRS, Saturday: 'conditioning' },
    6: { ...TWO_PAIRS, Wednesday: 'conditioning', Saturday: 'conditioning' },
  },
  'push, pull and legs': {
    5: { Monday: 'upper', Tuesday: 'lower', Thursday: 'push', Friday: 'pull', Saturday: 'lower' },
    6: {
      Monday: 'push',
      Tuesday: 'pull',
      Wednesday: 'lower',
      Thursday: 'push',
      Friday: 'pull',
      Saturday: 'lower',
    },
  },
};

/** A day of its own needs most of its first seven slots to have a worthwhile exercise. */
function isWorthADay(kind: DayKind, brief: Brief): boolean {
  const head = DAY_SLOTS[kind][0]?.slice(0, 7) ?? [];
  const filled = head.filter(
    (slot) => candidatesFor({ ...slot, essential: false }, brief).length > 0,
  );
  return filled.length >= 4;
}

function schemeFor(brief: Brief): Scheme {
  const { daysPerWeek, experience, goal } = brief.request;
  const wantsMuscle = goal === 'gain_muscle';
  if (daysPerWeek <= 3 || brief.isGentle) return 'full body';
  if (experience === 'beginner' && !wantsMuscle && daysPerWeek > 4) return 'full body';
  if (!isWorthADay('upper', brief) || !isWorthADay('lower', brief)) return 'full body';
  // A whole day of pulling takes something to pull on.
  const canPull = brief.pool.some(
    ({ pattern, equipment }) => pattern === 'horizontal_pull' && equipment.length > 0,
  );
  const isKeen = wantsMuscle && experience !== 'beginner' && daysPerWeek >= 5;
  return isKeen && canPull && isWorthADay('push', brief)
    ? 'push, pull and legs'
    : 'upper and lower';
}

export function layoutFor(brief: Brief): Layout {
  const scheme = schemeFor(brief);
  const calendar = CALENDARS[scheme][brief.request.daysPerWeek] ?? {};
  const days: DayOutline[] = [];
  for (const weekday of WEEKDAYS) {
    const kind = calendar[weekday];
    if (!kind) continue;
    const variants = DAY_SLOTS[kind];
    const earlier = days.filter((day) => day.kind === kind).length;
    days.push({ weekday, kind, slots: variants[earlier % variants.length] ?? [] });
  }
  return { scheme, days };
}
