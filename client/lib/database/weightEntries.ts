import type { Saved, WeightEntry } from '@shared/records/types';
import { weighInOf, type History } from '@shared/weight/history';

import { savedOf, type RecordRow } from './records';
import type { Sql } from './sql';

export interface SavedEntry extends Saved<WeightEntry> {
  photoFile: string | null;
}

type EntryRow = RecordRow & { photoFile: string | null };

const IS_ENTRY = `type = 'weightEntry' AND deleted = 0`;
export const PHOTO_ENTRIES = `records INDEXED BY photo_entries
  WHERE ${IS_ENTRY} AND coalesce(photoFile, data ->> 'photoRemoteKey') IS NOT NULL`;
export const ENTRY_PAGE_SIZE = 40;

function entryOf(row: EntryRow): SavedEntry {
  return { ...savedOf<WeightEntry>(row), photoFile: row.photoFile };
}

/** Reads the index alone, as one value: crossing into JavaScript row by row is the slow part. */
export async function readHistory(sql: Sql): Promise<History> {
  const [row] = await sql.getAllAsync<{ list: string }>(
    `SELECT json_group_array(json_array(id, takenAt, utcOffsetMin, weightKg)) AS list FROM (
       SELECT id, data ->> 'takenAt' AS takenAt, data ->> 'utcOffsetMin' AS utcOffsetMin,
              data ->> 'weightKg' AS weightKg
       FROM records INDEXED BY weigh_ins WHERE ${IS_ENTRY} ORDER BY data ->> 'takenAt', id
     )`,
    [],
  );
  const list = JSON.parse(row?.list ?? '') as [string, string, number, number][];
  return list.map(([id, takenAt, utcOffsetMin, weightKg]) =>
    weighInOf(id, { takenAt, utcOffsetMin, weightKg }),
  );
}

export async function readEntry(sql: Sql, id: string): Promise<SavedEntry | null> {
  const [row] = await sql.getAllAsync<EntryRow>(
    `SELECT id, updatedAt, data, photoFile FROM records WHERE ${IS_ENTRY} AND id = ?`,
    [id],
  );
  return row ? entryOf(row) : null;
}

/** The next page of entries, newest first, following `after`. */
export async function readEntryPage(sql: Sql, after: SavedEntry | null): Promise<SavedEntry[]> {
  const takenAt = after?.data.takenAt ?? '9999';
  const rows = await sql.getAllAsync<EntryRow>(
    `SELECT id, updatedAt, data, photoFile FROM records INDEXED BY weigh_ins
     WHERE ${IS_ENTRY} AND data ->> 'takenAt' <= ? AND (data ->> 'takenAt' < ? OR id < ?)
     ORDER BY data ->> 'takenAt' DESC, id DESC LIMIT ${ENTRY_PAGE_SIZE}`,
    [takenAt, takenAt, after?.id ?? ''],
  );
  return rows.map(entryOf);
}

export async function readPhotoFiles(sql: Sql): Promise<string[]> {
  const rows = await sql.getAllAsync<{ photoFile: string }>(
    'SELECT photoFile FROM records WHERE photoFile IS NOT NULL',
    [],
  );
  return rows.map((row) => row.photoFile);
}

/** The entries with a photo, here or in the backup. Oldest first. */
export async function readPhotoEntries(sql: Sql): Promise<SavedEntry[]> {
  const rows = await sql.getAllAsync<EntryRow>(
    `SELECT id, updatedAt, data, photoFile FROM ${PHOTO_ENTRIES} ORDER BY data ->> 'takenAt', id`,
    [],
  );
  return rows.map(entryOf);
}
