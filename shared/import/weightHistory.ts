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
  /** Oldest first. */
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

/** Sorts the rows into new, known and unusable. `answers` must settle the `openQuestions`. */
export function previewImport(
  table: Table,
  answers: ImportAnswers,
  history: History,
  now: number,
): ImportPreview {
  const proven = provenOrder(table);
  const order = proven === 'either' ? (answers.order ?? 'dayFirst') : proven;
  // A weigh-in is known by its day and weight: apps differ on its time, and travel shifts it.
  const keyOf = (day: number, kg: number): string => `${day} ${roundToTenth(kg)}`;
  const unmatched = new Map<string, number>();
  for (const { day, kg } of history)
    unmatched.set(keyOf(day, kg), (unmatched.get(keyOf(day, kg)) ?? 0) + 1);

  const preview: ImportPreview = { entries: [], alreadyHere: 0, skipped: [] };
  const seen = new Set<string>();
  for (const row of table.rows) {
    const entry = readRow(row, unitOfRow(row, table) ?? answers.unit ?? 'kg', order, now);
    if (Array.isArray(entry)) {
      preview.skipped.push({ row: row.number, reason: entry[0], value: entry[1] });
      continue;
    }
    const { time, utcOffsetMin } = entry.taken;
    const isRepeat = seen.has(`${time} ${entry.weightKg}`);
    seen.add(`${time} ${entry.weightKg}`);
    const key = keyOf(dayAt(time, utcOffsetMin), entry.weightKg);
    const known = unmatched.get(key) ?? 0;
    if (!isRepeat && known > 0) unmatched.set(key, known - 1);
    if (isRepeat || known > 0) preview.alreadyHere += 1;
    else preview.entries.push(entry);
  }
  preview.entries.sort((a, b) => a.taken.time - b.taken.time);
  return preview;
}
