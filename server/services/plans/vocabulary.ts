/** All of `first`, and what the vocabulary knows of the untrusted `second`. */
export function union<Term extends string>(
  vocabulary: readonly Term[],
  first: readonly Term[],
  second: readonly string[] = [],
): Term[] {
  const known = second.filter((term): term is Term => vocabulary.some((word) => word === term));
  return [...new Set([...first, ...known])];
}
