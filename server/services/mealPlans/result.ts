import type { MealPlan } from '@shared/meals/mealPlan';

export type NoPlanCause =
  /** The restrictions leave no dish for one of the day's sittings. */
  | 'no_safe_dishes'
  /** There are safe dishes, but no day of them meets the rules. */
  | 'rules_unmet'
  /** Nothing else can take the place of that meal or day. */
  | 'no_alternative'
  /** The plan sent for a swap or a redo does not pass the validator. */
  | 'invalid_plan';

export interface NoPlan {
  ok: false;
  cause: NoPlanCause;
  /** Written for the user. */
  message: string;
}

export type MealPlanResult = { ok: true; plan: MealPlan } | NoPlan;

export function noPlan(cause: NoPlanCause, message: string): NoPlan {
  return { ok: false, cause, message };
}
