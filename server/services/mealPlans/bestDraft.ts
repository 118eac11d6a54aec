import type { MenuDay } from '@shared/meals/mealPlan';
import type { Brief } from './planner/candidates';
import type { Verdict } from './validator/findings';
import { validateMenu } from './validator/validateMenu';

interface CheckedDraft {
  days: MenuDay[];
  shortfalls: Verdict['shortfalls'];
}

/**
 * The only way from the planner to a user. Takes drafts until one has no more than
 * `tolerated` shortfalls, and otherwise gives the closest. A draft with a violation is never given.
 */
export function bestDraft(
  { calories, preferences }: Brief,
  drafts: readonly (() => MenuDay[] | null)[],
  tolerated = 0,
): CheckedDraft | null {
  let best: CheckedDraft | null = null;
  for (const draft of drafts) {
    const days = draft();
    if (!days) continue;
    const { violations, shortfalls } = validateMenu({ calories, days }, preferences);
    if (violations.length > 0) continue;
    if (!best || shortfalls.length < best.shortfalls.length) best = { days, shortfalls };
    if (shortfalls.length <= tolerated) break;
  }
  return best;
}
