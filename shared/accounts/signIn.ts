import * as z from 'zod';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const DELETE_WORD = 'DELETE';

/** Addresses ignore case and stray spaces. */
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** People paste codes with the spaces that mail apps put in. */
export const codeSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`);

export const intentSchema = z.enum(['sign_in', 'sign_up']);
export type Intent = z.infer<typeof intentSchema>;

export interface Session {
  token: string;
  userId: string;
}
