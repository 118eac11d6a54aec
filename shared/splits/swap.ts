import { exerciseById, exercises, isStrengthWork, takesLoad, type Exercise } from '../exercises';
import { effortFor } from './dose';
import type { SplitRequest } from './request';
import { NO_EXCLUSIONS, type Split, type SplitItem } from './split';
import type { Verdict } from './validator/findings';
import { objectionsTo } from './validator/items';
import { validateSplit } from './validator/validateSplit';

const MOST_ALTERNATIVES = 5;

/** The split with one item replaced. */
export function swapItem(
  split: Split,
  sheetIndex: number,
  itemIndex: number,
  replacement: SplitItem,
): Split {
  const sheets = split.sheets.map((sheet, index) =>
    index === sheetIndex
      ? { ...sheet, items: sheet.items.map((item, at) => (at === itemIndex ? replacement : item)) }
      : sheet,
  );
  return { ...split, sheets };
}

function likeness(candidate: Exercise, current: Exercise): number {
  return (
    4 * Number(candidate.pattern === current.pattern) +
    2 * Number(candidate.muscleGroup === current.muscleGroup) +
    2 * Number(takesLoad(candidate) === takesLoad(current)) +
    2 * Number(candidate.staple) +
    Number(candidate.level === current.level) +
    Number(candidate.effort === current.effort)
  );
}

function doesSameJob(candidate: Exercise, current: Exercise): boolean {
  if (candidate.id === current.id || candidate.pattern === 'power') return false;
  if (!isStrengthWork(current)) return candidate.pattern === current.pattern;
  return (
    candidate.muscleGroup === current.muscleGroup ||
    (candidate.pattern === current.pattern && candidate.pattern === 'hinge')
  );
}

function faultsOf({ violations, shortfalls }: Verdict): string[] {
  return [
    ...violations.map(({ rule, subject }) => `breaks ${rule} ${subject}`),
    ...shortfalls.map(({ rule, subject }) => `misses ${rule} ${subject}`),
  ];
}

/**
 * Up to five complete replacements for an item, best first. Each is tried against the validator in
 * the split as it now stands, so the rules hold after any number of swaps.
 */
export function alternativesFor(
  split: Split,
  request: SplitRequest,
  sheetIndex: number,
  itemIndex: number,
): SplitItem[] {
  const item = split.sheets[sheetIndex]?.items[itemIndex];
  const current = item && exerciseById(item.exerciseId);
  // A reply that does not say what the injuries rule out leaves no safe way to choose.
  const exclusions = split.exclusions ?? (request.injuries.trim() ? null : NO_EXCLUSIONS);
  if (!item || !current || !exclusions) return [];

  // The app may have filled in the user's own loads, which are no fault of the split.
  const faultsIn = ({ sheets }: Split): string[] =>
    faultsOf(validateSplit(sheets, request, exclusions)).filter(
      (fault) => !fault.startsWith('breaks load'),
    );
  const faultsBefore = new Set(faultsIn(split));
  const keepsRules = (replacement: SplitItem): boolean =>
    faultsIn(swapItem(split, sheetIndex, itemIndex, replacement)).every((fault) =>
      faultsBefore.has(fault),
    );

  const candidates = exercises
    .filter(
      (exercise) =>
        doesSameJob(exercise, current) &&
        objectionsTo(exercise, { request, exclusions }).length === 0,
    )
    .sort((a, b) => likeness(b, current) - likeness(a, current));
  const alternatives: SplitItem[] = [];
  for (const exercise of candidates) {
    const base = { ...item, exerciseId: exercise.id, loadKg: 0 };
    const usual =
      exercise.measure === 'minutes'
        ? base
        : { ...base, ...effortFor(exercise, request, exclusions.gentleOnly) };
    const sets = item.sets > 2 ? [item.sets, item.sets - 1] : [item.sets];
    const doses = [
      ...sets.map((count) => ({ ...usual, sets: count })),
      ...(exercise.measure === current.measure ? [base] : []),
    ];
    const fitting = doses.find(keepsRules);
    if (fitting && alternatives.push(fitting) === MOST_ALTERNATIVES) break;
  }
  return alternatives;
}
