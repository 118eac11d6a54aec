import type { Settings } from '../settings';

export type Stored = 'records' | 'photos';

/** What a row costs beyond its content. Without it, tombstones could pile up for nothing. */
export const ROW_BYTES = 200;

function megabytesFor(settings: Settings, kind: Stored): number {
  return kind === 'records' ? settings.USER_RECORDS_MB : settings.USER_PHOTOS_MB;
}

export function storageLimit(settings: Settings, kind: Stored): number {
  return megabytesFor(settings, kind) * 1_000_000;
}

const WAY_OUT: Record<Stored, string> = {
  records: 'Delete some',
  photos: 'To back up this weigh-in, remove its photo or some older ones in Progress',
};

/** The app shows this to the user as it is. */
export function storageFull(settings: Settings, kind: Stored): string {
  const limit = megabytesFor(settings, kind).toLocaleString('en');
  return `Your backup is full: it holds ${limit} MB of ${kind}. ${WAY_OUT[kind]}, then try again.`;
}
