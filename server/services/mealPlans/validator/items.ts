import type { MealItem } from '@shared/meals/mealPlan';
import { INGREDIENT_BY_NAME, type Ingredient } from '../food/ingredients';
import { USDA_RECORDS, type NdbNo, type Nutrients } from '../food/usdaRecords';
import type { Finding, HardRule } from './findings';

/** Adds up one nutrient from nothing but the printed record numbers and grams. */
export function recompute(items: readonly MealItem[], nutrient: keyof Nutrients): number {
  return items.reduce((sum, { ndbNo, grams }) => {
    const per100g = ndbNo in USDA_RECORDS ? USDA_RECORDS[ndbNo as NdbNo].per100g[nutrient] : 0;
    return sum + (per100g * grams) / 100;
  }, 0);
}

function portionProblem(
  { portion, grams }: MealItem,
  { measure, maxGrams }: Ingredient,
): string | null {
  if (Number(/([\d.]+) g\b/.exec(portion)?.[1]) !== grams) return `does not say ${grams} g`;
  if (!Number.isInteger(grams / measure.stepGrams)) return 'is not a kitchen amount';
  if (grams > maxGrams) return 'is too much for one meal';
  if (measure.state && !portion.includes(measure.state)) return `does not say ${measure.state}`;
  if (measure.household.kind !== 'count') return null;
  const [, whole, half] = /^(\d*)(½?)/.exec(portion) ?? [];
  const count = Number(whole) + (half ? 0.5 : 0);
  return count * measure.household.grams === grams ? null : 'has a count that its weight belies';
}

export function checkItem(item: MealItem): Finding<HardRule>[] {
  const ingredient = INGREDIENT_BY_NAME.get(item.food);
  if (ingredient?.ndbNo !== item.ndbNo) {
    return [{ rule: 'food', detail: `${item.food} is not a known food with record ${item.ndbNo}` }];
  }
  const findings: Finding<HardRule>[] = [];
  const problem = portionProblem(item, ingredient);
  if (problem)
    findings.push({ rule: 'portion', detail: `${item.food}: "${item.portion}" ${problem}` });
  if (Math.abs(recompute([item], 'kcal') - item.kcal) > 0.501) {
    findings.push({ rule: 'figures', detail: `${item.food} is not ${item.kcal} kcal` });
  }
  return findings;
}
