export interface Version {
  updatedAt: string;
  /** The canonical data as JSON, or null in a tombstone. */
  json: string | null;
}

/** The latest wins. In a tie a deletion wins, and then the greater text, so that all sides agree. */
export function supersedes(incoming: Version, held: Version): boolean {
  if (incoming.updatedAt !== held.updatedAt) return incoming.updatedAt > held.updatedAt;
  if (held.json === null) return false;
  return incoming.json === null || incoming.json > held.json;
}
