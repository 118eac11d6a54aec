import { MAX_NOTES } from '@shared/plans/notes';

export const list = (words: readonly string[]): string =>
  new Intl.ListFormat('en-GB').format(words);
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Keeps a list within the reply's limit without dropping the fact that there was more. */
export function bounded(notes: readonly string[]): string[] {
  if (notes.length <= MAX_NOTES) return [...notes];
  return [...notes.slice(0, MAX_NOTES - 1), `and ${notes.length - MAX_NOTES + 1} more`];
}
