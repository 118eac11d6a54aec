import { exerciseById, isCompound, isStrengthWork, type Exercise } from '../../exercises';
import { workoutSeconds } from '../length';
import type { SplitRequest } from '../request';
import { WEEKDAYS, type Exclusions, type SplitSheet } from '../split';
import {
  findings,
  type Finding,
  type HardRule,
  type KnownSheet,
  type Terms,
  type Verdict,
} from './findings';
import { itemViolations } from './items';
import { judgeWeek } from './week';

const LEAST_SHARE_OF_TIME = 0.8;

const allDiffer = (values: readonly unknown[]): boolean => new Set(values).size === values.length;

function stageOf(exercise: Exercise): number {
  if (!isStrengthWork(exercise)) return 2;
  return isCompound(exercise) ? 0 : 1;
}

function sheetViolations({ name, items }: KnownSheet, terms: Terms): Finding<HardRule>[] {
  const stages = items.map(({ exercise }) => stageOf(exercise));
  return [
    ...items.flatMap((item) => itemViolations(item, terms)),
    ...findings<HardRule>(name, [
      ['days', items.length > 0],
      ['time', workoutSeconds(items) <= terms.request.minutesPerSession * 60],
      ['repeat', allDiffer(items.map(({ exerciseId }) => exerciseId))],
      ['order', stages.every((stage, index) => stage >= (stages[index - 1] ?? 0))],
      ['order', items.every(({ order }, index) => order === index)],
    ]),
  ];
}

function calendarViolations(
  sheets: readonly SplitSheet[],
  { daysPerWeek }: SplitRequest,
): Finding<HardRule>[] {
  const labels = sheets.map(({ dayLabel }) => dayLabel);
  return findings<HardRule>('week', [
    ['days', sheets.length === daysPerWeek],
    ['days', allDiffer(labels) && labels.every((label) => WEEKDAYS.some((day) => day === label))],
    [
      'days',
      allDiffer(
        sheets.map(({ items }) =>
          items
            .map(({ exerciseId }) => exerciseId)
            .sort()
            .join(),
        ),
      ),
    ],
  ]);
}

/** Judges a week from its printed sheets alone. It shares no logic with the planner. */
export function validateSplit(
  sheets: readonly SplitSheet[],
  request: SplitRequest,
  exclusions: Exclusions,
): Verdict {
  const terms = { request, exclusions };
  const unknown: Finding<HardRule>[] = [];
  const known = sheets.map((sheet) => ({
    ...sheet,
    items: sheet.items.flatMap((item) => {
      const exercise = exerciseById(item.exerciseId);
      if (!exercise) unknown.push({ rule: 'place', subject: item.exerciseId });
      return exercise ? [{ ...item, exercise }] : [];
    }),
  }));
  const verdict = judgeWeek(known, terms);
  verdict.violations.push(
    ...unknown,
    ...calendarViolations(sheets, request),
    ...known.flatMap((sheet) => sheetViolations(sheet, terms)),
  );

  // Only what the user ruled out can excuse a short workout.
  const isRestricted = Object.values(exclusions).flat().some(Boolean);
  for (const { name, items } of sheets) {
    if (workoutSeconds(items) >= request.minutesPerSession * 60 * LEAST_SHARE_OF_TIME) continue;
    verdict[isRestricted ? 'shortfalls' : 'violations'].push({ rule: 'time', subject: name });
  }
  return verdict;
}
