import { dayAt } from '../days';
import { EARLIEST_YEAR, NOTE_MAX_LENGTH, WEIGHT_KG } from '../limits';
import type { History } from '../weight/history';
import type { Moment } from '../weight/takenAt';
import { roundToTenth, toKg, type Unit } from '../weight/units';
import { unitIn, withoutUnit, type Row, type Table } from './columns';
import { orderOf, readMoment, type DateOrder } from './dates';

export const IMPORT_MAX_BYTES = 20 * 1024 * 1024;
/** Ten weigh-ins a day for 27 years. */
export const IMPORT_MAX_ROWS = 100_000;

export interface ImportedEntry {
  weightKg: number;
  taken: Moment;
  note: string | null;
}

export type SkipReason =
  'noWeight' | 'badWeight' | 'outOfRange' | 'badDate' | 'future' | 'longNote' | 'extraCells';

export interface ImportPreview {
  /** Each weigh-in of the file, once. */
  inFile: ImportedEntry[];
  /** Those of them that are new, oldest first. */
  entries: ImportedEntry[];
  alreadyHere: number;
  skipped: { row: number; reason: SkipReason; value: string }[];
}

export interface ImportAnswers {
  unit?: Unit;
  order?: DateOrder;
}

const unitOfRow = (row: Row, table: Table): Unit | undefined =>
  unitIn(row.weight) ?? unitIn(row.unit) ?? table.unit;

/** The order of day and month that the file itself proves, or `either` if it proves none or both. */
function provenOrder({ rows }: Table): DateOrder | 'either' {
  const orders = new Set(rows.map(({ date }) => orderOf(date)));
  const proven = (['dayFirst', 'monthFirst'] as const).filter((order) => orders.has(order));
  if (proven.length === 1 && proven[0]) return proven[0];
  return proven.length > 1 || orders.has('either') ? 'either' : 'dayFirst';
}

/** What the file leaves open, each with a value from it to show in the question. */
export function openQuestions(table: Table): { unit?: string; order?: string } {
  const doubtful =
    provenOrder(table) === 'either' ? table.rows.filter(({ date }) => orderOf(date)) : [];
  return {
    unit: table.rows.find((row) => /[1-9]/.test(row.weight) && !unitOfRow(row, table))?.weight,
    order: (doubtful.find(({ date }) => orderOf(date) === 'either') ?? doubtful[0])?.date,
  };
}

function readRow(
  row: Row,
  unit: Unit,
  order: DateOrder,
  now: number,
): ImportedEntry | [SkipReason, string] {
  if (row.overfull) return ['extraCells', row.weight];
  const figure = withoutUnit(row.weight).trim().replace(',', '.');
  if (/^(0*\.?0*|-+|n\/?a|null)$/i.test(figure)) return ['noWeight', row.date];
  if (!/^\+?\d+\.?\d*(e\+?\d+)?$/i.test(figure)) return ['badWeight', row.weight];
  const weightKg = toKg(Number(figure), unit);
  if (weightKg < WEIGHT_KG.min || weightKg > WEIGHT_KG.max) return ['outOfRange', row.weight];

  const written = `${row.date} ${row.time}`.trim();
  const taken = readMoment(written, order, /^-?\d+$/.test(row.offset) ? Number(row.offset) : null);
  if (!taken || taken.time < Date.UTC(EARLIEST_YEAR, 0)) return ['badDate', written];
  if (taken.time > now) return ['future', written];
  // The app's own export puts an apostrophe before a note that could pass for a formula.
  const note = row.note.replace(/^'(?=[=+\-@])/, '');
  return note.length > NOTE_MAX_LENGTH
    ? ['longNote', note]
    : { weightKg, taken, note: note || null };
}

/** The entries that the history lacks, oldest first. */
export function missingFrom(history: History, entries: readonly ImportedEntry[]): ImportedEntry[] {
  // A weigh-in is known by its day and weight: apps differ on its time, and travel shifts it.
  const keyOf = (day: number, kg: number): string => `${day} ${roundToTenth(kg)}`;
  const unmatched = new Map<string, number>();
  for (const { day, kg } of history) {
    const key = keyOf(day, kg);
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  }
  const missing = entries.filter(({ taken, weightKg }) => {
    const key = keyOf(dayAt(taken.time, taken.utcOffsetMin), weightKg);
    const known = unmatched.get(key) ?? 0;
    if (known > 0) unmatched.set(key, known - 1);
    return known === 0;
  });
  return missing.sort((a, b) => a.taken.time - b.taken.time);
}

/** Sorts the rows into new, known and unusable. `answers` must settle the `openQuestions`. */
export function previewImport(
  table: Table,
  answers: ImportAnswers,
  history: History,
  now: number,
): ImportPreview {
  const proven = provenOrder(table);
  const order = proven === 'either' ? (answers.order ?? 'dayFirst') : proven;
  const skipped: ImportPreview['skipped'] = [];
  const distinct = new Map<string, ImportedEntry>();
  for (const row of table.rows) {
    const entry = readRow(row, unitOfRow(row, table) ?? answers.unit ?? 'kg', order, now);
    if (Array.isArray(entry)) {
      skipped.push({ row: row.number, reason: entry[0], value: entry[1] });
      continue;
    }
    const key = `${entry.taken.time} ${entry.weightKg}`;
    if (!distinct.has(key)) distinct.set(key, entry);
  }
  const inFile = [...distinct.values()];
  const entries = missingFrom(history, inFile);
  const alreadyHere = table.rows.length - skipped.length - entries.length;
  return { inFile, entries, alreadyHere, skipped };
}
