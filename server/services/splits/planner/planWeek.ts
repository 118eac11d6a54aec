import type { SplitSheet } from '@shared/splits/split';
import type { Random } from '../../plans/random';
import { trimPushes } from './balance';
import type { Brief } from './brief';
import { includes, type Draft, type DraftDay } from './draft';
import { finishDay } from './finish';
import type { Layout } from './layout';
import { planLifting } from './lifting';
import { printSheets } from './print';

function hasTwin(day: DraftDay, { days }: Draft): boolean {
  return days
    .slice(0, days.indexOf(day))
    .some(
      ({ entries }) =>
        entries.length === day.entries.length &&
        day.entries.every(({ exercise }) => includes(entries, exercise)),
    );
}

/** With very few safe exercises two days can come out alike, so the later gives one up. */
function setApart(day: DraftDay, draft: Draft): void {
  let { pool } = draft.brief;
  while (day.entries.length > 1 && hasTwin(day, draft)) {
    const dropped = day.entries.splice(Math.floor(draft.random() * day.entries.length), 1);
    pool = pool.filter((exercise) => !includes(dropped, exercise));
    finishDay(day, { ...draft, brief: { ...draft.brief, pool } });
  }
}

export function planWeek(brief: Brief, layout: Layout, random: Random): SplitSheet[] {
  const draft = { brief, random, days: layout.days.map((day) => ({ ...day, entries: [] })) };
  planLifting(draft);
  trimPushes(draft);
  for (const day of draft.days) {
    finishDay(day, draft);
    setApart(day, draft);
  }
  return printSheets(draft);
}
