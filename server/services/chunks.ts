/** Few enough that a statement stays within every database's limit on parameters. */
const CHUNK_SIZE = 1000;

export function* chunksOf<Item>(items: readonly Item[], size = CHUNK_SIZE): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
