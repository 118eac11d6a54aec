import * as z from 'zod';

import { dataSchemas, instant, recordId } from './schemas';
import type { DataOf, RecordType } from './types';

export const RECORD_TYPES = Object.keys(dataSchemas) as [RecordType, ...RecordType[]];
export const PUSH_MAX_RECORDS = 1000;

/** A record as it travels. A tombstone has null data. */
export type SyncRecord = {
  [Type in RecordType]: {
    type: Type;
    id: string;
    updatedAt: string;
    deleted: boolean;
    data: DataOf<Type> | null;
  };
}[RecordType];

export interface PushReply {
  rejected: { id: string; reason: string }[];
  /** Accepted entries whose `photoRemoteKey` names no photo of this user's. */
  missingPhotos: string[];
}

export interface PullReply {
  records: SyncRecord[];
  cursor: string;
  more: boolean;
  /** How many records follow this page. */
  remaining: number;
  /** When the server was last restored from a backup, and so may have lost what it had been sent. */
  rewoundAt?: number;
}

const envelope = z.object({
  type: z.enum(RECORD_TYPES),
  id: recordId,
  // The limit leaves room to stamp any later edit within four-digit years.
  updatedAt: instant.refine((text) => text >= '1970' && text < '9000', 'Out of range'),
  deleted: z.boolean(),
  data: z.unknown().optional(),
});

function reasonOf({ issues }: z.ZodError, prefix: string[]): string {
  const [issue] = issues;
  return `${[...prefix, ...(issue?.path ?? [])].join('.') || 'record'}: ${issue?.message}`;
}

/** Checks a record and returns it in its one canonical form, or names the field that is wrong. */
export function checkRecord(input: unknown): { record: SyncRecord } | { reason: string } {
  const outer = envelope.safeParse(input);
  if (!outer.success) return { reason: reasonOf(outer.error, []) };
  const { type, id, updatedAt, deleted } = outer.data;
  const inner = deleted ? undefined : dataSchemas[type].safeParse(outer.data.data);
  if (inner?.error) return { reason: reasonOf(inner.error, ['data']) };
  return { record: { type, id, updatedAt, deleted, data: inner?.data ?? null } as SyncRecord };
}
