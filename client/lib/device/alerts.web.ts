import type { Alerts } from '../services';

/** A browser can't schedule a notification. Its timers run in a background tab, so the chime does. */
export const alerts: Alerts = {
  scheduleRestEnd: async () => undefined,
  clear: async () => undefined,
};
