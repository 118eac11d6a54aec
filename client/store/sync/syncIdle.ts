import type { Thunk } from '../store';

const CHECK_EVERY_MS = 25;

/** Resolves once no sync is running, and so no push is on its way to the server. */
export const syncIdle = (): Thunk => async (_dispatch, getState) => {
  while (getState().sync.running) await new Promise((resume) => setTimeout(resume, CHECK_EVERY_MS));
};
