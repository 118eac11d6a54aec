import { previewImport, type ImportAnswers } from '@shared/import/weightHistory';
import type { Table } from '@shared/import/columns';

import { commit } from './commit';
import type { Thunk } from './store';
import { entryChange } from './weightEntries';

/** Adds the rows that are new as of this write, all together or not at all. */
export const importEntries =
  (table: Table, answers: ImportAnswers): Thunk =>
  (dispatch, _getState, services) =>
    dispatch(
      commit(({ history }) => {
        const now = services.now();
        let last = -Infinity;
        return previewImport(table, answers, history, now).entries.map((entry) => {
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
