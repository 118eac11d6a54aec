import { exerciseById, isStrengthWork, takesLoad, type Exercise } from '@shared/exercises';
import type { TrainingGoal } from '@shared/splits/request';
import type { Split, SplitSheet } from '@shared/splits/split';
import type { Verdict } from '@shared/splits/validator/findings';
import { list } from '../plans/noteText';
import { spoken, subjectsOf } from './notes';
import type { Brief } from './planner/brief';
import type { Layout, Scheme } from './planner/layout';

type Guidance = Pick<Split, 'whyThisSplit' | 'howToProgress' | 'startingLoad'>;

const SCHEME_REASONS: Record<Scheme, string> = {
  'full body':
    'Each strength day trains as much of the body as it can, with at least a day between them to recover.',
  'upper and lower':
    'Upper and lower body take turns, so each trains twice a week and rests while the other works.',
  'push, pull and legs':
    'Pushing, pulling and leg muscles get days of their own, which fits in more sets and still leaves each 48 hours to recover.',
};

const GOAL_REASONS: Record<TrainingGoal, string> = {
  gain_muscle: 'Muscle grows with hard sets, so the big lifts come first, while you are fresh.',
  lose_fat:
    'Strength work keeps your muscle while you lose weight, and short rests keep you moving. Most of the loss comes from what you eat.',
  general_fitness: 'Moderate sets of the basic movements build strength for everyday life.',
};

const WARM_UP =
  'Each workout’s length includes 5 minutes to warm up: move easily, then rehearse the first exercise lightly.';

const GENTLE_GUIDANCE: Guidance = {
  whyThisSplit: [
    'These are light sessions of easy movement, to be done only once a doctor agrees.',
    WARM_UP,
  ],
  howToProgress: [
    'Keep to an effort at which you can talk, and never hold your breath. Do not make it harder until your doctor says so, then generate a new plan.',
  ],
  startingLoad: ['Use no added weight.'],
};

const when = (applies: boolean, text: string): string[] => (applies ? [text] : []);

function reasons(
  { request }: Brief,
  { scheme, days }: Layout,
  shortfalls: Verdict['shortfalls'],
  planned: readonly Exercise[],
): string[] {
  const rare = subjectsOf(shortfalls, 'frequency').map(spoken);
  const light = subjectsOf(shortfalls, 'volume').map(spoken);
  const hasEasyDays = days.some(({ kind }) => kind === 'conditioning');
  return [
    SCHEME_REASONS[scheme],
    GOAL_REASONS[request.goal],
    ...when(
      hasEasyDays,
      'The other days have no lifting, so that you stay active while your muscles recover.',
    ),
    ...when(
      !hasEasyDays && !planned.every(isStrengthWork),
      'Time that the lifting does not need goes to cardio and mobility. If you must cut a workout short, cut from the end.',
    ),
    ...when(
      rare.length > 0,
      `With your time, equipment and limits, these train less than twice a week: ${list(rare)}.`,
    ),
    ...when(
      light.length > 0,
      `About 10 sets a week suits muscle growth. Your answers leave room for fewer on: ${list(light)}.`,
    ),
    ...when(
      request.goal === 'gain_muscle' &&
        planned.some(({ muscleGroup }) => muscleGroup === 'back') &&
        planned.every(
          ({ muscleGroup, equipment }) => muscleGroup !== 'back' || equipment.length === 0,
        ),
      'The back is hard to load with body weight alone. Something to pull on, such as a resistance band, would add the most to this plan.',
    ),
    WARM_UP,
  ];
}

export function guidanceFor(
  brief: Brief,
  layout: Layout,
  { sheets, shortfalls }: { sheets: readonly SplitSheet[]; shortfalls: Verdict['shortfalls'] },
): Guidance {
  if (brief.isGentle) return GENTLE_GUIDANCE;
  const planned = sheets.flatMap(({ items }) =>
    items.flatMap(({ exerciseId }) => exerciseById(exerciseId) ?? []),
  );
  const strength = planned.filter(isStrengthWork);
  const [hasLoads, hasUnloaded] = [strength.some(takesLoad), !strength.every(takesLoad)];
  return {
    whyThisSplit: reasons(brief, layout, shortfalls, planned),
    howToProgress: [
      ...when(
        brief.request.experience === 'beginner',
        'For the first two weeks, do one set fewer than written while you learn the movements.',
      ),
      'End each set with 2 or 3 good reps left in you.',
      ...when(
        hasLoads,
        'When you can do 2 reps more than written in every set, add the smallest step of weight, about 2–10%.',
      ),
      ...when(
        hasUnloaded,
        'Without weights, add a rep or 5 seconds each week. At 20 reps or a minute, move to a harder exercise.',
      ),
      ...when(
        planned.some(({ muscleGroup }) => muscleGroup === 'cardio'),
        'Keep steady cardio at a pace at which you can talk, and raise the pace before the minutes.',
      ),
    ],
    startingLoad: [
      ...when(
        hasLoads,
        'No weight is guessed for you. For a new exercise, do a set with the lightest weight or the empty bar, then add a little each set until the last 2 or 3 reps are hard but tidy. Start there next time.',
      ),
      ...when(
        planned.some(({ equipment }) => equipment.includes('resistance_band')),
        'Start with your lightest band, and shorten it or take a heavier one when the reps are easy.',
      ),
      ...when(
        !hasLoads,
        'This plan needs no weights, so leave the load at 0. If the written reps are too many, do as many tidy ones as you can.',
      ),
    ],
  };
}
