/**
 * Turns a random UUID into one of version 7, which begins with the time. Records made together then
 * share a page of the table's index, where random ids would have a page each to rewrite.
 */
export function timeOrderedId(time: number, randomUuid: string): string {
  const hex = Math.floor(time).toString(16).padStart(12, '0');
  return `${hex.slice(0, 8)}-${hex.slice(8)}-7${randomUuid.slice(15)}`;
}
