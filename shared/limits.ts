import type { NumberRule } from './typedNumber';

// Each input's limits, declared once for the forms and for the record schemas.

export const WEIGHT_KG = { min: 20, max: 400 };
export const HEIGHT_CM: NumberRule = { min: 50, max: 272, decimals: 1 };
export const NOTE_MAX_LENGTH = 500;
export const EARLIEST_YEAR = 1900;
export const GOAL_MAX_YEARS = 20;

export const SHEET = {
  nameLength: 60,
  sets: { min: 1, max: 10 },
  reps: { min: 1, max: 100 },
  loadKg: { min: 0, max: 500 },
  restSec: { min: 0, max: 600 },
};

export function birthYearRule(thisYear: number): NumberRule {
  return { min: EARLIEST_YEAR, max: thisYear, decimals: 0 };
}
