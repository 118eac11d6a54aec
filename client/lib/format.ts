import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { Platform } from 'react-native';

import { dateOfDay, localDayAt, yearOfDay, type Day } from '@shared/days';
import type { NumberProblem, NumberRule } from '@shared/typedNumber';
import { displayed, weightRule, type Unit } from '@shared/weight/units';

import { t } from './i18n';

/** A figure that is already in the user's unit. */
export function formatAmount(amount: number, unit: Unit): string {
  return `${Math.abs(amount).toFixed(1)} ${unit}`;
}

export function formatWeight(kg: number, unit: Unit): string {
  return formatAmount(displayed(kg, unit), unit);
}

export function formatChange(amount: number, unit: Unit): string {
  return (amount < 0 ? '−' : amount > 0 ? '+' : '') + formatAmount(amount, unit);
}

export function formatRate(kgPerWeek: number, unit: Unit): string {
  return t('trend.perWeek', { change: formatChange(displayed(kgPerWeek, unit), unit) });
}

/** The weight as the text of a field. */
export function weightText(kg: number | undefined, unit: Unit): string {
  return kg === undefined ? '' : displayed(kg, unit).toFixed(1);
}

/** Noon keeps the date the same under any clock change. */
export function localNoon(day: Day): Date {
  return new Date(`${dateOfDay(day)}T12:00:00`);
}

/** "15 Jun", with the year unless it is this one. */
export function formatDay(day: Day): string {
  const thisYear = yearOfDay(day) === yearOfDay(localDayAt(Date.now()));
  return format(localNoon(day), thisYear ? 'd MMM' : 'd MMM yyyy');
}

export function formatNearDay(day: Day, today: Day): string {
  if (day === today) return t('days.today');
  return day === today - 1 ? t('days.yesterday') : formatDay(day);
}

// In a browser the library never knows, and asking would load the time zone data at launch.
export const uses24HourClock = Platform.OS === 'web' || getCalendars()[0].uses24hourClock !== false;

/** `HH:mm` in the style of the device's clock. */
export function formatTime(time: string): string {
  return uses24HourClock ? time : format(new Date(`2000-01-01T${time}:00`), 'h:mm a');
}

export function numberMessage(problem: NumberProblem, rule: NumberRule, unit = ''): string {
  if (problem === 'tooManyDecimals' && rule.decimals === 0) return t('number.notWhole');
  if (problem === 'tooManyDecimals' && rule.decimals === 2) return t('number.twoDecimals');
  return t(`number.${problem}`, { min: rule.min, max: `${rule.max} ${unit}`.trim() });
}

export function weightMessage(problem: NumberProblem, unit: Unit): string {
  return numberMessage(problem, weightRule(unit), unit);
}
