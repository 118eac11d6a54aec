import type { MealPlan } from '@shared/meals/mealPlan';
import type { NoPlan as NoPlanOf } from '../plans/noPlan';

export { noPlan } from '../plans/noPlan';

export type NoPlanCause =
  /** The restrictions leave no dish for one of the day's sittings. */
  | 'no_safe_dishes'
  /** There are safe dishes, but no day of them meets the rules. */
  | 'rules_unmet'
  /** Nothing else can take the place of that meal or day. */
  | 'no_alternative'
  /** The plan sent for a swap or a redo does not pass the validator. */
  | 'invalid_plan';

export type NoPlan = NoPlanOf<NoPlanCause>;

export type MealPlanResult = { ok: true; plan: MealPlan } | NoPlan;
