import { availableParallelism, homedir } from 'node:os';
import { join } from 'node:path';
import * as z from 'zod';
import { huggingFaceName } from './embedded/weights';

export const DEFAULT_MODEL = 'HuggingFaceTB/SmolLM2-1.7B-Instruct-GGUF:Q4_K_M';

/** One core is left for the server, and a model this small gains little beyond eight. */
const DEFAULT_THREADS = Math.min(8, Math.max(1, availableParallelism() - 1));

export const modelSettingsSchema = z.object({
  AI_MODEL: z.string().optional(),
  AI_MODEL_DIR: z.string().default(join(homedir(), '.cache', 'weight-workout-tracker', 'models')),
  AI_THREADS: z.coerce.number().int().min(1).max(256).default(DEFAULT_THREADS),
  AI_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .refine((url) => !url.includes('@'), 'Must hold no password. Use AI_API_KEY')
    .optional(),
  AI_API_KEY: z.string().optional(),
});

export type ModelSettings = z.output<typeof modelSettingsSchema>;

/** With AI_BASE_URL, the name is that server's to judge. */
export function badModelName({
  AI_MODEL,
  AI_BASE_URL,
}: Record<string, string | undefined>): string[] {
  if (!AI_MODEL || AI_BASE_URL || AI_MODEL === 'off') return [];
  if (AI_MODEL.endsWith('.gguf') || huggingFaceName(AI_MODEL)) return [];
  return ['AI_MODEL: Must be a Hugging Face name, a .gguf file or off'];
}
