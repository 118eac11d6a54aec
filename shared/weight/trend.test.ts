import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { dateOfDay, dayOfDate, localDayAt } from '../days';
import { dailyHistory, historyOf, TODAY } from '../testing/builders';
import { CHART_MAX_POINTS, chartRows } from './chart';
import { dailyPoints, freeTime, implausibleBeside, weighInOf, withWeighIns } from './history';
import { parseTakenAt } from './takenAt';
import { daysToReach, recentTrend, weekAverage } from './trend';
import { roundToTenth } from './units';

const ZONES = [
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
];
const LATER = Date.parse('2030-01-01T00:00:00Z');

/** A weigh-in typed into the form, in the current time zone. */
function typedAt(date, time, weightKg) {
  const { value } = parseTakenAt({ date, time }, LATER);
  const takenAt = new Date(value.time).toISOString();
  return weighInOf(takenAt, { takenAt, utcOffsetMin: value.utcOffsetMin, weightKg });
}

afterEach(() => vi.unstubAllEnvs());

// prettier-ignore
const FORECASTS = [
  [[[-7, 82, '20:00'], [0, 81, '07:00']], 78, -1, 21, false],
  [[[-21, 68], [-14, 67.5], [-7, 67], [-1, 66.6], [0, 66.7]], 65, -0.5, 26, false],
  [[[-14, 70], [0, 71]], 74, 0.5, 42, false],
  [[[-7, 80], [0, 80.5]], 78, 0.5, null, false],
  [[[-1, 80], [0, 79]], 70, -7, 9, true],
  [[[-7, 80.1], [-3, 80.1], [0, 80.1]], 78, 0, null, false],
  [[[-7, 100.1], [0, 100]], 80, -0.1, null, false],
];

describe.each(ZONES)('in %s', (zone) => {
  it.each(FORECASTS)('forecasts %j to %d', (rows, target, rate, days, early) => {
    vi.stubEnv('TZ', zone);
    const history = rows.map(([day, kg, time = '08:00']) =>
      typedAt(dateOfDay(TODAY + day), time, kg),
    );
    const trend = recentTrend(history, TODAY);
    expect([roundToTenth(trend.kgPerWeek), trend.early]).toEqual([rate, early]);
    expect(daysToReach(history.at(-1).kg, target, trend)).toBe(days);
  });

  it('keeps two entries of a day, and charts the later', () => {
    vi.stubEnv('TZ', zone);
    const history = withWeighIns(
      [typedAt('2026-06-15', '15:00', 81)],
      new Map([['new', typedAt('2026-06-15', '08:00', 80)]]),
    );
    expect(history.map(({ kg }) => kg)).toEqual([80, 81]);
    expect(dailyPoints(history)).toMatchObject([{ day: TODAY, kg: 81 }]);
    expect(recentTrend(history, TODAY)).toBeNull();
  });

  it('averages seven midnight entries across a clock change', () => {
    vi.stubEnv('TZ', zone);
    const history = [25, 26, 27, 28, 29, 30, 31].map((n) =>
      typedAt(`2026-10-${n}`, '00:00', 50 + n),
    );
    expect(dailyPoints(history)).toHaveLength(7);
    expect(weekAverage(history, localDayAt(history.at(-1).time))).toBe(78);
  });

  it('refuses a time in the future', () => {
    vi.stubEnv('TZ', zone);
    const now = new Date(2026, 5, 15, 12, 0, 30).getTime();
    expect(parseTakenAt({ date: '2026-06-15', time: '12:00' }, now).ok).toBe(true);
    expect(parseTakenAt({ date: '2026-06-15', time: '12:01' }, now).problem).toBe('future');
    expect(parseTakenAt({ date: '', time: '12:01' }, now).problem).toBe('incomplete');
  });
});

it('leaves an entry on its own day after travel, when edited too', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const taken = parseTakenAt({ date: '2026-04-25', time: '20:00' }, LATER).value;
  expect(taken).toEqual({ time: Date.parse('2026-04-26T03:00:00Z'), utcOffsetMin: -420 });
  expect(typedAt('2026-04-25', '20:00', 80).day).toBe(dayOfDate('2026-04-25'));
  vi.stubEnv('TZ', 'Europe/Copenhagen');
  expect(parseTakenAt({ date: '2026-04-25', time: '21:00' }, LATER, taken).value).toEqual({
    time: Date.parse('2026-04-26T04:00:00Z'),
    utcOffsetMin: -420,
  });
});

it('counts calendar days in its windows, not points', () => {
  expect(recentTrend(historyOf([-40, 82], [0, 80]), TODAY)).toBeNull();
  expect(recentTrend(historyOf([-28, 82], [0, 80]), TODAY)).toBeNull();
  expect(recentTrend(historyOf([-27, 82], [0, 80]), TODAY)).not.toBeNull();
  expect(weekAverage(historyOf([-7, 90], [-6, 82], [0, 80]), TODAY)).toBe(81);
});

it('queries a jump of more than 3 kg plus 0.2 kg a day from the nearest entry', () => {
  const history = historyOf([-30, 90], [-5, 80.1]);
  const beside = (row) => implausibleBeside(history, historyOf(row)[0])?.kg;
  expect([beside([0, 84.1]), beside([0, 84.2]), beside([0, 76])]).toEqual([undefined, 80.1, 80.1]);
  expect([beside([-29, 89]), beside([-29, 80])]).toEqual([undefined, 90]);
  expect(implausibleBeside([], history[0])).toBeNull();
});

it('puts a second entry at the same instant after the first', () => {
  const history = historyOf([0, 80]);
  expect(freeTime(history, history[0].time)).toBe(history[0].time + 1);
});

it('charts any range with true values, the latest entry and a bounded number of rows', () => {
  const history = dailyHistory(-800, (day) => 80 + Math.sin(day)).filter(
    ({ day }) => day % 5 !== 1,
  );
  const property = fc.property(fc.integer({ min: 0, max: 2000 }), (days) => {
    const rows = chartRows(history, { firstDay: TODAY - days, lastDay: TODAY });
    expect(rows.length).toBeLessThanOrEqual(CHART_MAX_POINTS + 2);
    expect([rows[0].day, rows.at(-1).day]).toEqual([TODAY - days, TODAY]);
    expect(rows.findLast((row) => row.entry).entry).toBe(history.at(-1).kg);
    for (const row of rows.filter(({ entry }) => entry)) {
      const known = history.filter(({ day }) => day <= row.day);
      expect(row.entry).toBe(known.at(-1).kg);
      expect(row.average).toBeCloseTo(weekAverage(known, row.day), 9);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
