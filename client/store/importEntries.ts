import { missingFrom, type ImportedEntry } from '@shared/import/weightHistory';

import { commit } from './commit';
import type { Thunk } from './store';
import { entryChange } from './weightEntries';

/** Adds the entries that are new as of this write, all together or not at all. */
export const importEntries =
  (inFile: readonly ImportedEntry[]): Thunk =>
  (dispatch, _getState, services) =>
    dispatch(
      commit(({ history }) => {
        const now = services.now();
        let last = -Infinity;
        return missingFrom(history, inFile).map((entry) => {
          // Rows with the same date and no time keep the file's order.
          last = Math.max(entry.taken.time, last + 1);
          return entryChange(
            services.newId(),
            { ...entry, taken: { ...entry.taken, time: last } },
            { history, now },
          );
        });
      }),
    );
