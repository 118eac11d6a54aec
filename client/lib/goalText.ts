import { dayOfDate, yearOfDay, type Day } from '@shared/days';
import type { Milestone } from '@shared/goals/milestones';
import { HOLD_BAND_KG, type GoalStatus } from '@shared/goals/status';
import type { Goal } from '@shared/records/types';
import { healthyRange, mayBeUnder18, type Body } from '@shared/weight/bmi';
import { displayedChange, type Unit } from '@shared/weight/units';

import { formatAmount, formatDay, formatWeight, weightText } from './format';
import { t } from './i18n';

/** Days under three weeks, then weeks, and months beyond half a year. */
export function durationText(days: number): string {
  if (days < 21) return t('days.days', { count: days });
  if (days < 183) return t('days.weeks', { count: Math.round(days / 7) });
  return t('days.months', { count: Math.round(days / 30.44) });
}

/** "4.0 kg to lose". */
export function headlineOf(goal: Goal, status: GoalStatus, unit: Unit): string {
  const target = formatWeight(goal.targetKg, unit);
  if (status.result) return t('goal.reached', { target });
  if (status.kind === 'hold') return t('goal.hold', { target });
  return t(`goal.${status.kind}`, { amount: formatAmount(status.remaining, unit) });
}

export function timeLeftText({ daysLeft, kind, result }: GoalStatus): string {
  if (result) return t('goal.achievedOn', { day: formatDay(result.day) });
  if (daysLeft > 0) return t('goal.daysLeft', { count: daysLeft });
  if (kind === 'hold')
    return daysLeft ? t('goal.ended', { count: -daysLeft }) : t('goal.endsToday');
  return daysLeft ? t('goal.overdue', { count: -daysLeft }) : t('goal.dueToday');
}

export function neededRateText(kgPerWeek: number, unit: Unit): string {
  const amount = formatWeight(kgPerWeek, unit);
  // A rate that rounds to nothing is still more than nothing.
  return amount === formatAmount(0, unit)
    ? t('goal.neededUnder', { amount: formatAmount(0.1, unit) })
    : t('goal.needed', { amount });
}

export function standingText(schedule: NonNullable<GoalStatus['schedule']>, unit: Unit): string {
  return t(`standing.${schedule.standing}`, { amount: formatWeight(schedule.byKg, unit) });
}

export function resultText(
  { days, change }: NonNullable<GoalStatus['result']>,
  unit: Unit,
): string {
  return t(change < 0 ? 'goal.lost' : 'goal.gained', {
    amount: formatAmount(change, unit),
    time: durationText(Math.max(1, days)),
  });
}

/** One plain sentence on where the goal stands. */
export function statusSentence(goal: Goal, status: GoalStatus, unit: Unit): string {
  const { state, result, schedule, done, kind, daysSinceWeighIn } = status;
  if (result) return resultText(result, unit);
  const averageKg = status.averageKg ?? status.latestKg;
  switch (state) {
    case 'achieved':
    case 'due':
      if (kind === 'hold') return t('state.holdEnded');
      return done > 0
        ? t('state.dueWithProgress', { amount: formatAmount(done, unit) })
        : t('state.due');
    case 'noRecentWeighIn':
      return daysSinceWeighIn === null
        ? t('state.noWeighIn')
        : t('state.noRecentWeighIn', { time: durationText(daysSinceWeighIn) });
    case 'holding':
    case 'aboveHold':
    case 'belowHold':
      return t(`state.${state}`, {
        band: formatWeight(HOLD_BAND_KG, unit),
        amount: formatAmount(displayedChange(goal.targetKg, averageKg, unit), unit),
      });
    default:
      return t(`state.${state}`, {
        amount: formatWeight(schedule?.byKg ?? 0, unit),
        day: formatDay(dayOfDate(goal.targetDate)),
      });
  }
}

export function milestoneDayText({ basis, day }: Milestone): string {
  return t(`milestone.${basis}`, { day: day === null ? '' : formatDay(day) });
}

/** Empty without a height, or for someone whom the adult range may not fit. */
export function healthyRangeText(body: Body, today: Day, unit: Unit): string {
  if (body.heightCm === null || mayBeUnder18(body, yearOfDay(today))) return '';
  const { minKg, maxKg } = healthyRange(body.heightCm, unit);
  return t('editor.healthyRange', {
    low: weightText(minKg, unit),
    high: formatWeight(maxKg, unit),
  });
}
