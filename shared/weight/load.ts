import { SHEET } from '../limits';
import { parseTypedNumber, type NumberProblem, type NumberRule, type Parsed } from '../typedNumber';
import { fromKg, toKg, type Unit } from './units';

/** Two decimals, since the smallest plates weigh 1.25. */
export function loadRule(unit: Unit): NumberRule {
  return {
    min: SHEET.loadKg.min,
    max: Math.floor(fromKg(SHEET.loadKg.max, unit) * 100) / 100,
    decimals: 2,
  };
}

/** A load as the text of a field, with no trailing zeros. */
export function loadText(kg: number, unit: Unit): string {
  return String(Math.round(fromKg(kg, unit) * 100) / 100);
}

/** Reads a typed load into kg. Empty means none, and an untouched field keeps `shownKg` exactly. */
export function parseLoad(
  text: string,
  unit: Unit,
  shownKg: number,
): Parsed<number, NumberProblem> {
  if (text === loadText(shownKg, unit)) return { ok: true, value: shownKg };
  const typed = parseTypedNumber(text.trim() || '0', loadRule(unit));
  return typed.ok ? { ok: true, value: toKg(typed.value, unit) } : typed;
}
