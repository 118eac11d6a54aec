import type { MealSlot } from '@shared/meals/mealPlan';

export interface Sitting {
  slot: MealSlot;
  kcal: number;
}

type Shares = readonly (readonly [MealSlot, percent: number])[];

// More calories bring more sittings, which keeps every plate under about 1,000 kcal.
// prettier-ignore
const LAYOUTS: readonly { from: number; shares: Shares }[] = [
  { from: 3400, shares: [['breakfast', 17], ['second_breakfast', 13], ['snack', 9], ['lunch', 21], ['snack', 9], ['dinner', 22], ['snack', 9]] },
  { from: 2700, shares: [['breakfast', 20], ['snack', 10], ['lunch', 24], ['snack', 10], ['dinner', 26], ['snack', 10]] },
  { from: 2000, shares: [['breakfast', 22], ['snack', 10], ['lunch', 27], ['snack', 10], ['dinner', 31]] },
  { from: 0, shares: [['breakfast', 24], ['lunch', 31], ['snack', 11], ['dinner', 34]] },
];

export function sittingsFor(calories: number): Sitting[] {
  const shares = LAYOUTS.find(({ from }) => calories >= from)?.shares ?? [];
  return shares.map(([slot, percent]) => ({ slot, kcal: (calories * percent) / 100 }));
}
