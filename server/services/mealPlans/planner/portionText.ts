import {
  TABLESPOONS_PER_CUP,
  TEASPOONS_PER_CUP,
  type Household,
  type Measure,
} from '../food/measures';

const GRAMS_PER_OUNCE = 28.35;
const QUARTERS = ['', '¼', '½', '¾'];

/** Rounds to the nearest 1/`parts` and writes it as a cook would: 1½. */
function fraction(value: number, parts: 1 | 2 | 4): string {
  const quarters = (Math.max(1, Math.round(value * parts)) * 4) / parts;
  return `${Math.floor(quarters / 4) || ''}${QUARTERS[quarters % 4]}`;
}

function volume(cups: number): string {
  if (cups >= 0.44) return `${fraction(cups, 4)} ${cups >= 1.125 ? 'cups' : 'cup'}`;
  const teaspoons = cups * TEASPOONS_PER_CUP;
  if (teaspoons < 2.6) return `${fraction(teaspoons, teaspoons < 0.9 ? 4 : 2)} tsp`;
  return `${fraction(cups * TABLESPOONS_PER_CUP, 2)} tbsp`;
}

function estimate(household: Exclude<Household, { kind: 'count' }>, grams: number): string {
  if (household.kind === 'volume') return volume(grams / household.gramsPerCup);
  if (household.kind === 'ounces')
    return `${fraction(grams / GRAMS_PER_OUNCE, grams < 60 ? 4 : 2)} oz`;
  return `${fraction(grams / household.grams, grams < household.grams ? 4 : 2)} medium`;
}

/** "2 large eggs (100 g)" or "60 g dry (about 5 tbsp)". */
export function portionText({ household, state }: Measure, grams: number): string {
  if (household.kind === 'count') {
    const count = grams / household.grams;
    return `${fraction(count, 2)} ${count > 1 ? household.many : household.one} (${grams} g)`;
  }
  return `${grams} g${state ? ` ${state}` : ''} (about ${estimate(household, grams)})`;
}
