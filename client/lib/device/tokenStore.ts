import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../services';

const KEY = 'session-token';
// Never carried to another phone by a backup of this one.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => getItemAsync(KEY, options),
  write: (token) => setItemAsync(KEY, token, options),
  remove: () => deleteItemAsync(KEY, options),
};
