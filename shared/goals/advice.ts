import { dayOfDate, yearOfDay, type Day } from '../days';
import { GOAL_MAX_YEARS } from '../limits';
import type { Parsed } from '../typedNumber';
import { isUnderweight, mayBeUnder18, type Body } from '../weight/bmi';
import { fromKg, type Unit } from '../weight/units';
import { kindOf } from './course';
import { neededKgPerWeek } from './status';

export const SAFE_KG_PER_WEEK = { lose: 1, gain: 0.5 };
const GOAL_MAX_DAYS = GOAL_MAX_YEARS * 365;

const PACE_NAMES = ['gentle', 'steady', 'fast'] as const;
type PaceName = (typeof PACE_NAMES)[number];

// Round figures a week in each unit, all inside the safe limits.
const PACES: Record<'lose' | 'gain', Record<Unit, Record<PaceName, number>>> = {
  lose: {
    kg: { gentle: 0.25, steady: 0.5, fast: 0.75 },
    lb: { gentle: 0.5, steady: 1, fast: 1.5 },
  },
  gain: {
    kg: { gentle: 0.1, steady: 0.25, fast: 0.4 },
    lb: { gentle: 0.25, steady: 0.5, fast: 1 },
  },
};

export interface Pace {
  name: PaceName;
  /** In the user's unit. */
  perWeek: number;
  day: Day;
}

export type GoalCaution = 'fastLoss' | 'fastGain' | 'underweightTarget' | 'under18';

export interface GoalQuestion {
  currentKg: number;
  targetKg: number;
  today: Day;
  body: Body;
  unit: Unit;
}

/** False where the app should not put a target forward, or a pace towards it. */
export function maySuggest(question: Omit<GoalQuestion, 'unit'>): boolean {
  const { currentKg, targetKg, today, body } = question;
  if (mayBeUnder18(body, yearOfDay(today))) return false;
  return targetKg > currentKg || !isUnderweight(targetKg, body);
}

export function pacesFor(question: GoalQuestion): Pace[] {
  const { currentKg, targetKg, today, unit } = question;
  const kind = kindOf({ startKg: currentKg, targetKg });
  if (kind === 'hold' || !maySuggest(question)) return [];
  const distance = fromKg(Math.abs(targetKg - currentKg), unit);
  return PACE_NAMES.map((name) => {
    const perWeek = PACES[kind][unit][name];
    // Stored kg are rounded, which must not add a day to a whole number of weeks.
    return { name, perWeek, day: today + Math.max(1, Math.ceil((distance / perWeek) * 7 - 0.05)) };
  }).filter((pace) => pace.day - today <= GOAL_MAX_DAYS);
}

export function cautionsFor(question: GoalQuestion, targetDay: Day | null): GoalCaution[] {
  const { currentKg, targetKg, today, body } = question;
  const rate = neededKgPerWeek(currentKg, targetKg, (targetDay ?? today) - today) ?? 0;
  const cautions: GoalCaution[] = [];
  if (rate < -SAFE_KG_PER_WEEK.lose - 1e-9) cautions.push('fastLoss');
  if (rate > SAFE_KG_PER_WEEK.gain + 1e-9) cautions.push('fastGain');
  if (isUnderweight(targetKg, body)) cautions.push('underweightTarget');
  if (mayBeUnder18(body, yearOfDay(today))) cautions.push('under18');
  return cautions;
}

export type TargetDateProblem = 'incomplete' | 'notAfterToday' | 'tooFar';

export function parseTargetDate(date: string, today: Day): Parsed<Day, TargetDateProblem> {
  const day = dayOfDate(date);
  if (Number.isNaN(day)) return { ok: false, problem: 'incomplete' };
  if (day <= today) return { ok: false, problem: 'notAfterToday' };
  return day - today > GOAL_MAX_DAYS ? { ok: false, problem: 'tooFar' } : { ok: true, value: day };
}
