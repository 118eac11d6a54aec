import type { Change } from '@/lib/database/records';
import {
  readEntry,
  readEntryPage,
  readPhotoEntries,
  type SavedEntry,
} from '@/lib/database/weightEntries';
import { stampAfter } from '@shared/records/stamp';
import { freeTime, type History } from '@shared/weight/history';
import type { Moment } from '@shared/weight/takenAt';

import { commit } from './commit';
import { sweepPhotos } from './photos';
import type { Thunk } from './store';

export interface EntryDraft {
  weightKg: number;
  taken: Moment;
  note: string | null;
}

/** What the form did with the entry's photo. */
export type PhotoEdit = 'keep' | 'remove' | { uri: string };

export function entryChange(
  id: string,
  draft: EntryDraft,
  context: { history: History; now: number; previous?: SavedEntry | null },
): Extract<Change, { type: 'weightEntry' }> & { data: object } {
  const { history, now, previous } = context;
  const unmoved = previous && Date.parse(previous.data.takenAt) === draft.taken.time;
  const time = unmoved ? draft.taken.time : freeTime(history, draft.taken.time);
  return {
    type: 'weightEntry',
    id,
    updatedAt: stampAfter(previous?.updatedAt, now),
    photoFile: previous?.photoFile ?? null,
    data: {
      weightKg: draft.weightKg,
      takenAt: new Date(time).toISOString(),
      utcOffsetMin: draft.taken.utcOffsetMin,
      note: draft.note,
      photoRemoteKey: previous?.data.photoRemoteKey ?? null,
      createdAt: previous?.data.createdAt ?? new Date(now).toISOString(),
    },
  };
}

export const saveWeightEntry =
  (draft: EntryDraft, photo: PhotoEdit, id?: string): Thunk =>
  async (dispatch, _getState, { photos, newId, now }) => {
    try {
      await dispatch(
        commit(async ({ history }, sql) => {
          const previous = id ? await readEntry(sql, id) : null;
          // An entry that another device deleted meanwhile is saved as a new one.
          const change = entryChange(previous?.id ?? newId(), draft, {
            history,
            previous,
            now: now(),
          });
          if (photo === 'keep') return [change];
          let photoFile: string | null = null;
          if (photo !== 'remove') {
            photoFile = `${newId()}.jpg`;
            await photos.write(photoFile, await photos.readPicked(photo.uri));
          }
          return [{ ...change, photoFile, data: { ...change.data, photoRemoteKey: null } }];
        }),
      );
    } finally {
      if (photo !== 'keep') await dispatch(sweepPhotos());
    }
  };

export const deleteWeightEntry =
  (id: string): Thunk =>
  async (dispatch, _getState, { now }) => {
    await dispatch(
      commit(async (_records, sql) => {
        const previous = await readEntry(sql, id);
        if (!previous) return [];
        const updatedAt = stampAfter(previous.updatedAt, now());
        return [{ type: 'weightEntry', id, updatedAt, data: null }];
      }),
    );
    await dispatch(sweepPhotos());
  };

export const loadEntryPage =
  (after: SavedEntry | null): Thunk<SavedEntry[]> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readEntryPage(sql, after));

export const loadPhotoEntries =
  (): Thunk<SavedEntry[]> =>
  (_dispatch, _getState, { database }) =>
    database.use(readPhotoEntries);
