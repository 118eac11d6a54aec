import { AISLES, type Aisle, type MealItem, type MealPlan } from './mealPlan';

export interface ShoppingItem {
  food: string;
  /** What to buy, rounded up: "6", "2 cans", "450 g", "1.2 L". */
  amount: string;
  /** Exactly what the week's meals use. */
  grams: number;
}

export interface ShoppingAisle {
  aisle: Aisle;
  items: ShoppingItem[];
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

function metricAmount(value: number, unit: string, thousandUnit: string): string {
  const step = value <= 50 ? 5 : value <= 200 ? 10 : value <= 1000 ? 50 : 100;
  const rounded = roundUp(value, step);
  return rounded >= 1000 ? `${rounded / 1000} ${thousandUnit}` : `${rounded} ${unit}`;
}

function amountToBuy({ grams, soldAs }: MealItem): string {
  if (!soldAs) return metricAmount(grams, 'g', 'kg');
  if (soldAs.unit === 'ml') return metricAmount(grams / soldAs.grams, 'ml', 'L');
  const count = Math.ceil(grams / soldAs.grams);
  if (soldAs.unit === 'piece') return String(count);
  const counted = `${count} ${soldAs.unit}${count === 1 ? '' : 's'}`;
  // Cans come in many sizes, so the weight needed goes with the count.
  return soldAs.unit === 'can' ? `${counted} (${metricAmount(grams, 'g', 'kg')} needed)` : counted;
}

/** The week's ingredients, added up and grouped by aisle. Empty aisles are left out. */
export function shoppingList(plan: Pick<MealPlan, 'days'>): ShoppingAisle[] {
  const totals = new Map<string, MealItem>();
  for (const item of plan.days.flatMap((day) => day.meals).flatMap((meal) => meal.items)) {
    totals.set(item.food, { ...item, grams: item.grams + (totals.get(item.food)?.grams ?? 0) });
  }
  const sorted = [...totals.values()].sort((a, b) => a.food.localeCompare(b.food));
  return AISLES.map((aisle) => ({
    aisle,
    items: sorted
      .filter((item) => item.aisle === aisle)
      .map((item) => ({ food: item.food, amount: amountToBuy(item), grams: item.grams })),
  })).filter(({ items }) => items.length > 0);
}
