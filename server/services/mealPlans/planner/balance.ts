import type { Nutrients } from '../food/usdaRecords';

const over = (value: number, limit: number): number => Math.max(0, value / limit - 1);
const under = (value: number, limit: number): number => Math.max(0, 1 - value / limit);

/**
 * How far a day is outside the balance rules, as a sum of relative misses; 0 when it is inside.
 * `margin` tightens every limit by that fraction, so that a day is not left on the very edge.
 */
export function imbalance(day: Nutrients, margin: number): number {
  const { kcal } = day;
  const [floor, ceiling] = [1 + margin, 1 - margin];
  return (
    under(day.proteinG, Math.min((0.18 * kcal) / 4, 120) * floor) +
    over(day.proteinG, ((0.35 * kcal) / 4) * ceiling) +
    under(day.fatG, ((0.2 * kcal) / 9) * floor) +
    over(day.fatG, ((0.35 * kcal) / 9) * ceiling) +
    over(day.saturatedFatG, ((0.1 * kcal) / 9) * ceiling) +
    under(day.fibreG, Math.min(0.014 * kcal, 38) * floor) +
    over(day.sodiumMg, 2300 * Math.max(1, kcal / 2500) * ceiling)
  );
}

/** No rule caps fibre or grams of protein, but a day of nothing but beans or chicken is hard going. */
export function heaviness(day: Nutrients): number {
  return over(day.fibreG, 25 + 0.01 * day.kcal) + over(day.proteinG, 70 + 0.03 * day.kcal);
}
