import * as z from 'zod';

import { DEFAULT_DATA_DIR } from './installation';
import { badModelName, modelSettingsSchema } from './services/languageModel/settings';

const baseUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const schema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  S3_ENDPOINT: baseUrl.refine((url) => !url.includes('@'), 'Must hold no password').optional(),
  S3_BUCKET: z
    .string()
    .regex(/^\w[\w.-]+$/, 'Must be the name of a bucket')
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  PUBLIC_URL: baseUrl.optional(),
  EXPO_PUBLIC_API_URL: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().includes('@', 'Must hold an e-mail address').optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  USER_RECORDS_MB: z.coerce.number().positive().default(200),
  USER_PHOTOS_MB: z.coerce.number().positive().default(4000),
  LOG_REQUESTS: z.stringbool().default(false),
  ...modelSettingsSchema.shape,
});

export type Settings = z.output<typeof schema>;
type Environment = Record<string, string | undefined>;

function missingStoreSettings(environment: Environment): string[] {
  if (!Object.keys(environment).some((name) => name.startsWith('S3_'))) return [];
  return ['DATABASE_URL', 'S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']
    .filter((name) => !environment[name])
    .map((name) => `${name}: Needed to keep photos in S3`);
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
    ...missingStoreSettings(set),
    ...badModelName(set),
  ];
  if (parsed.success && problems.length === 0) return parsed.data;
  throw new Error(`Bad settings. ${problems.join('; ')}`);
}
