import * as z from 'zod';

import { EARLIEST_YEAR, HEIGHT_CM, NOTE_MAX_LENGTH, SHEET, WEIGHT_KG } from '../limits';
import { savedMealPlanSchema } from '../meals/mealPlan';
import { MAX_NOTE_LENGTH } from '../plans/notes';
import { UNITS } from '../weight/units';

function inUtc(text: string): string {
  const time = Date.parse(text);
  return Number.isNaN(time) ? text : new Date(time).toISOString();
}

/** Any ISO 8601 instant, rewritten in UTC with milliseconds so that instants sort as text. */
export const instant = z.iso
  .datetime({ offset: true })
  // Most instants come from the app in this form already, and parsing dates is the slow part.
  .overwrite((text) => (text.length === 24 && text.endsWith('Z') ? text : inUtc(text)));

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber =>
  z.number().min(min).max(max);

const weightKg = within(WEIGHT_KG);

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

export const recordId = z.guid();
const exerciseId = z.string().min(1).max(100);

const sheet = z.object({
  name: z.string().min(1).max(SHEET.nameLength),
  source: z.enum(['manual', 'generated']),
  dayLabel: z.string().max(SHEET.nameLength).nullable().default(null),
  /** A generated sheet's advice to see a doctor first. */
  caution: z.string().max(MAX_NOTE_LENGTH).optional(),
});

const sheetItem = z.object({
  sheetId: recordId,
  exerciseId,
  order: z.int().min(0).max(1000),
  sets: within(SHEET.sets).int(),
  reps: within(SHEET.reps).int(),
  loadKg: within(SHEET.loadKg),
  restSec: within(SHEET.restSec).int(),
});

const session = z.object({
  sheetId: recordId,
  /** The sheet as it was, so that editing or deleting it keeps the history. */
  sheet: sheet.optional(),
  startedAt: instant,
  finishedAt: instant.nullable().default(null),
  status: z.enum(['in_progress', 'finished', 'abandoned']),
});

const setLog = z.object({
  sessionId: recordId,
  exerciseId,
  /** The exercise's place in the workout, and the rest that follows this set. */
  order: z.int().min(0).max(1000).optional(),
  restSec: within(SHEET.restSec).int().optional(),
  setIndex: z.int().min(0).max(1000),
  reps: within(SHEET.reps).int(),
  loadKg: within(SHEET.loadKg),
  done: z.boolean(),
  doneAt: instant.nullable().default(null),
});

/** The content of each type of record. */
export const dataSchemas = {
  profile,
  weightEntry,
  goal,
  sheet,
  sheetItem,
  session,
  setLog,
  mealPlan: savedMealPlanSchema,
};
