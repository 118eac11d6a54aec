import type { Day } from '../days';
import { dailyPoints, sinceDay, type DailyPoint, type History } from './history';

export const AVERAGE_DAYS = 7;
const RATE_DAYS = 28;
const EARLY_UNDER_DAYS = 7;
const FORECAST_MAX_DAYS = 730;

export function meanKg(points: readonly DailyPoint[]): number {
  return points.reduce((sum, point) => sum + point.kg, 0) / points.length;
}

/** The mean of the daily points in the last 7 calendar days, or null if there are none. */
export function weekAverage(history: History, today: Day): number | null {
  const points = dailyPoints(sinceDay(history, today - AVERAGE_DAYS + 1));
  return points.length > 0 ? meanKg(points) : null;
}

export interface Trend {
  kgPerWeek: number;
  /** Days from the first to the last of the entries behind the rate. */
  spanDays: number;
  early: boolean;
}

/** The least-squares line through the entries, or null unless they cover two days. */
export function trendOf(entries: readonly DailyPoint[]): Trend | null {
  const meanDay = entries.reduce((sum, entry) => sum + entry.day, 0) / entries.length;
  const mean = meanKg(entries);
  let covariance = 0;
  let variance = 0;
  let first = Infinity;
  let last = -Infinity;
  for (const { day, kg } of entries) {
    covariance += (day - meanDay) * (kg - mean);
    variance += (day - meanDay) ** 2;
    first = Math.min(first, day);
    last = Math.max(last, day);
  }
  if (last <= first) return null;
  const spanDays = last - first;
  return { kgPerWeek: (covariance / variance) * 7, spanDays, early: spanDays < EARLY_UNDER_DAYS };
}

/** The weekly rate over today and the 27 days before. */
export function recentTrend(history: History, today: Day): Trend | null {
  return trendOf(sinceDay(history, today - RATE_DAYS + 1));
}

/** Whole days until `targetKg` at this pace, or null when that is never or over two years away. */
export function daysToReach(latestKg: number, targetKg: number, trend: Trend): number | null {
  if (latestKg === targetKg) return 0;
  const days = ((targetKg - latestKg) / trend.kgPerWeek) * 7;
  return days > 0 && Math.round(days) <= FORECAST_MAX_DAYS ? Math.round(days) : null;
}
