import type { Day } from '../days';
import type { Goal } from '../records/types';
import { weightAlong, type Segment } from '../weight/chart';
import { dailyPoints, indexAtTime, sinceDay, type History } from '../weight/history';
import {
  AVERAGE_DAYS,
  daysToReach,
  recentTrend,
  trendOf,
  weekAverage,
  type Trend,
} from '../weight/trend';
import { displayed, displayedChange, roundToTenth, type Unit } from '../weight/units';
import { directionOf, kindOf, plannedLine, sinceStart, type GoalKind } from './course';
import { milestonesOf, type Milestone } from './milestones';

/** The average trails the latest weight by about three days, which at 1 kg a week is 0.4 kg. */
const ON_TRACK_KG = 0.5;
export const HOLD_BAND_KG = 1;
const PLATEAU_DAYS = 21;
const PLATEAU_KG = 0.3;

/** The one thing most worth saying about a goal, in order of precedence. */
export type GoalState =
  | 'achieved'
  | 'due'
  | 'noRecentWeighIn'
  | 'holding'
  | 'aboveHold'
  | 'belowHold'
  | 'unconfirmed'
  | 'plateau'
  | 'justStarted'
  | Standing;

export type Standing = 'ahead' | 'onTrack' | 'behind';

export interface GoalStatus {
  kind: GoalKind;
  state: GoalState;
  latestKg: number;
  /** Null before the first weigh-in. */
  daysSinceWeighIn: number | null;
  /** In the user's unit, and never negative. For a hold goal, the distance from the target. */
  remaining: number;
  /** In the user's unit, towards the target; negative when further away than at the start. */
  done: number;
  /** From 0 to 1. */
  progress: number;
  /** Zero on the target date and negative after it. */
  daysLeft: number;
  /** Signed like the trend. Null once the date has come, or when there is nothing left to do. */
  neededKgPerWeek: number | null;
  trend: Trend | null;
  /** From the latest weight today to the target, at this pace. Null when not on track. */
  projection: Segment | null;
  averageKg: number | null;
  /** The 7-day average against the planned line. Null without a recent weigh-in to judge by. */
  schedule: { standing: Standing; byKg: number; plannedKg: number } | null;
  milestones: Milestone[];
  /** The day of achievement, how long it took and the signed change in the user's unit. */
  result: { day: Day; days: number; change: number } | null;
}

export function neededKgPerWeek(fromKg: number, targetKg: number, days: number): number | null {
  return days > 0 ? ((targetKg - fromKg) / days) * 7 : null;
}

/** Three weeks of a goal, with enough weigh-ins across them, and a line that has barely moved. */
function isOnPlateau(goal: Goal, history: History, today: Day): boolean {
  const { from, to } = plannedLine(goal);
  const points = dailyPoints(sinceDay(history, today - PLATEAU_DAYS));
  const trend = trendOf(points);
  if (today - from.day < PLATEAU_DAYS || points.length < 3) return false;
  if (!trend || trend.spanDays < PLATEAU_DAYS - 7) return false;
  // A very slow plan expects little change, and keeping to it is no plateau.
  const plannedKg = (Math.abs(to.kg - from.kg) / (to.day - from.day)) * PLATEAU_DAYS;
  return Math.abs(trend.kgPerWeek / 7) * PLATEAU_DAYS < Math.min(PLATEAU_KG, plannedKg / 2);
}

function scheduleOf(goal: Goal, averageKg: number, today: Day): GoalStatus['schedule'] {
  const plannedKg = weightAlong(plannedLine(goal), today);
  const leadKg = (averageKg - plannedKg) * directionOf(goal);
  const byKg = Math.abs(leadKg);
  const standing = roundToTenth(byKg) <= ON_TRACK_KG ? 'onTrack' : leadKg > 0 ? 'ahead' : 'behind';
  return { standing, byKg, plannedKg };
}

function resultOf(goal: Goal, history: History, unit: Unit): GoalStatus['result'] {
  if (goal.achievedAt === null) return null;
  const entry = history[indexAtTime(history, Date.parse(goal.achievedAt))];
  if (!entry) return null;
  return {
    day: entry.day,
    days: Math.max(0, entry.day - plannedLine(goal).from.day),
    change: displayedChange(goal.startKg, entry.kg, unit),
  };
}

function stateOf(
  goal: Goal,
  figures: Omit<GoalStatus, 'state'>,
  history: History,
  today: Day,
  unit: Unit,
): GoalState {
  if (figures.result) return 'achieved';
  if (figures.daysLeft <= 0) return 'due';
  if ((figures.daysSinceWeighIn ?? Infinity) >= AVERAGE_DAYS) return 'noRecentWeighIn';
  if (figures.kind === 'hold') {
    const off = displayedChange(goal.targetKg, figures.averageKg ?? figures.latestKg, unit);
    return Math.abs(off) <= displayed(HOLD_BAND_KG, unit)
      ? 'holding'
      : off > 0
        ? 'aboveHold'
        : 'belowHold';
  }
  if (figures.remaining === 0) return 'unconfirmed';
  if (isOnPlateau(goal, history, today)) return 'plateau';
  return figures.schedule?.standing ?? 'justStarted';
}

/** Everything the app says about a goal today. */
export function goalStatus(goal: Goal, history: History, today: Day, unit: Unit): GoalStatus {
  const kind = kindOf(goal);
  const direction = directionOf(goal);
  const latest = history.at(-1);
  const latestKg = latest?.kg ?? goal.startKg;
  const result = resultOf(goal, history, unit);
  const daysLeft = plannedLine(goal).to.day - today;
  const trend = recentTrend(history, today);

  const gap = displayedChange(latestKg, goal.targetKg, unit);
  const remaining = kind === 'hold' ? Math.abs(gap) : result ? 0 : Math.max(0, gap * direction);
  const done = roundToTenth(displayedChange(goal.startKg, latestKg, unit) * direction);
  const whole = Math.abs(displayed(goal.targetKg, unit) - displayed(goal.startKg, unit));
  const underWay = kind !== 'hold' && remaining > 0;
  const arrivalDays = underWay && trend ? daysToReach(latestKg, goal.targetKg, trend) : null;
  // Weights from before the goal began say nothing about keeping to it.
  const week = sinceDay(history, today - AVERAGE_DAYS + 1);
  const averageSinceStart = underWay ? weekAverage(sinceStart(goal, week), today) : null;

  const figures: Omit<GoalStatus, 'state'> = {
    kind,
    latestKg,
    daysSinceWeighIn: latest ? Math.max(0, today - latest.day) : null,
    remaining,
    done,
    progress: underWay ? Math.max(0, done) / (whole || Infinity) : 1,
    daysLeft,
    neededKgPerWeek: underWay ? neededKgPerWeek(latestKg, goal.targetKg, daysLeft) : null,
    trend,
    projection:
      arrivalDays === null
        ? null
        : {
            from: { day: today, kg: latestKg },
            to: { day: today + arrivalDays, kg: goal.targetKg },
          },
    averageKg: weekAverage(week, today),
    schedule: averageSinceStart === null ? null : scheduleOf(goal, averageSinceStart, today),
    milestones: milestonesOf(goal, { history, trend, today, unit }),
    result,
  };
  return { ...figures, state: stateOf(goal, figures, history, today, unit) };
}
