import { ARMS_EXERCISES } from './catalogue/arms';
import { BACK_EXERCISES } from './catalogue/back';
import { CARDIO_EXERCISES } from './catalogue/cardio';
import { CHEST_EXERCISES } from './catalogue/chest';
import { CORE_EXERCISES } from './catalogue/core';
import { GLUTES_EXERCISES } from './catalogue/glutes';
import { LEGS_EXERCISES } from './catalogue/legs';
import { MOBILITY_EXERCISES } from './catalogue/mobility';
import { SHOULDERS_EXERCISES } from './catalogue/shoulders';
import type { Exercise } from './exercise';

export * from './exercise';

export const exercises: readonly Exercise[] = [
  ...CHEST_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDERS_EXERCISES,
  ...ARMS_EXERCISES,
  ...LEGS_EXERCISES,
  ...GLUTES_EXERCISES,
  ...CORE_EXERCISES,
  ...CARDIO_EXERCISES,
  ...MOBILITY_EXERCISES,
];

const BY_ID = new Map(exercises.map((exercise) => [exercise.id, exercise]));

export function exerciseById(id: string): Exercise | undefined {
  return BY_ID.get(id);
}
