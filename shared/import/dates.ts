import { dayOfDate, localOffsetAt, MS_PER_DAY, MS_PER_MINUTE } from '../days';
import type { Moment } from '../weight/takenAt';

export type DateOrder = 'dayFirst' | 'monthFirst';

// By their first letters, in English and German.
const MONTHS = [
  'ja',
  'feb',
  'm(ar|är|rz)',
  'apr',
  'ma[yi]',
  'jun',
  'jul',
  'aug',
  'sep',
  'o[ck]t',
  'nov',
  'de[cz]',
].map((start) => new RegExp(`(^|[^a-z])${start}`, 'i'));
const CLOCK =
  /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(z|utc|[+-]\d\d(?::?\d\d)?)?$/i;
const NUMERIC = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4}|\d\d)(?!\d)/;
const DATE_NUMBER = /^\d{5}([.,]\d+)?(?!\S)/;
/** Day 0 of a spreadsheet's date numbers. */
const SPREADSHEET_EPOCH = dayOfDate('1899-12-30');

/** The order that a date such as 14/03/2026 proves, or `either` if it reads two ways. */
export function orderOf(text: string): DateOrder | 'either' | null {
  const [, first, second] = (NUMERIC.exec(text) ?? []).map(Number);
  if (first === undefined || second === undefined || first === second) return null;
  return first > 12 ? 'dayFirst' : second > 12 ? 'monthFirst' : 'either';
}

function partsOf(text: string, order: DateOrder): (number | undefined)[] {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second, third] = numbers;
  const named = MONTHS.findIndex((month) => month.test(text)) + 1;
  if (named > 0 && numbers.length === 2)
    return first > 31 ? [first, named, second] : [second, named, first];
  if (/^\d{8}$/.test(text))
    return [Math.floor(first / 1e4), Math.floor(first / 100) % 100, first % 100];
  if (numbers.length !== 3) return [];
  if (first > 31) return numbers;
  if (!NUMERIC.test(text)) return [];
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

/** A spreadsheet's date number in ISO form. Any fraction is the time of day. */
function spelledOut(dateNumber: string): string {
  const days = SPREADSHEET_EPOCH + Number(dateNumber.replace(',', '.'));
  const iso = new Date(Math.round((days * MS_PER_DAY) / 1000) * 1000).toISOString();
  return iso.slice(0, Number.isInteger(days) ? 10 : 19);
}

function offsetOf(zone: string): number {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d):?(\d\d)?/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/**
 * Reads a date with an optional time. Without a time it is the start of the day, and without a
 * zone it is in `knownOffset` or else this device's. Null if it is no date.
 */
export function readMoment(
  written: string,
  order: DateOrder,
  knownOffset: number | null,
): Moment | null {
  const here = (time: number): Moment => ({ time, utcOffsetMin: Math.round(localOffsetAt(time)) });
  if (/^\d{10}(\d{3})?$/.test(written)) return here(Number(written.padEnd(13, '0')));

  const text = written.replace(DATE_NUMBER, spelledOut);
  const clock = CLOCK.exec(text);
  const [, hourText = '0', minutes = '0', seconds = '0', half, zone] = clock ?? [];
  const hours = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);
  const [shortYear, month, day] = partsOf(
    text.slice(0, clock?.index).replace(/[T,\s]+$/, ''),
    order,
  );
  if (shortYear === undefined || !month || !day || hours > 23 || Number(minutes) > 59) return null;
  const year = shortYear < 100 ? shortYear + (shortYear < 70 ? 2000 : 1900) : shortYear;
  const fields = [year, month - 1, day, hours, Number(minutes), Number(seconds)] as const;
  const asUtc = Date.UTC(...fields);
  // 31 February would roll over into March.
  if (new Date(asUtc).getUTCMonth() !== month - 1) return null;

  // UTC says when, but not where.
  if (zone && /^[zu]/i.test(zone)) return here(asUtc);
  const utcOffsetMin = zone ? offsetOf(zone) : knownOffset;
  if (utcOffsetMin === null) return here(new Date(...fields).getTime());
  return Math.abs(utcOffsetMin) <= 14 * 60
    ? { time: asUtc - utcOffsetMin * MS_PER_MINUTE, utcOffsetMin }
    : null;
}
