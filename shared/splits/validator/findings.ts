import type { Exercise } from '../../exercises';
import type { SplitRequest } from '../request';
import type { Exclusions, SplitItem, SplitSheet } from '../split';

/** Rules that no split may break. */
export type HardRule =
  | 'days'
  | 'recovery'
  | 'place'
  | 'time'
  | 'coverage'
  | 'balance'
  | 'dose'
  | 'volume'
  | 'order'
  | 'repeat'
  | 'injury'
  | 'gentle'
  | 'load';

/** Rules that time or the free text can put out of reach. A split that misses one must say so. */
export type SoftRule = 'time' | 'coverage' | 'frequency' | 'volume';

export interface Finding<Rule> {
  rule: Rule;
  /** The sheet, exercise, muscle or kind of work at fault. */
  subject: string;
}

export interface Verdict {
  violations: Finding<HardRule>[];
  shortfalls: Finding<SoftRule>[];
}

/** What a split is held against. */
export interface Terms {
  request: SplitRequest;
  exclusions: Exclusions;
}

export type KnownItem = SplitItem & { exercise: Exercise };
export type KnownSheet = Omit<SplitSheet, 'items'> & { items: KnownItem[] };

export function findings<Rule>(
  subject: string,
  checks: readonly (readonly [rule: Rule, holds: boolean])[],
): Finding<Rule>[] {
  return checks.filter(([, holds]) => !holds).map(([rule]) => ({ rule, subject }));
}
