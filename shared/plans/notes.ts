import * as z from 'zod';

export const MAX_NOTES = 200;
export const MAX_NOTE_LENGTH = 600;

const noteListSchema = z.array(z.string().min(1).max(MAX_NOTE_LENGTH)).max(MAX_NOTES);

/** What every generated plan says about itself, as top-level fields of the reply. */
export const notesSchema = z.object({
  madeWith: z.enum(['model', 'planner']),
  understood: noteListSchema,
  notUnderstood: noteListSchema,
  cautions: noteListSchema,
  disclaimer: z.string().min(1).max(MAX_NOTE_LENGTH),
});

export type Notes = z.infer<typeof notesSchema>;
