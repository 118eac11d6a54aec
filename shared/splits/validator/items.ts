import { isStrengthWork, LEVELS, type Exercise } from '../../exercises';
import { equipmentAtHand } from '../request';
import { findings, type Finding, type HardRule, type KnownItem, type Terms } from './findings';

type Range = readonly [least: number, most: number];

const MOST_SETS = { beginner: 3, intermediate: 4, advanced: 5, gentle: 2 };
const within = (value: number, [least, most]: Range): boolean =>
  Number.isInteger(value) && value >= least && value <= most;

/** Why this user may not be given the exercise at all. */
export function objectionsTo(
  exercise: Exercise,
  { request, exclusions }: Terms,
): Finding<HardRule>[] {
  const atHand = equipmentAtHand(request);
  return findings<HardRule>(exercise.id, [
    ['place', exercise.locations.includes(request.location)],
    ['place', exercise.equipment.every((piece) => atHand.includes(piece))],
    ['place', LEVELS.indexOf(exercise.level) <= LEVELS.indexOf(request.experience)],
    ['injury', !exclusions.joints.some((joint) => exercise.stresses.includes(joint))],
    ['injury', !exclusions.movements.some((movement) => exercise.stresses.includes(movement))],
    ['injury', !exclusions.equipment.some((piece) => exercise.equipment.includes(piece))],
    ['injury', !exclusions.muscles.includes(exercise.muscleGroup)],
    ['injury', !exclusions.exerciseIds.includes(exercise.id)],
    ['gentle', !exclusions.gentleOnly || exercise.effort === 'gentle'],
  ]);
}

function repRange({ measure, effort }: Exercise, { request }: Terms): Range {
  if (measure === 'minutes') return [1, 60];
  if (measure === 'seconds') return [10, 60];
  if (effort === 'demanding') return [3, 10];
  return [request.goal === 'gain_muscle' && request.experience !== 'beginner' ? 6 : 8, 20];
}

function isSoundDose({ exercise, sets, reps, restSec }: KnownItem, terms: Terms): boolean {
  if (!within(reps, repRange(exercise, terms))) return false;
  if (!isStrengthWork(exercise)) return within(sets, [1, 6]) && within(restSec, [0, 120]);
  const mostSets = MOST_SETS[terms.exclusions.gentleOnly ? 'gentle' : terms.request.experience];
  return (
    within(sets, [1, mostSets]) &&
    within(restSec, [30, terms.request.goal === 'lose_fat' ? 120 : 180])
  );
}

export function itemViolations(item: KnownItem, terms: Terms): Finding<HardRule>[] {
  return [
    ...objectionsTo(item.exercise, terms),
    ...findings<HardRule>(item.exerciseId, [
      ['dose', isSoundDose(item, terms)],
      ['load', item.loadKg === 0],
    ]),
  ];
}
