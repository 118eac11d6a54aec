import Papa from 'papaparse';

import type { Unit } from '../weight/units';

const DELIMITERS = [',', ';', '\t', '|'];
/** Title rows and comments may come first. */
const HEADER_WITHIN_ROWS = 50;

const NAMES = {
  date: /^(date|date ?time|date and time|time ?stamp|day|measured at|datum|fecha|data)$/,
  time: /^(time|time of day|zeit|uhrzeit|heure|hora)$/,
  weight: /^((body ?)?weight|body ?mass|(körper)?gewicht|poids|peso|)$/,
  unit: /^(units?|weight unit|einheit)$/,
  note: /^(notes?|comments?|log|notiz|kommentar|bemerkung)$/,
  offset: /^utc offset min$/,
};

const UNIT_WORDS = /(?:^|[^a-z])(kgs?|kilo(?:gram)?s?|lbs?|pounds?)(?![a-z])/i;

/** The unit that a heading or a cell names, if any. */
export function unitIn(text: string): Unit | undefined {
  const word = UNIT_WORDS.exec(text)?.[1]?.toLowerCase();
  return word === undefined ? undefined : word.startsWith('k') ? 'kg' : 'lb';
}

export function withoutUnit(text: string): string {
  return text.replace(/(kgs?|kilo(gram)?s?|lbs?|pounds?)(?![a-z])/i, '');
}

function wordsOf(heading: string): string {
  return withoutUnit(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .toLowerCase()
    .replace(/[^a-zö]+/g, ' ')
    .replace(/\bin\b/, '')
    .trim();
}

export type Row = Record<keyof typeof NAMES, string> & {
  /** The row's number, as a spreadsheet shows it. */
  number: number;
  /** More cells than headings, as when a decimal comma was not quoted. */
  overfull: boolean;
};

export interface Table {
  rows: Row[];
  /** From the weight's heading, or from a "Units:" line above it. */
  unit: Unit | undefined;
}

function columnsIn(headings: readonly string[]): Record<keyof typeof NAMES, number> | null {
  const words = headings.map(wordsOf);
  const find = (name: keyof typeof NAMES): number =>
    words.findIndex((text) => NAMES[name].test(text));
  // A heading that is nothing but a unit is a weight too. Of two, kg is the one stored unrounded.
  const weights = headings.flatMap((heading, index) =>
    NAMES.weight.test(words[index] ?? '') && (words[index] || unitIn(heading)) ? [index] : [],
  );
  const weight = weights.find((index) => unitIn(headings[index] ?? '') === 'kg') ?? weights[0];
  const [date, time] = find('date') >= 0 ? [find('date'), find('time')] : [find('time'), -1];
  if (weight === undefined || date < 0) return null;
  return { date, time, weight, unit: find('unit'), note: find('note'), offset: find('offset') };
}

/** Finds the heading row and its separator, and reads the rows under it. Null if there is none. */
export function readTable(
  content: string,
  maxRows = Infinity,
): Table | 'unclosedQuote' | 'tooManyRows' | null {
  // The parser expects one kind of line end, and a file that was appended to may have two.
  const text = content.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const top = Papa.parse<string[]>(text, { delimiter, preview: HEADER_WITHIN_ROWS }).data;
    const headerIndex = top.findIndex((cells) => columnsIn(cells));
    const headings = top[headerIndex] ?? [];
    const columns = columnsIn(headings);
    if (!columns) continue;

    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      preview: headerIndex + maxRows + 3,
    });
    if (data.length > headerIndex + maxRows + 2) return 'tooManyRows';
    // Everything after an open quote reads as one cell, and would be lost without a word.
    if (errors.some(({ code }) => code === 'MissingQuotes')) return 'unclosedQuote';
    const unitLine = top
      .slice(0, headerIndex)
      .map(String)
      .find((line) => /^\W*units?\b/i.test(line));
    const rows = data.flatMap((cells, index): Row[] => {
      if (index <= headerIndex || cells.every((cell) => cell.trim() === '')) return [];
      const cell = (name: keyof typeof NAMES): string => cells[columns[name]]?.trim() ?? '';
      const overfull = cells.slice(headings.length).some((extra) => extra.trim() !== '');
      const [date, time, weight] = [cell('date'), cell('time'), cell('weight')];
      return [
        {
          number: index + 1,
          overfull,
          date,
          time,
          weight,
          unit: cell('unit'),
          note: cell('note'),
          offset: cell('offset'),
        },
      ];
    });
    return { rows, unit: unitIn(headings[columns.weight] ?? '') ?? unitIn(unitLine ?? '') };
  }
  return null;
}
