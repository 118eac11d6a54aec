/** Whether `edits` insertions, deletions, replacements or swaps turn one word into the other. */
function isWithin(edits: number, a: string, b: string): boolean {
  if (a === b) return true;
  if (edits === 0 || Math.abs(a.length - b.length) > edits) return false;
  if (a[0] === b[0]) return isWithin(edits, a.slice(1), b.slice(1));
  const swapped = a[0] === b[1] && a[1] === b[0];
  return (
    isWithin(edits - 1, a.slice(1), b) ||
    isWithin(edits - 1, a, b.slice(1)) ||
    isWithin(edits - 1, a.slice(1), b.slice(1)) ||
    (swapped && isWithin(edits - 1, a.slice(2), b.slice(2)))
  );
}

/** The word that a stem is a slip for, or the stem itself. Short words are too alike to guess. */
export function correctSpelling(word: string, guessable: readonly string[]): string {
  const allowedEdits = word.length >= 8 ? 2 : word.length >= 5 ? 1 : 0;
  for (let edits = 1; edits <= allowedEdits; edits += 1) {
    const match = guessable.find((known) => known[0] === word[0] && isWithin(edits, word, known));
    if (match) return match;
  }
  return word;
}
