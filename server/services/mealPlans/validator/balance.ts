import type { MealItem } from '@shared/meals/mealPlan';
import type { Finding, SoftRule } from './findings';
import { recompute } from './items';

/** Checks one day's items against the balance rules. */
export function checkBalance(items: readonly MealItem[]): Finding<SoftRule>[] {
  const kcal = recompute(items, 'kcal');
  const protein = recompute(items, 'proteinG');
  const fibre = recompute(items, 'fibreG');
  const proteinPercent = (400 * protein) / kcal;
  const fatPercent = (900 * recompute(items, 'fatG')) / kcal;
  const saturatedPercent = (900 * recompute(items, 'saturatedFatG')) / kcal;
  const sodiumLimit = kcal > 2500 ? (2300 * kcal) / 2500 : 2300;

  const checks: [isMissed: boolean, rule: SoftRule, detail: string][] = [
    [proteinPercent < 18 && protein < 120, 'protein', 'protein is below 18% of energy'],
    [proteinPercent > 35, 'protein', 'protein is above 35% of energy'],
    [fatPercent < 20, 'fat', 'fat is below 20% of energy'],
    [fatPercent > 35, 'fat', 'fat is above 35% of energy'],
    [saturatedPercent > 10, 'saturated fat', 'saturated fat is above 10% of energy'],
    [(1000 * fibre) / kcal < 14 && fibre < 38, 'fibre', 'fibre is below 14 g per 1,000 kcal'],
    [recompute(items, 'sodiumMg') > sodiumLimit, 'sodium', 'sodium is above the daily limit'],
  ];
  return checks.filter(([isMissed]) => isMissed).map(([, rule, detail]) => ({ rule, detail }));
}
