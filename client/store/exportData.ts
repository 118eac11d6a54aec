import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import Papa from 'papaparse';

import { hasStatus } from '@/lib/api/apiError';
import { downloadPhoto } from '@/lib/api/photos';
import { readCounts, readLiveRows, syncRecordOf, type Counts } from '@/lib/database/inventory';
import { dateOfDay, localDayAt, wallClockAt } from '@shared/days';
import type { RecordType, WeightEntry } from '@shared/records/types';
import { displayed } from '@shared/weight/units';

import type { Thunk } from './store';
import { syncNow } from './sync/sync';

interface ExportedEntry extends WeightEntry {
  photoFile: string | null;
  /** Where its photo goes in the zip. */
  photoPath: string | null;
}

const CSV_COLUMNS = [
  'Date',
  'Time',
  'UTC offset (min)',
  'Weight (kg)',
  'Weight (lb)',
  'Note',
  'Photo',
];

function weightsCsv(entries: ExportedEntry[]): string {
  const data = entries
    .sort((a, b) => (a.takenAt < b.takenAt ? -1 : 1))
    .map(({ takenAt, utcOffsetMin, weightKg, note, photoPath }) => {
      const { date, time } = wallClockAt(Date.parse(takenAt), utcOffsetMin);
      return [date, time, utcOffsetMin, weightKg, displayed(weightKg, 'lb'), note, photoPath];
    });
  // The mark tells Excel that this is UTF-8, and escaping keeps a note from running as a formula.
  return '\uFEFF' + Papa.unparse({ fields: CSV_COLUMNS, data }, { escapeFormulae: /^[=+\-@\t\r]/ });
}

/** Writes records.json a page at a time, and returns the weight entries that it met. */
const writeRecords =
  (file: ZipDeflate): Thunk<ExportedEntry[]> =>
  async (_dispatch, _getState, { database }) => {
    const entries: ExportedEntry[] = [];
    file.push(strToU8('{"format":1,"records":['));
    for (let after = 0; ;) {
      const rows = await database.use((sql) => readLiveRows(sql, after));
      const last = rows.at(-1);
      if (!last) break;
      const lines = rows.map((row) => {
        const record = syncRecordOf(row);
        if (record.type === 'weightEntry' && record.data) {
          const { takenAt, utcOffsetMin, photoRemoteKey } = record.data;
          const { date } = wallClockAt(Date.parse(takenAt), utcOffsetMin);
          const photoPath = (row.photoFile ?? photoRemoteKey) && `photos/${date}_${row.id}.jpg`;
          entries.push({ ...record.data, photoFile: row.photoFile, photoPath });
        }
        return JSON.stringify(record);
      });
      file.push(strToU8(`${after === 0 ? '' : ','}\n${lines.join(',\n')}`));
      after = last.rowid;
    }
    file.push(strToU8('\n]}\n'), true);
    return entries;
  };

/** Null for a photo that is neither here nor in a backup that this device can open. */
const photoBytes =
  ({ photoFile, photoRemoteKey }: ExportedEntry): Thunk<Uint8Array | null> =>
  async (_dispatch, getState, { photos, http }) => {
    const { token } = getState().account;
    if (photoFile) return photos.read(photoFile);
    if (!token || !photoRemoteKey) return null;
    return downloadPhoto(http, token, photoRemoteKey).catch((error: unknown) => {
      if (hasStatus(error, 404)) return null;
      throw error;
    });
  };

export interface ExportResult {
  missingPhotos: number;
  /** True if the backup could not be checked for changes made on other devices. */
  unsynced: boolean;
}

/** Shares a zip of every record, the weights as CSV and the photos. It holds one photo at a time. */
export const exportData =
  (signal: AbortSignal): Thunk<ExportResult> =>
  async (dispatch, _getState, { scratch, now }) => {
    const outcome = await dispatch(syncNow());
    const stopIfCancelled = (): void => {
      if (signal.aborted) throw new Error('The export was cancelled');
    };
    stopIfCancelled();
    const name = `weight-workout-tracker-${dateOfDay(localDayAt(now()))}.zip`;
    const output = scratch.create(name, 'application/zip');
    let fault: unknown;
    const zip = new Zip((error, chunk) => {
      // The library would swallow an error thrown from here.
      try {
        if (error) throw error;
        output.append(chunk);
      } catch (caught) {
        fault ??= caught;
      }
    });
    const added = <File extends ZipDeflate | ZipPassThrough>(file: File): File => (
      zip.add(file),
      file
    );

    try {
      const entries = await dispatch(writeRecords(added(new ZipDeflate('records.json'))));
      let missingPhotos = 0;
      for (const entry of entries) {
        if (!entry.photoPath) continue;
        const bytes = await dispatch(photoBytes(entry));
        stopIfCancelled();
        if (bytes) added(new ZipPassThrough(entry.photoPath)).push(bytes, true);
        else missingPhotos += 1;
        if (!bytes) entry.photoPath = null;
      }
      added(new ZipDeflate('weights.csv')).push(strToU8(weightsCsv(entries)), true);
      zip.end();
      stopIfCancelled();
      if (fault) throw fault;
      await output.share();
      return { missingPhotos, unsynced: outcome !== null && outcome !== 'synced' };
    } catch (error) {
      output.discard();
      throw error;
    }
  };

export const loadCounts =
  (types: readonly RecordType[]): Thunk<Counts> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readCounts(sql, types));
