import { fromKg, roundToTenth, toKg, type Unit } from './units';

const HEALTHY_FROM = 18.5;
const HEALTHY_BELOW = 25;

// The World Health Organization's categories for adults, by upper limit.
const CATEGORIES = [
  [HEALTHY_FROM, 'underweight'],
  [HEALTHY_BELOW, 'normal'],
  [30, 'overweight'],
  [35, 'obesity1'],
  [40, 'obesity2'],
] as const;

export type BmiCategory = (typeof CATEGORIES)[number][1] | 'obesity3';

export interface Body {
  heightCm: number | null;
  birthYear: number | null;
}

/** BMI to the one decimal shown. Every judgement uses this figure, so labels never contradict it. */
export function bmiOf(weightKg: number, heightCm: number): number {
  return roundToTenth(weightKg / (heightCm / 100) ** 2);
}

export function bmiCategory(bmi: number): BmiCategory {
  return CATEGORIES.find(([below]) => bmi < below)?.[1] ?? 'obesity3';
}

export function isUnderweight(weightKg: number, { heightCm }: Body): boolean {
  return heightCm !== null && bmiOf(weightKg, heightCm) < HEALTHY_FROM;
}

/** Only the birth year is known, so someone who turns 18 this year may still be 17. */
export function mayBeUnder18({ birthYear }: Body, thisYear: number): boolean {
  return birthYear !== null && thisYear - birthYear <= 18;
}

/** The weights from BMI 18.5 to 24.9, rounded inwards to figures that can be typed. */
export function healthyRange(heightCm: number, unit: Unit): { minKg: number; maxKg: number } {
  const tenthsAt = (bmi: number): number => fromKg(bmi * (heightCm / 100) ** 2, unit) * 10;
  return {
    minKg: toKg(Math.ceil(tenthsAt(HEALTHY_FROM)) / 10, unit),
    maxKg: toKg(Math.floor(tenthsAt(HEALTHY_BELOW - 0.1)) / 10, unit),
  };
}
