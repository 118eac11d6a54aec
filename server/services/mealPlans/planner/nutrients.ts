import type { Nutrients } from '../food/usdaRecords';

export const NO_NUTRIENTS: Readonly<Nutrients> = {
  kcal: 0,
  proteinG: 0,
  fatG: 0,
  carbsG: 0,
  fibreG: 0,
  saturatedFatG: 0,
  sodiumMg: 0,
};

export function plus(base: Nutrients, added: Nutrients, times = 1): Nutrients {
  return {
    kcal: base.kcal + added.kcal * times,
    proteinG: base.proteinG + added.proteinG * times,
    fatG: base.fatG + added.fatG * times,
    carbsG: base.carbsG + added.carbsG * times,
    fibreG: base.fibreG + added.fibreG * times,
    saturatedFatG: base.saturatedFatG + added.saturatedFatG * times,
    sodiumMg: base.sodiumMg + added.sodiumMg * times,
  };
}

export function nutrientsOf(
  lines: readonly { ingredient: { per100g: Nutrients }; grams: number }[],
): Nutrients {
  return lines.reduce(
    (sum, { ingredient, grams }) => plus(sum, ingredient.per100g, grams / 100),
    NO_NUTRIENTS,
  );
}
