// Plans a week for every goal, place, level, number of days and length, with no injury and with
// each one, checks it, and checks it again after a swap.
// Usage: npx tsx scripts/check-split-grid.ts [minute step, default 10] [first seed, default 1]
import { exerciseById, isStrengthWork, JOINTS, LEVELS, LOCATIONS } from '@shared/exercises';
import { workoutSeconds } from '@shared/splits/length';
import {
  DAYS_PER_WEEK,
  MINUTES_PER_SESSION,
  TICKABLE_EQUIPMENT,
  TRAINING_GOALS,
  type SplitRequest,
} from '@shared/splits/request';
import { NO_EXCLUSIONS, splitSchema, type Split } from '@shared/splits/split';
import { alternativesFor, swapItem } from '@shared/splits/swap';
import type { Verdict } from '@shared/splits/validator/findings';
import { validateSplit } from '@shared/splits/validator/validateSplit';
import { weeklySets } from '@shared/splits/weeklySets';
import { generateSplit } from '../server/services/splits';
import { gridArguments, mean, percent, printGrid, quantile } from './grid';

const { step, firstSeed } = gridArguments('minute', 10);

const range = ({ min, max }: { min: number; max: number }, by: number): number[] =>
  Array.from({ length: Math.floor((max - min) / by) + 1 }, (_, index) => min + index * by);

const PLACES: Pick<SplitRequest, 'location' | 'equipment'>[] = [
  ...LOCATIONS.map((location) => ({ location })),
  { location: 'home', equipment: ['dumbbells'] },
  { location: 'outdoors', equipment: [...TICKABLE_EQUIPMENT.outdoors] },
];

const ANSWERS = PLACES.flatMap((place) =>
  TRAINING_GOALS.flatMap((goal) =>
    LEVELS.flatMap((experience) =>
      range(DAYS_PER_WEEK, 1).flatMap((daysPerWeek) =>
        range(MINUTES_PER_SESSION, step).map((minutesPerSession) => ({
          ...place,
          goal,
          experience,
          daysPerWeek,
          minutesPerSession,
        })),
      ),
    ),
  ),
);

const failures: string[] = [];
const milliseconds: number[] = [];
const timeShares: number[] = [];
const hadAlternative: number[] = [];
const uninjured: (Verdict & { request: SplitRequest; split: Split })[] = [];
let mostSets = 0;
let planned = 0;

for (const joint of [null, ...JOINTS]) {
  // Stated here, and not taken from the reply, so that a misread injury fails too.
  const exclusions = { ...NO_EXCLUSIONS, joints: joint ? [joint] : [] };
  for (const answers of ANSWERS) {
    const seed = firstSeed + milliseconds.length;
    const request = { ...answers, seed, injuries: joint ? `bad ${joint.replace('_', ' ')}` : '' };
    const started = performance.now();
    const result = generateSplit(request);
    milliseconds.push(performance.now() - started);
    if (!result.ok) {
      failures.push(`${JSON.stringify(request)}: ${result.message}`);
      continue;
    }
    const check = ({ sheets }: Split): Verdict => {
      const verdict = validateSplit(sheets, request, exclusions);
      const faults = [
        ...verdict.violations,
        ...verdict.shortfalls.filter(({ rule }) => rule === 'time'),
      ];
      failures.push(
        ...faults.map(({ rule, subject }) => `${JSON.stringify(request)}: ${rule}, ${subject}`),
      );
      return verdict;
    };
    const split = splitSchema.parse(result.split);
    const verdict = check(split);
    planned += 1;
    if (!joint) uninjured.push({ ...verdict, request, split });
    timeShares.push(
      ...split.sheets.map(({ items }) => workoutSeconds(items) / 60 / request.minutesPerSession),
    );
    mostSets = Math.max(mostSets, ...weeklySets(split.sheets).map(({ sets }) => sets));

    const sheetIndex = planned % split.sheets.length;
    const itemIndex = Math.floor(planned / 7) % (split.sheets[sheetIndex]?.items.length ?? 1);
    const [alternative] = alternativesFor(split, request, sheetIndex, itemIndex);
    hadAlternative.push(Number(alternative !== undefined));
    if (alternative) check(swapItem(split, sheetIndex, itemIndex, alternative));
  }
}

function shareMeeting(
  rule: 'frequency' | 'volume',
  applies: (request: SplitRequest) => boolean,
): string {
  const weeks = uninjured.filter(({ request }) => applies(request));
  return percent(
    mean(weeks.map(({ shortfalls }) => Number(!shortfalls.some((found) => found.rule === rule)))),
  );
}

const lifts = uninjured
  .flatMap(({ split }) => split.sheets.flatMap(({ items }) => items))
  .flatMap(({ exerciseId }) => exerciseById(exerciseId) ?? [])
  .filter(isStrengthWork);

printGrid(
  {
    'Weeks planned': `${planned} of ${milliseconds.length}`,
    'Refusals, broken rules and short workouts': failures.length,
    'Share of the time asked for': `least ${percent(quantile(timeShares, 0))}, median ${percent(quantile(timeShares, 0.5))}, most ${percent(quantile(timeShares, 1))}`,
    'Most weekly sets for a muscle': mostSets,
    'Major muscles twice a week, from 40 minutes': shareMeeting(
      'frequency',
      ({ minutesPerSession }) => minutesPerSession >= 40,
    ),
    'About 10 sets for muscle gain, from 4 hours a week': shareMeeting(
      'volume',
      ({ goal, daysPerWeek, minutesPerSession }) =>
        goal === 'gain_muscle' && daysPerWeek * minutesPerSession >= 240,
    ),
    'Strength exercises that are staples': percent(mean(lifts.map(({ staple }) => Number(staple)))),
    'Sampled items with a swap on offer': percent(mean(hadAlternative)),
    'Time to plan a week': `median ${quantile(milliseconds, 0.5).toFixed(1)} ms, p95 ${quantile(milliseconds, 0.95).toFixed(1)} ms`,
  },
  failures,
);
