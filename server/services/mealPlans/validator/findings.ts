/** Rules that no plan may break. */
export type HardRule =
  'shape' | 'food' | 'restriction' | 'portion' | 'figures' | 'calories' | 'repeat';

/** Rules that free text can put out of reach. A plan that misses one must say so. */
export type SoftRule = 'protein' | 'fat' | 'saturated fat' | 'fibre' | 'sodium' | 'variety';

export interface Finding<Rule> {
  rule: Rule;
  /** Absent when it concerns the whole week. */
  day?: number;
  detail: string;
}

export interface Verdict {
  violations: Finding<HardRule>[];
  shortfalls: Finding<SoftRule>[];
}
