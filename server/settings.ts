import * as z from 'zod';

import { DEFAULT_DATA_DIR } from './installation';
import { badModelName, modelSettingsSchema } from './services/languageModel/settings';

const schema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@', 'Must hold an e-mail address').optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  ...modelSettingsSchema.shape,
});

export type Settings = z.output<typeof schema>;
type Environment = Record<string, string | undefined>;

function unsupportedStores(environment: Environment): string[] {
  return Object.keys(environment)
    .filter((name) => name === 'DATABASE_URL' || name.startsWith('S3_'))
    .map((name) => `${name}: Not supported yet. Unset it to keep the data in DATA_DIR`);
}

function missingMailSettings(environment: Environment): string[] {
  if (environment.NODE_ENV !== 'production' && !environment.SMTP_URL) return [];
  return ['SMTP_URL', 'MAIL_FROM']
    .filter((name) => !environment[name])
    .map((name) => `${name}: Needed to send sign-in codes`);
}

/** Reads the environment, where an empty value means unset. Throws, naming each bad value. */
export function readSettings(environment: Environment): Settings {
  const set = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const parsed = schema.safeParse(set);
  const problems = [
    ...(parsed.error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`) ?? []),
    ...missingMailSettings(set),
    ...unsupportedStores(set),
    ...badModelName(set),
  ];
  if (parsed.success && problems.length === 0) return parsed.data;
  throw new Error(`Bad settings. ${problems.join('; ')}`);
}
