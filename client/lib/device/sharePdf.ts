import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';

import { discardFile } from './workingFile';
import { scratch } from './scratch';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH', 'CL', 'CO'];
// In points.
const LETTER = { width: 612, height: 792 };
const A4 = { width: 595, height: 842 };

/** Prints the page to a PDF on the region's paper, and opens the share sheet with it. */
export async function sharePdf(html: string, name: string): Promise<void> {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? LETTER : A4;
  // Android would otherwise apply the system's text size, and overflow the measured pages.
  const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
  // The printer's file has a random name, which is what a recipient would see.
  const named = scratch.create(name, 'application/pdf');
  named.append(await new File(uri).bytes());
  discardFile(uri);
  await named.share();
}
