import { WEIGHT_KG } from '../limits';
import { parseTypedNumber, type NumberProblem, type NumberRule, type Parsed } from '../typedNumber';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

const PER_KG: Record<Unit, number> = { kg: 1, lb: 2.20462 };

export function fromKg(kg: number, unit: Unit): number {
  return kg * PER_KG[unit];
}

/** Four decimals bring every tenth of a pound back unchanged. */
export function toKg(value: number, unit: Unit): number {
  return Math.round((value / PER_KG[unit]) * 1e4) / 1e4;
}

/** Rounds to one decimal, halves away from zero, so that a loss and a gain round alike. */
export function roundToTenth(value: number): number {
  const size = Math.round(Math.abs(value) * 10 + 1e-9) / 10;
  return value < 0 && size > 0 ? -size : size;
}

/** A weight as the user sees it. */
export function displayed(kg: number, unit: Unit): number {
  return roundToTenth(fromKg(kg, unit));
}

/** The difference between two displayed weights, so that the figures on a screen add up. */
export function displayedChange(fromWeightKg: number, toWeightKg: number, unit: Unit): number {
  return roundToTenth(displayed(toWeightKg, unit) - displayed(fromWeightKg, unit));
}

export function weightRule(unit: Unit): NumberRule {
  return {
    min: Math.ceil(fromKg(WEIGHT_KG.min, unit) * 10) / 10,
    max: Math.floor(fromKg(WEIGHT_KG.max, unit) * 10) / 10,
    decimals: 1,
  };
}

/**
 * Reads a typed weight into kg. Where it reads the same as one of `knownKg`, that exact weight is
 * returned: a field that was only shown, in another unit, must not change what is stored.
 */
export function parseWeight(
  text: string,
  unit: Unit,
  knownKg: readonly (number | undefined)[] = [],
): Parsed<number, NumberProblem> {
  const typed = parseTypedNumber(text, weightRule(unit));
  if (!typed.ok) return typed;
  const same = knownKg.find((kg) => kg !== undefined && displayed(kg, unit) === typed.value);
  return { ok: true, value: same ?? toKg(typed.value, unit) };
}

export function feetAndInches(heightCm: number): { feet: number; inches: number } {
  const inches = Math.round(heightCm / 2.54);
  return { feet: Math.floor(inches / 12), inches: inches % 12 };
}
