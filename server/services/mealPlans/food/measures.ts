import type { SoldAs } from '@shared/meals/mealPlan';

type State = 'raw' | 'dry' | 'cooked' | 'drained' | 'frozen';

export type Household =
  | { kind: 'count'; grams: number; one: string; many: string }
  | { kind: 'size'; grams: number }
  | { kind: 'volume'; gramsPerCup: number }
  | { kind: 'ounces' };

export interface Measure {
  household: Household;
  /** Every portion is a whole number of these. */
  stepGrams: number;
  /** The state in which the food is weighed, where that changes its figures. */
  state?: State;
  soldAs?: SoldAs;
}

export const TABLESPOONS_PER_CUP = 16;
export const TEASPOONS_PER_CUP = 48;
const ML_PER_CUP = 240;

export function counted(grams: number, one: string, many: string, unit?: SoldAs['unit']): Measure {
  return {
    household: { kind: 'count', grams, one, many },
    stepGrams: grams,
    soldAs: unit && { unit, grams },
  };
}

export const pieces = (grams: number, one: string, many = one): Measure =>
  counted(grams, one, many, 'piece');

export const halves = (grams: number, one: string, many = one): Measure => ({
  ...pieces(grams, one, many),
  stepGrams: grams / 2,
});

export const slices = (grams: number): Measure => counted(grams, 'slice', 'slices', 'slice');

/** Weighed, but bought and pictured by the piece; `grams` is a medium one. */
export const sized = (grams: number): Measure => ({
  household: { kind: 'size', grams },
  stepGrams: 5,
  state: 'raw',
  soldAs: { unit: 'piece', grams },
});

export const ounces = (state?: State): Measure => ({
  household: { kind: 'ounces' },
  stepGrams: 5,
  state,
});

export const cup = (gramsPerCup: number, state?: State): Measure => ({
  household: { kind: 'volume', gramsPerCup },
  stepGrams: 5,
  state,
});

export const tablespoon = (grams: number): Measure => cup(grams * TABLESPOONS_PER_CUP);

export const spice = (gramsPerTeaspoon: number): Measure => ({
  ...cup(gramsPerTeaspoon * TEASPOONS_PER_CUP),
  stepGrams: 0.5,
});

export const poured = (gramsPerCup: number): Measure => ({
  ...cup(gramsPerCup),
  soldAs: { unit: 'ml', grams: Math.round((gramsPerCup / ML_PER_CUP) * 100) / 100 },
});

export const canned = (measure: Measure, gramsPerCan: number): Measure => ({
  ...measure,
  soldAs: { unit: 'can', grams: gramsPerCan },
});

/** Juice by the spoon, bought as whole fruit. */
export const squeezed = (gramsPerFruit: number): Measure => ({
  ...tablespoon(15),
  soldAs: { unit: 'piece', grams: gramsPerFruit },
});
