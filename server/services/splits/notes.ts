import { exerciseById, type Joint, type Movement } from '@shared/exercises';
import { workoutMinutes } from '@shared/splits/length';
import type { Exclusions, SplitSheet } from '@shared/splits/split';
import type { SoftRule, Verdict } from '@shared/splits/validator/findings';
import { bounded, capitalised, list } from '../plans/noteText';
import type { Reading } from './freeText/readInjuries';
import { GENTLE_MINUTES, type Brief } from './planner/brief';
import type { HealthFlag } from './preferences';

type Shortfalls = Verdict['shortfalls'];

const NAMES_SHOWN = 6;

const MOVEMENT_NAMES: Record<Movement, string> = {
  jumping: 'jumping',
  running: 'running',
  overhead: 'overhead work',
  kneeling: 'kneeling',
  bending: 'bending forward',
  twisting: 'twisting',
  floor: 'floor work',
  hanging: 'hanging',
  squat: 'squats',
  lunge: 'lunges',
  deadlift: 'deadlifts',
  bench_press: 'bench presses',
  leg_press: 'leg presses',
  push_up: 'push-ups',
  pull_up: 'pull-ups',
  dip: 'dips',
  row: 'rows',
  plank: 'planks',
  sit_up: 'sit-ups or crunches',
  burpee: 'burpees',
};

const LOADED_BY: Record<Joint, string> = {
  neck: 'overhead presses, shrugs, crunches and a bar on the back',
  shoulder: 'presses, pulls, raises, planks and overhead work',
  elbow: 'presses, weighted pulls, curls, triceps work and planks',
  wrist: 'push-ups, hanging and lifts with a weight in the hands',
  lower_back: 'deadlifts, barbell squats, bent-over rows, sit-ups and jumping',
  hip: 'squats, lunges, hinges, bridges and leg raises',
  knee: 'squats, lunges, leg extensions and curls, kneeling, running and jumping',
  ankle: 'squats, lunges, calf work, standing on one leg, walking and jumping',
};

const FLAG_NAMES: Partial<Record<HealthFlag, string>> = {
  'unknown complaint': 'a health problem that the app does not know',
  fainting: 'fainting or dizziness',
  'serious condition': 'a serious health condition',
  'other condition': 'a health condition',
};

export const spoken = (term: string): string => term.replaceAll('_', ' ');
const flagName = (flag: HealthFlag): string => FLAG_NAMES[flag] ?? flag;

function exerciseNames(ids: readonly string[]): string {
  const names = ids.slice(0, NAMES_SHOWN).map((id) => exerciseById(id)?.name ?? id);
  return list(ids.length > NAMES_SHOWN ? [...names, `${ids.length - NAMES_SHOWN} more`] : names);
}

export function subjectsOf(shortfalls: Shortfalls, rule: SoftRule): string[] {
  return shortfalls.filter((found) => found.rule === rule).map(({ subject }) => subject);
}

export function understoodNotes({ preferences, remarks }: Reading): string[] {
  const { joints, movements, muscles, equipment, exerciseIds, likedExerciseIds } = preferences;
  return bounded([
    ...preferences.healthFlags.map((flag) => `Mentions ${flagName(flag)}`),
    ...joints.map((joint) => `Protect the ${spoken(joint)}`),
    ...movements.map((movement) => `No ${MOVEMENT_NAMES[movement]}`),
    ...[...muscles, ...equipment].map((term) => `No ${spoken(term)} exercises`),
    ...(exerciseIds.length > 0 ? [`Leave out ${exerciseNames(exerciseIds)}`] : []),
    ...preferences.focus.map((muscle) => `More work on ${spoken(muscle)}`),
    ...preferences.likedMovements.map((movement) => `Likes ${MOVEMENT_NAMES[movement]}`),
    ...(likedExerciseIds.length > 0 ? [`Likes ${exerciseNames(likedExerciseIds)}`] : []),
    ...remarks,
  ]);
}

export function leftOutNotes(
  exclusions: Exclusions,
  { preferences, isGentle }: Brief,
  shortfalls: Shortfalls,
): string[] {
  const asked = [
    ...preferences.movements.map((movement) => MOVEMENT_NAMES[movement]),
    ...[...exclusions.muscles, ...exclusions.equipment].map((term) => `${spoken(term)} exercises`),
    ...(exclusions.exerciseIds.length > 0 ? [exerciseNames(exclusions.exerciseIds)] : []),
  ];
  return bounded([
    ...(isGentle
      ? ['Weights, jumping and anything strenuous, until a doctor has cleared you.']
      : []),
    ...(exclusions.movements.length > preferences.movements.length
      ? ['Floor work, since lying flat and getting up again may not be safe for you.']
      : []),
    ...exclusions.joints.map(
      (joint) => `Exercises that load the ${spoken(joint)}, such as ${LOADED_BY[joint]}.`,
    ),
    ...asked.map((what) => `${capitalised(what)}, because of what you wrote.`),
    ...subjectsOf(shortfalls, 'coverage').map(
      (work) => `A week usually has a ${work}, but none is safe for you here.`,
    ),
  ]);
}

function healthCautions({ preferences: { healthFlags, joints }, isGentle }: Brief): string[] {
  const mentioned = `You mentioned ${list(healthFlags.map(flagName))}.`;
  const cautions: string[] = [];
  if (isGentle) {
    cautions.push(
      `See a doctor before you start. ${mentioned} This plan has only gentle work, for once a doctor agrees. Stop and get urgent help if you have chest pain, feel faint or are unusually short of breath.`,
    );
  } else if (healthFlags.length > 0) {
    cautions.push(
      `${mentioned} This plan is not adapted to it or to any medicine, so ask your doctor before you start.`,
    );
  }
  if (joints.length > 0) {
    cautions.push(
      `This plan works around your ${list(joints.map(spoken))}; it is not treatment. Stop any exercise that hurts, and have lasting pain seen by a doctor or physiotherapist.`,
    );
  }
  return cautions;
}

function unmetWishes({ preferences }: Brief, sheets: readonly SplitSheet[]): string[] {
  const planned = sheets.flatMap(({ items }) =>
    items.flatMap(({ exerciseId }) => exerciseById(exerciseId) ?? []),
  );
  const { focus, likedMovements, likedExerciseIds } = preferences;
  const hasLikedExercise =
    likedExerciseIds.length === 0 || planned.some(({ id }) => likedExerciseIds.includes(id));
  return [
    ...focus
      .filter((muscle) => !planned.some(({ muscleGroup }) => muscleGroup === muscle))
      .map((muscle) => `work on ${spoken(muscle)}`),
    ...likedMovements
      .filter((movement) => !planned.some(({ stresses }) => stresses.includes(movement)))
      .map((movement) => MOVEMENT_NAMES[movement]),
    ...(hasLikedExercise ? [] : [exerciseNames(likedExerciseIds)]),
  ].map(
    (wish) => `You asked for ${wish}, but that did not fit your place, level, time and limits.`,
  );
}

function lengthCaution({ request, isGentle }: Brief, sheets: readonly SplitSheet[]): string {
  if (isGentle && request.minutesPerSession > GENTLE_MINUTES)
    return `Sessions are kept to ${GENTLE_MINUTES} minutes at most until a doctor has cleared you.`;
  const shortest = Math.min(...sheets.map(({ items }) => workoutMinutes(items)));
  return `Too few safe exercises are left to fill ${request.minutesPerSession} minutes, so the shortest workout takes ${shortest}.`;
}

/** Most serious first. */
export function cautionsFor(
  { notUnderstood }: Reading,
  brief: Brief,
  { sheets, shortfalls }: { sheets: readonly SplitSheet[]; shortfalls: Shortfalls },
): string[] {
  const missing = subjectsOf(shortfalls, 'coverage');
  return bounded([
    ...healthCautions(brief),
    ...(notUnderstood.length > 0
      ? [
          'Some of your text was not understood, so the plan may not allow for it. Check each exercise yourself, or reword it. If it is about your health, ask a doctor before you start.',
        ]
      : []),
    ...(missing.length > 0
      ? [`To stay within your limits, this week has ${list(missing.map((work) => `no ${work}`))}.`]
      : []),
    ...(subjectsOf(shortfalls, 'time').length > 0 ? [lengthCaution(brief, sheets)] : []),
    ...unmetWishes(brief, sheets),
  ]);
}
