import type { SplitSheet } from '@shared/splits/split';
import type { Random } from '../../plans/random';
import { trimPushes } from './balance';
import type { Brief } from './brief';
import { finishDay } from './finish';
import type { Layout } from './layout';
import { planLifting } from './lifting';
import { printSheets } from './print';

export function planWeek(brief: Brief, layout: Layout, random: Random): SplitSheet[] {
  const draft = { brief, random, days: layout.days.map((day) => ({ ...day, entries: [] })) };
  planLifting(draft);
  trimPushes(draft);
  for (const day of draft.days) finishDay(day, draft);
  return printSheets(draft);
}
