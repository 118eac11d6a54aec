import { afterEach, expect, it, vi } from 'vitest';

import { dayAt, wallClockAt } from '../days';
import { readTable } from './columns';
import { openQuestions, previewImport } from './weightHistory';

const NOW = Date.parse('2026-06-15T10:00:00Z');
const preview = (text, answers = {}, history = []) =>
  previewImport(readTable(text), answers, history, NOW);
const summary = ({ entries }) =>
  entries.map(
    ({ taken, weightKg }) =>
      `${wallClockAt(taken.time, taken.utcOffsetMin).date} ${weightKg.toFixed(1)}`,
  );

afterEach(() => vi.unstubAllEnvs());

it.each([
  'Date,"Weight (kg)","Fat mass (kg)",Comments\n"2025-11-23 07:10:00",70.90,15,\n"2025-11-04 07:20:00",71.50,15,',
  '"date","weight_kg"\r\n"4 Nov 2025, 00:00",71.5\r\n"9 Nov 2025, 00:00",\r\n"23 Nov 2025, 00:00",70.9\r\n',
  '#Units: kg\n\n#date;weight;weight trend\n2025-11-04T12:00:00.000Z;71.5;71\n2025-11-23T12:00:00.000Z;70.9000015258789;71',
  '\uFEFFTabelle;\nDatum;Gewicht in kg\n04.11.2025;71,5\n05.11.2025;0\n;\n23.11.25;70,9',
  'DATE\tTIME\tWEIGHT\n11/4/2025\t7:20 AM\t71.5 kg\n11/23/2025\t11:30 PM\t156.3 lbs',
  'Date,Weight (kg)\r\n2025-11-04,7.15E+01\n2025-11-23,70.9\r\n',
  'Day|KG\nTuesday, November 4th, 2025|71.5\n45984|70.9',
])('reads %j', (text) => {
  for (const zone of ['America/Los_Angeles', 'Asia/Tokyo']) {
    vi.stubEnv('TZ', zone);
    expect(openQuestions(readTable(text))).toEqual({});
    expect(summary(preview(text))).toEqual(['2025-11-04 71.5', '2025-11-23 70.9']);
  }
});

it.each([
  'Date;kg\n45984.3125;70.9',
  'Datum;kg\n45984,312499999;70,9',
  'Date;Time;kg\n45984;07:30;70.9',
])('keeps the time of day of a spreadsheet’s date number in %j', (text) => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const [{ taken }] = preview(text).entries;
  expect(wallClockAt(taken.time, taken.utcOffsetMin)).toEqual({
    date: '2025-11-23',
    time: '07:30',
  });
});

it('asks for the unit and the order of the date, and follows the answers', () => {
  const text = 'Body\nDate,Weight\n03/04/2025,165.0';
  expect(openQuestions(readTable(text))).toEqual({ unit: '165.0', order: '03/04/2025' });
  expect(summary(preview(text, { unit: 'lb', order: 'monthFirst' }))).toEqual(['2025-03-04 74.8']);
  expect(summary(preview(text, { unit: 'kg', order: 'dayFirst' }))).toEqual(['2025-04-03 165.0']);
});

it('says why each row was skipped', () => {
  const rows = [
    '2025-02-31,70',
    '2030-01-01,70',
    '2025-01-01,heavy',
    '2025-01-02,700',
    '2025-01-03,',
    '2025-01-04,70,5',
  ];
  const { entries, skipped } = preview(`Date,Weight (kg)\n${rows.join('\n')}`);
  expect(entries).toEqual([]);
  expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '2 badDate',
    '3 future',
    '4 badWeight',
    '5 outOfRange',
    '6 noWeight',
    '7 extraCells',
  ]);
});

it('refuses a file with no such columns, or with a quote left open', () => {
  expect(readTable('Date,Steps\n2025-01-01,9000')).toBeNull();
  expect(readTable('Date,Weight (st)\n2025-01-01,12')).toBeNull();
  expect(readTable('Date,Weight,Note\n2025-01-01,70,"oops\n2025-01-02,71,')).toBe('unclosedQuote');
});

it('adds nothing the second time, even in another time zone', () => {
  const text = 'Date,Weight (kg)\n2025-01-01 07:00,70\n2025-01-01 07:00,70\n2025-01-01 21:00,70';
  const first = preview(text);
  expect([first.entries.length, first.alreadyHere]).toEqual([2, 1]);
  const history = first.entries.map(({ taken, weightKg }) => ({
    day: dayAt(taken.time, taken.utcOffsetMin),
    kg: weightKg,
  }));
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(preview(text, {}, history)).toMatchObject({ entries: [], alreadyHere: 3 });
});
