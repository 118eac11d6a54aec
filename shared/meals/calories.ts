import { yearOfDay, type Day } from '../days';
import { maySuggest } from '../goals/advice';
import type { Profile } from '../records/types';
import { parseTypedNumber, type NumberProblem, type NumberRule, type Parsed } from '../typedNumber';
import { mayBeUnder18 } from '../weight/bmi';
import { MAX_CALORIES, MIN_CALORIES } from './request';

export const ACTIVITY_FACTORS = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  veryActive: 1.9,
};
export type Activity = keyof typeof ACTIVITY_FACTORS;

// Mifflin-St Jeor has constants for two sexes. Anyone else gets the midpoint.
const SEX_CONSTANT = { male: 5, female: -161, other: -78 };
const KCAL_PER_KG = 7700;
const LARGEST_DEFICIT = { kcal: 750, share: 0.25 };
const LARGEST_SURPLUS = 500;
const LOWEST_FOR_MEN = 1500;
const STEP = 50;

export const CALORIES_RULE: NumberRule = { min: MIN_CALORIES, max: MAX_CALORIES, decimals: 0 };

/** In this range a mark before three digits can only separate thousands. */
export function parseCalories(text: string): Parsed<number, NumberProblem> {
  return parseTypedNumber(text.trim().replace(/^(\d)[\s,.](\d{3})$/, '$1$2'), CALORIES_RULE);
}

export interface CalorieQuestion {
  profile: Pick<Profile, 'heightCm' | 'birthYear' | 'sex'>;
  weightKg: number | undefined;
  activity: Activity;
  /** The active goal, if it is under way, with the signed rate to aim for. */
  goal: { targetKg: number; kgPerWeek: number } | null;
  today: Day;
}

export interface CalorieSuggestion {
  resting: number;
  maintenance: number;
  /** Signed kcal a day for the goal. */
  adjustment: number;
  /** `capped`: the goal's pace would take more. `withheld`: no deficit is suggested to this user. */
  restraint: 'capped' | 'withheld' | null;
  calories: number;
}

/** An estimate of daily calories, or the reason that there is none. */
export function suggestCalories(
  question: CalorieQuestion,
): CalorieSuggestion | 'incomplete' | 'under18' {
  const { profile, weightKg, activity, goal, today } = question;
  const { heightCm, birthYear, sex } = profile;
  // The equation is for adults, and would leave someone still growing short.
  if (mayBeUnder18(profile, yearOfDay(today))) return 'under18';
  if (heightCm === null || birthYear === null || weightKg === undefined) return 'incomplete';

  const age = yearOfDay(today) - birthYear;
  const resting = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_CONSTANT[sex ?? 'other'];
  const maintenance = Math.round(resting * ACTIVITY_FACTORS[activity]);
  const wanted = Math.round(((goal?.kgPerWeek ?? 0) * KCAL_PER_KG) / 7);
  const mayEatLess = maySuggest({
    currentKg: weightKg,
    targetKg: Math.min(weightKg, goal?.targetKg ?? weightKg),
    body: profile,
    today,
  });

  const floor = sex === 'male' ? LOWEST_FOR_MEN : MIN_CALORIES;
  const room = Math.min(
    LARGEST_DEFICIT.kcal,
    maintenance * LARGEST_DEFICIT.share,
    maintenance - floor,
  );
  const deficit = mayEatLess ? Math.max(0, Math.round(room)) : 0;
  const adjustment = Math.min(LARGEST_SURPLUS, Math.max(0 - deficit, wanted));
  const steps = (mayEatLess ? Math.round : Math.ceil)((maintenance + adjustment) / STEP);
  return {
    resting: Math.round(resting),
    maintenance,
    adjustment,
    restraint: adjustment === wanted ? null : wanted < 0 && !mayEatLess ? 'withheld' : 'capped',
    calories: Math.min(MAX_CALORIES, Math.max(floor, steps * STEP)),
  };
}
