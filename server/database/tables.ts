import type { Generated, Kysely } from 'kysely';

import type { ReportKind, ReportReason } from '@shared/plans/report';
import type { RecordType } from '@shared/records/types';

/** Times are milliseconds since 1970. */
export interface Tables {
  users: {
    id: string;
    email: string;
    /** The last position given to one of this user's records. */
    cursor: number;
    /** What the records count for against the user's limit. */
    record_bytes: number;
    /** When the database was last restored from a backup. */
    rewound_at: number | null;
  };
  sign_in_codes: {
    address_hash: string;
    code_hash: string;
    wrong_tries: number;
    expires_at: number;
  };
  tokens: { hash: string; user_id: string; created_at: number; expires_at: number };
  dead_tokens: { hash: string; expires_at: number };
  records: {
    user_id: string;
    id: string;
    type: RecordType;
    position: number;
    /** See `lookupOf`. */
    lookup: number;
    updated_at: number;
    /** Copied out of `json`, to find the entries that use a photo. */
    photo_key: string | null;
    /** The size of `json`, to bound a page without reading it. */
    bytes: number;
    /** Null in a tombstone. */
    json: string | null;
  };
  /** A row is written before its file, so a file without a row is always a stray. */
  photos: {
    key: string;
    user_id: string;
    created_at: number;
    uploaded_at: number | null;
    /** Counted against the user's limit from when the upload begins. */
    bytes: number | null;
  };
  /** Files still to be deleted, queued by the transaction that disowned them. */
  photo_removals: { key: string };
  /** A row means that deleted data may still be readable in the database's own files. */
  pending_scrubs: { id: string };
  /** Confirmations of a deletion that are still to be mailed. */
  pending_mails: { id: string; address: string; due_at: number; expires_at: number };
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

/** Runs `work` in a transaction. It may be run again, so must have no effect outside the database. */
export type Commit = <Result>(work: (transaction: Db) => Promise<Result>) => Promise<Result>;

export interface Database {
  db: Db;
  commit: Commit;
  /** Removes the remains of deleted rows from disk. False if a thorough pass is still needed. */
  scrub(effort: Effort): Promise<boolean>;
}
