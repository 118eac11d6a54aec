import { getDocumentAsync } from 'expo-document-picker';

import { IMPORT_MAX_BYTES } from '@shared/import/weightHistory';

import { discardFile, readText } from './workingFile';

/** The text of a file that the user picks. CSV goes by many types, so any file may be chosen. */
export async function pickCsv(): Promise<{ text: string } | 'cancelled' | 'tooLarge'> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!file) return 'cancelled';
  try {
    return (file.size ?? 0) > IMPORT_MAX_BYTES ? 'tooLarge' : { text: await readText(file.uri) };
  } finally {
    discardFile(file.uri);
  }
}
