import { writeDeviceState, type EraseReason } from '@/lib/database/deviceState';
import { emptyDatabase, markErased } from '@/lib/database/erase';
import type { Services } from '@/lib/services';

import { NO_RECORDS, recordsChanged, recordsFailed } from '../recordsSlice';
import type { Thunk } from '../store';
import { eraseBegan } from './accountSlice';

type Stateless = 'http' | 'newId' | 'now';

// Keyed by service, so that a new one won't compile until it is erased here or named as stateless.
const ERASERS: Record<
  Exclude<keyof Services, 'database' | Stateless>,
  (services: Services) => Promise<void>
> = {
  tokens: ({ tokens }) => tokens.remove(),
  alerts: ({ alerts }) => alerts.clear(),
  scratch: ({ scratch }) => scratch.clear(),
  async photos({ photos }) {
    for (const name of await photos.list()) await photos.remove(name);
  },
  async keyValues({ keyValues }) {
    const keys = await keyValues.getAllKeys();
    if (keys.length > 0) await keyValues.multiRemove(keys);
  },
};

/**
 * Erases everything that the app holds on this device. The intent is stored first and removed
 * last, so that if a step fails or the app is killed, the next launch starts over and finishes.
 */
export const eraseDevice =
  (reason: EraseReason): Thunk =>
  (dispatch, _getState, services) =>
    services.database.use(async (sql) => {
      await writeDeviceState(sql, 'erasing', reason);
      dispatch(eraseBegan(reason));
      try {
        await emptyDatabase(sql);
        for (const erase of Object.values(ERASERS)) await erase(services);
        await markErased(sql);
        dispatch(recordsChanged(NO_RECORDS));
      } catch {
        dispatch(recordsFailed('unerased'));
      }
    });
