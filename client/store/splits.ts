import { InvalidReply } from '@/lib/api/invalidReply';
import { readSheets } from '@/lib/database/sheets';
import { lastLoadsOf, readLastTime } from '@/lib/database/workouts';
import { acceptSplit } from '@shared/splits/acceptSplit';
import type { SplitRequest } from '@shared/splits/request';
import type { Split } from '@shared/splits/split';

import { commit } from './commit';
import { sheetChanges } from './sheets';
import type { Thunk } from './store';

/** How many times Regenerate asks before it settles for the week that it already has. */
const TRIES = 3;

export const generateSplit =
  (request: SplitRequest, signal: AbortSignal, unlike?: Split): Thunk<Split> =>
  async (_dispatch, _getState, { http }) => {
    for (let tries = 1; ; tries++) {
      const split = acceptSplit(
        await http('POST', '/ai/workout-split', { data: request, signal }),
        request,
      );
      if (!split) throw new InvalidReply();
      if (tries === TRIES || JSON.stringify(split.sheets) !== JSON.stringify(unlike?.sheets))
        return split;
    }
  };

function exerciseIdsOf({ sheets }: Split): string[] {
  return sheets.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseId));
}

export const loadLastLoads =
  (split: Split): Thunk<Record<string, number>> =>
  (_dispatch, _getState, { database }) =>
    database.use((sql) => readLastTime(sql, exerciseIdsOf(split))).then(lastLoadsOf);

/** Makes the split's sheets in one write. Loads are the user's own last ones, never the reply's. */
export const saveSplit =
  (split: Split, replaceEarlier: boolean): Thunk =>
  (dispatch, _getState, services) =>
    dispatch(
      commit(async (_records, sql) => {
        const loads = lastLoadsOf(await readLastTime(sql, exerciseIdsOf(split)));
        const earlier = replaceEarlier ? await readSheets(sql) : [];
        const caution = split.seeDoctorFirst ? split.cautions[0] : undefined;
        return [
          ...earlier
            .filter(({ data }) => data.source === 'generated')
            .flatMap((sheet) => sheetChanges(null, sheet, services)),
          ...split.sheets.flatMap(({ name, dayLabel, items }) => {
            const loaded = items.map((item) => ({ ...item, loadKg: loads[item.exerciseId] ?? 0 }));
            const draft = { name, dayLabel, caution, source: 'generated' as const, items: loaded };
            return sheetChanges(draft, undefined, services);
          }),
        ];
      }),
    );
