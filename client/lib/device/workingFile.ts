import { File, Paths } from 'expo-file-system';

/** Deletes a working copy that a picker or an export left in the app's cache. */
export function discardFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** The file's own `text()` throws on iOS at the first byte that is not UTF-8. */
export async function readText(uri: string): Promise<string> {
  return new TextDecoder().decode(await new File(uri).bytes());
}
