/** An edit is stamped later than the version it replaces, whatever the clock says. */
export function stampAfter(previous: string | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}
