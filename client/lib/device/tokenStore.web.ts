import type { TokenStore } from '../services';

const KEY = 'session-token';

/** A browser has no keychain. This is as private as the records beside it. */
export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
