import * as z from 'zod';
import { EQUIPMENT, JOINTS, MOVEMENTS, MUSCLE_GROUPS } from '../exercises/exercise';
import { SHEET } from '../limits';
import { notesSchema } from '../plans/notes';
import { dataSchemas } from '../records/schemas';
import { DAYS_PER_WEEK } from './request';

/** A generated sheet's `dayLabel` is one of these. */
export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const MAX_ITEMS = 50;

export const splitItemSchema = dataSchemas.sheetItem.omit({ sheetId: true });
export type SplitItem = z.infer<typeof splitItemSchema>;

export const splitSheetSchema = z.object({
  name: z.string().trim().min(1).max(SHEET.nameLength),
  dayLabel: dataSchemas.sheet.shape.dayLabel,
  items: z.array(splitItemSchema).min(1).max(MAX_ITEMS),
});
export type SplitSheet = z.infer<typeof splitSheetSchema>;

/** What the free text ruled out. It travels with the split so that a swap can honour it offline. */
export const exclusionsSchema = z.object({
  joints: z.array(z.enum(JOINTS)),
  movements: z.array(z.enum(MOVEMENTS)),
  muscles: z.array(z.enum(MUSCLE_GROUPS)),
  equipment: z.array(z.enum(EQUIPMENT)),
  /** Exercises that the text named. */
  exerciseIds: z.array(splitItemSchema.shape.exerciseId),
  gentleOnly: z.boolean(),
});
export type Exclusions = z.infer<typeof exclusionsSchema>;

export const NO_EXCLUSIONS: Exclusions = {
  joints: [],
  movements: [],
  muscles: [],
  equipment: [],
  exerciseIds: [],
  gentleOnly: false,
};

const paragraphs = notesSchema.shape.cautions.default([]);

/** Only `sheets` and the notes are required of a reply. */
export const splitSchema = notesSchema.extend({
  sheets: z.array(splitSheetSchema).min(1).max(DAYS_PER_WEEK.max),
  whyThisSplit: paragraphs,
  howToProgress: paragraphs,
  /** How to find a first load. Every `loadKg` is 0, for the app to fill from the user's history. */
  startingLoad: paragraphs,
  /** What was left out, and why. */
  leftOut: paragraphs,
  /** The first of `cautions` says to see a doctor, and must be shown prominently. */
  seeDoctorFirst: z.boolean().default(false),
  /** Null when the reply did not say. */
  exclusions: exclusionsSchema.nullable().default(null),
});
export type Split = z.infer<typeof splitSchema>;
