export type NumberProblem = 'empty' | 'negative' | 'notANumber' | 'tooManyDecimals' | 'outOfRange';

export type Parsed<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export interface NumberRule {
  min: number;
  max: number;
  decimals: number;
}

/** Reads a number as people type it. A point and a comma are both decimal marks. */
export function parseTypedNumber(text: string, rule: NumberRule): Parsed<number, NumberProblem> {
  const typed = text.trim().replace(',', '.');
  if (typed === '') return { ok: false, problem: 'empty' };
  const match = /^(-?)(?=\.?\d)\d*(?:\.(\d*))?$/.exec(typed);
  if (!match) return { ok: false, problem: 'notANumber' };
  if (match[1]) return { ok: false, problem: 'negative' };
  // "80.50" is 80.5, but "1,000" could be a thousand, so only one spare zero is forgiven.
  const decimals = (match[2] ?? '').replace(/0$/, '').length;
  if (decimals > rule.decimals) return { ok: false, problem: 'tooManyDecimals' };
  const value = Number(typed);
  if (value < rule.min || value > rule.max) return { ok: false, problem: 'outOfRange' };
  return { ok: true, value };
}

/** As `parseTypedNumber`, for a field that may be left empty. */
export function parseOptionalNumber(
  text: string,
  rule: NumberRule,
): Parsed<number | null, NumberProblem> {
  return text.trim() === '' ? { ok: true, value: null } : parseTypedNumber(text, rule);
}
