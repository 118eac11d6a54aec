import * as z from 'zod';

import { EARLIEST_YEAR, HEIGHT_CM, NOTE_MAX_LENGTH, WEIGHT_KG } from '../limits';
import { UNITS } from '../weight/units';

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

const weightKg = z.number().min(WEIGHT_KG.min).max(WEIGHT_KG.max);

const profile = z.object({
  heightCm: z.number().min(HEIGHT_CM.min).max(HEIGHT_CM.max).nullable().default(null),
  sex: z.enum(['male', 'female', 'other']).nullable().default(null),
  birthYear: z.int().min(EARLIEST_YEAR).max(2200).nullable().default(null),
  unit: z.enum(UNITS),
  disclaimerAcceptedAt: instant,
});

const weightEntry = z.object({
  weightKg,
  takenAt: instant,
  utcOffsetMin: z.int().min(-960).max(960),
  note: z.string().max(NOTE_MAX_LENGTH).nullable().default(null),
  photoRemoteKey: z.string().min(1).max(200).nullable().default(null),
  createdAt: instant,
});

const goal = z.object({
  targetKg: weightKg,
  targetDate: z.iso.date(),
  startKg: weightKg,
  startDate: z.iso.date(),
  /** The instant within `startDate` at which the goal began. Without it the whole day counts. */
  startedAt: instant.optional(),
  active: z.boolean(),
  achievedAt: instant.nullable().default(null),
});

/** The content of each type of record. */
export const dataSchemas = { profile, weightEntry, goal };
