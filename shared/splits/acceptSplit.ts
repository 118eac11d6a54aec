import * as z from 'zod';
import { exerciseById } from '../exercises';
import { AI_DISCLAIMER } from '../plans/disclaimer';
import type { SplitRequest } from './request';
import {
  splitItemSchema,
  splitSchema,
  splitSheetSchema,
  type Split,
  type SplitItem,
  type SplitSheet,
} from './split';

const looseReplySchema = z.looseObject({ sheets: z.array(z.unknown()) });
const looseSheetSchema = splitSheetSchema.extend({ items: z.array(z.unknown()) });

const MISSING_NOTES = {
  madeWith: 'planner',
  understood: [],
  notUnderstood: [],
  cautions: [],
  disclaimer: AI_DISCLAIMER,
};

function usableItems(items: readonly unknown[], { location }: SplitRequest): SplitItem[] {
  return items
    .flatMap((item) => splitItemSchema.safeParse(item).data ?? [])
    .filter(({ exerciseId }) => exerciseById(exerciseId)?.locations.includes(location))
    .sort((a, b) => a.order - b.order)
    .map((item, order) => ({ ...item, order }));
}

function usableSheets(sheets: readonly unknown[], request: SplitRequest): SplitSheet[] {
  return sheets
    .flatMap((sheet) => looseSheetSchema.safeParse(sheet).data ?? [])
    .map((sheet) => ({ ...sheet, items: usableItems(sheet.items, request) }))
    .filter(({ items }) => items.length > 0);
}

/**
 * What the app may show of a reply, or null when nothing valid remains. A bad item or sheet is
 * dropped, but malformed notes refuse the whole reply, since a caution could be among them.
 */
export function acceptSplit(reply: unknown, request: SplitRequest): Split | null {
  const loose = looseReplySchema.safeParse(reply).data;
  if (!loose) return null;
  const sheets = usableSheets(loose.sheets, request);
  return splitSchema.safeParse({ ...MISSING_NOTES, ...loose, sheets }).data ?? null;
}
