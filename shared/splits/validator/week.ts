import {
  exercises,
  isStrengthWork,
  type Exercise,
  type MuscleGroup,
  type Pattern,
} from '../../exercises';
import { WEEKDAYS } from '../split';
import { weeklySets } from '../weeklySets';
import {
  findings,
  type Finding,
  type HardRule,
  type KnownSheet,
  type SoftRule,
  type Terms,
  type Verdict,
} from './findings';
import { objectionsTo } from './items';

const MAJOR_MUSCLES: readonly MuscleGroup[] = [
  'chest',
  'back',
  'shoulders',
  'glutes',
  'quads',
  'hamstrings',
];
const MOST_WEEKLY_SETS = 22;
/** The target is "about 10". */
const LEAST_SETS_FOR_GROWTH = 9;

const PUSHES: readonly Pattern[] = ['horizontal_push', 'vertical_push', 'chest_fly'];
const PULLS: readonly Pattern[] = ['horizontal_pull', 'vertical_pull', 'pullover', 'rear_fly'];

const ESSENTIALS: Record<
  string,
  { muscles: readonly MuscleGroup[]; patterns: readonly Pattern[] }
> = {
  'squat or lunge': { muscles: ['quads'], patterns: ['squat', 'lunge'] },
  'hip hinge': { muscles: ['hamstrings', 'glutes'], patterns: ['hinge', 'bridge'] },
  push: { muscles: ['chest', 'shoulders'], patterns: PUSHES },
  pull: { muscles: ['back'], patterns: PULLS },
  'core exercise': { muscles: ['core'], patterns: ['brace', 'trunk_flexion', 'side_core'] },
};

function setsOf(sheets: readonly KnownSheet[], share: (exercise: Exercise) => number): number {
  return sheets
    .flatMap(({ items }) => items)
    .reduce((total, { exercise, sets }) => total + sets * share(exercise), 0);
}

/** A gap is a violation only when this user could have been given something to fill it. */
function coverage(sheets: readonly KnownSheet[], terms: Terms): Verdict {
  const verdict: Verdict = { violations: [], shortfalls: [] };
  for (const [subject, { muscles, patterns }] of Object.entries(ESSENTIALS)) {
    const fills = ({ muscleGroup, pattern }: Exercise): boolean =>
      muscles.includes(muscleGroup) && patterns.includes(pattern);
    if (sheets.some(({ items }) => items.some(({ exercise }) => fills(exercise)))) continue;
    const wasPossible = exercises.some(
      (exercise) => fills(exercise) && objectionsTo(exercise, terms).length === 0,
    );
    verdict[wasPossible ? 'violations' : 'shortfalls'].push({ rule: 'coverage', subject });
  }
  return verdict;
}

/** Sunday runs into the next Monday. */
function recovery(sheets: readonly KnownSheet[]): Finding<HardRule>[] {
  const trainedOn = WEEKDAYS.map((weekday) =>
    weeklySets(sheets.filter(({ dayLabel }) => dayLabel === weekday)).map(
      ({ muscleGroup }) => muscleGroup,
    ),
  );
  return trainedOn.flatMap((muscles, day) =>
    muscles
      .filter((muscle) => trainedOn[(day + 1) % WEEKDAYS.length]?.includes(muscle))
      .map((subject) => ({ rule: 'recovery' as const, subject })),
  );
}

function muscleShortfalls(
  sheets: readonly KnownSheet[],
  muscle: MuscleGroup,
  { request }: Terms,
): Finding<SoftRule>[] {
  // A muscle that only assists gets half a set.
  const share = (exercise: Exercise): number => {
    if (exercise.muscleGroup === muscle) return 1;
    return isStrengthWork(exercise) && exercise.secondaryMuscles.includes(muscle) ? 0.5 : 0;
  };
  return findings<SoftRule>(muscle, [
    ['frequency', sheets.filter((sheet) => setsOf([sheet], share) > 0).length >= 2],
    ['volume', request.goal !== 'gain_muscle' || setsOf(sheets, share) >= LEAST_SETS_FOR_GROWTH],
  ]);
}

export function judgeWeek(sheets: readonly KnownSheet[], terms: Terms): Verdict {
  const gaps = coverage(sheets, terms);
  const [pushSets = 0, pullSets = 0] = [PUSHES, PULLS].map((patterns) =>
    setsOf(sheets, ({ pattern }) => Number(patterns.includes(pattern))),
  );
  const cannotPull = gaps.shortfalls.some(({ subject }) => subject === 'pull');
  return {
    violations: [
      ...gaps.violations,
      ...recovery(sheets),
      ...findings<HardRule>('pull', [['balance', cannotPull || 3 * pullSets >= 2 * pushSets]]),
      ...weeklySets(sheets).flatMap(({ muscleGroup, sets }) =>
        findings<HardRule>(muscleGroup, [['volume', sets <= MOST_WEEKLY_SETS]]),
      ),
    ],
    shortfalls: [
      ...gaps.shortfalls,
      ...MAJOR_MUSCLES.flatMap((muscle) => muscleShortfalls(sheets, muscle, terms)),
    ],
  };
}
