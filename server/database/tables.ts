import type { Generated, Kysely } from 'kysely';

import type { ReportKind, ReportReason } from '@shared/plans/report';
import type { RecordType } from '@shared/records/types';

/** Times are milliseconds since 1970. */
export interface Tables {
  /** `cursor` is the last position given to one of this user's records. */
  users: { id: string; email: string; cursor: number };
  sign_in_codes: {
    address_hash: string;
    code_hash: string;
    wrong_tries: number;
    expires_at: number;
  };
  tokens: { hash: string; user_id: string; created_at: number };
  dead_tokens: { hash: string; expires_at: number };
  records: {
    user_id: string;
    id: string;
    type: RecordType;
    position: number;
    updated_at: number;
    /** Copied out of `json`, to find the entries that use a photo. */
    photo_key: string | null;
    /** The size of `json`, to bound a page without reading it. */
    bytes: number;
    /** Null in a tombstone. */
    json: string | null;
  };
  /** A row is written before its file, so a file without a row is always a stray. */
  photos: { key: string; user_id: string; created_at: number; uploaded_at: number | null };
  /** Files still to be deleted, queued by the transaction that disowned them. */
  photo_removals: { key: string };
  /** A row means that deleted data may still be readable in the database's own files. */
  pending_scrubs: { id: string };
  quota_counters: { subject_hash: string; quota: string; used: number; expires_at: number };
  /** Nothing here may lead back to a person. `plan` is JSON. */
  plan_reports: {
    id: Generated<number>;
    month: string;
    kind: ReportKind;
    reason: ReportReason;
    comment: string | null;
    plan: string;
  };
}

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;

/** `quick` keeps to what a waiting user can afford; `thorough` takes as long as it needs. */
export type Effort = 'quick' | 'thorough';

export interface Database {
  db: Db;
  /** Removes the remains of deleted rows from disk. False if a thorough pass is still needed. */
  scrub(effort: Effort): Promise<boolean>;
}
