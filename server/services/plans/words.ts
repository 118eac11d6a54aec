export const WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*|\d+|\p{Extended_Pictographic}|[,&/+]/gu;

/** Lower case, unaccented and singular. The stem need not be a word, only the same on both sides. */
export function stem(word: string): string {
  const plain = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '');
  // "Veggie" is a diet and "veggies" are food, so those two stay apart.
  if (plain.length <= 3 || plain === 'veggie') return plain;
  return plain
    .replace(/ies?$/, 'y')
    .replace(/(o|ch|sh)es$/, '$1')
    .replace(/([^s])s$/, '$1');
}

/** The key under which a word list holds a phrase. */
export function stemPhrase(phrase: string): string {
  return (phrase.match(WORD_PATTERN) ?? []).map(stem).join(' ');
}
