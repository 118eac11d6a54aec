import * as z from 'zod';
import { EQUIPMENT, EQUIPMENT_AT, LEVELS, LOCATIONS, type Equipment } from '../exercises/exercise';

export const TRAINING_GOALS = ['lose_fat', 'gain_muscle', 'general_fitness'] as const;
export type TrainingGoal = (typeof TRAINING_GOALS)[number];

export const DAYS_PER_WEEK = { min: 2, max: 6 };
export const MINUTES_PER_SESSION = { min: 20, max: 120 };
export const INJURIES_MAX_LENGTH = 500;

/** A gym is not asked about: it has everything. */
export const TICKABLE_EQUIPMENT = { home: EQUIPMENT_AT.home, outdoors: EQUIPMENT_AT.outdoors };

function wholeNumber(subject: string, { min, max }: { min: number; max: number }): z.ZodInt {
  return z.int(`${subject} must be a whole number from ${min} to ${max}.`).min(min).max(max);
}

export const splitRequestSchema = z.object({
  goal: z.enum(TRAINING_GOALS),
  location: z.enum(LOCATIONS),
  daysPerWeek: wholeNumber('Days a week', DAYS_PER_WEEK),
  minutesPerSession: wholeNumber('Minutes a session', MINUTES_PER_SESSION),
  experience: z.enum(LEVELS),
  injuries: z
    .string()
    .max(INJURIES_MAX_LENGTH, `Injuries can be at most ${INJURIES_MAX_LENGTH} characters.`)
    .default(''),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).optional(),
  seed: z.int().optional(),
});

export type SplitRequest = z.infer<typeof splitRequestSchema>;

/** Ticks that make no sense for the place, left over from an earlier answer, count for nothing. */
export function equipmentAtHand({ location, equipment = [] }: SplitRequest): readonly Equipment[] {
  if (location === 'gym') return EQUIPMENT;
  return TICKABLE_EQUIPMENT[location].filter((piece) => equipment.includes(piece));
}
