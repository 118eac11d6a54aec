import type { Exercise, Level, Pattern } from '@shared/exercises';
import { levelsOutgrown } from '@shared/splits/dose';
import { itemSeconds, workoutSeconds } from '@shared/splits/length';
import type { Brief } from './brief';
import { ranked, wishMerit } from './choose';
import { entryFor, includes, timesUsed, type Draft, type DraftDay, type Entry } from './draft';

const LONGEST_BOUT: Record<Level, number> = { beginner: 30, intermediate: 40, advanced: 45 };
const SHORTEST_BOUT = 3;
const MOST_STRETCHES = 6;
const LEAST_SHARE_OF_TIME = 0.8;

/** Nobody marches on the spot for half an hour, but anyone can walk for that long. */
function longestBout(
  { id, pattern, equipment, stresses }: Exercise,
  { request, isGentle }: Brief,
): number {
  if (pattern === 'flow') return 10;
  const isOnTheSpot = equipment.length === 0 && !/walk|run/.test(id);
  if (isOnTheSpot || stresses.includes('shoulder')) return isGentle ? 10 : 15;
  if (isGentle) return 20;
  return id.endsWith('walk') && !stresses.includes('running')
    ? 45
    : LONGEST_BOUT[request.experience];
}

function meritOf(exercise: Exercise, day: DraftDay, brief: Brief): number {
  const { request } = brief;
  const { pattern, equipment, secondaryMuscles, staple, stresses } = exercise;
  const merit = 2 * Number(staple) + wishMerit(exercise, brief);
  if (pattern === 'stretch') {
    const isRelevant = day.entries.some(({ exercise: done }) =>
      secondaryMuscles.includes(done.muscleGroup),
    );
    return (
      merit +
      3 * Number(isRelevant) -
      (stresses.includes('kneeling') && request.location === 'outdoors' ? 2 : 0)
    );
  }
  const goesOut =
    request.location !== 'outdoors' && pattern === 'steady_cardio' && equipment.length === 0;
  return (
    merit +
    Number(equipment.length > 0) -
    Number(goesOut) +
    2.5 * Number(longestBout(exercise, brief) > 15) -
    (brief.isGentle ? 0 : 0.7 * levelsOutgrown(exercise, request.experience))
  );
}

/** Adds to one day, never taking it past `until` seconds. */
interface Finisher {
  used: () => number;
  /** Up to `count` exercises of `sets` each. */
  addSets: (pattern: Pattern, count: number, sets: number, until: number) => void;
  /** Up to `count` unbroken bouts, each as long as there is room for. */
  addBouts: (pattern: Pattern, count: number, until: number) => void;
}

function finisher(day: DraftDay, draft: Draft): Finisher {
  const { brief, random } = draft;
  const used = (): number => workoutSeconds(day.entries);
  const uses = timesUsed(draft);
  const choices = (pattern: Pattern): Exercise[] =>
    ranked(
      brief.pool
        .filter((exercise) => exercise.pattern === pattern && !includes(day.entries, exercise))
        .map((exercise) => ({ exercise, merit: meritOf(exercise, day, brief) })),
      (exercise) => 2 * random() - (pattern === 'steady_cardio' ? 0.5 : 1) * uses(exercise),
    );
  const add = (entry: Entry, until: number): boolean => {
    const fits = used() + itemSeconds(entry) <= Math.min(until, brief.seconds);
    if (fits) day.entries.push(entry);
    return fits;
  };
  return {
    used,
    addSets(pattern, count, sets, until) {
      let left = count;
      for (const exercise of choices(pattern)) {
        if (left > 0 && add(entryFor(exercise, sets, brief), until)) left -= 1;
      }
    },
    addBouts(pattern, count, until) {
      for (const exercise of choices(pattern).slice(0, count)) {
        const room = Math.floor((until - used()) / 60) - 1;
        const minutes = Math.min(
          longestBout(exercise, brief),
          room > 15 ? room - (room % 5) : room,
        );
        if (minutes >= SHORTEST_BOUT)
          add({ ...entryFor(exercise, 1, brief), reps: minutes }, until);
      }
    },
  };
}

/** Where more lifting would be too much, the time goes to cardio and mobility. */
export function finishDay(day: DraftDay, draft: Draft): void {
  const { request, preferences, isGentle, seconds } = draft.brief;
  const { used, addSets, addBouts } = finisher(day, draft);
  const least = seconds * LEAST_SHARE_OF_TIME;
  const isRestful = day.kind === 'conditioning';
  const wished = preferences.focus.includes('cardio') || preferences.focus.includes('mobility');
  const wantsCardio = request.goal !== 'gain_muscle' || isRestful || wished;
  if (!wantsCardio && used() >= least) return;

  // A long session aims low, since its last half hour is the least useful.
  const aim = seconds * (wantsCardio && seconds <= 75 * 60 ? 1 : 0.87);
  const spare = aim - used();
  const stretchShare = preferences.focus.includes('mobility') || !wantsCardio ? 0.5 : 0.25;
  const cardioUntil =
    spare < 12 * 60 && wantsCardio && stretchShare < 0.5
      ? aim
      : aim - Math.min(spare * stretchShare, 16 * 60);

  const hasLongBouts =
    draft.brief.pool.some(
      (exercise) => exercise.pattern === 'steady_cardio' && exercise.equipment.length > 0,
    ) || request.location === 'outdoors';
  const likesIntervals =
    wantsCardio &&
    !isGentle &&
    day.kind !== 'lower' &&
    (!hasLongBouts ||
      (request.goal === 'lose_fat' && request.experience !== 'beginner' && spare > 20 * 60));
  if (likesIntervals)
    addSets(
      'interval_cardio',
      request.experience === 'beginner' ? 2 : 3,
      3,
      cardioUntil - (spare > 15 * 60 ? 8 * 60 : 0),
    );
  if (wantsCardio || spare > 12 * 60) addBouts('steady_cardio', 1, cardioUntil);
  if (cardioUntil - used() > 9 * 60) addBouts('steady_cardio', 1, cardioUntil);
  if (aim - used() > 20 * 60) addBouts('flow', 1, aim);
  addSets('stretch', MOST_STRETCHES, aim - used() > 9 * 60 ? 2 : 1, aim);

  // Injuries can leave so little that it takes all of it to fill the time.
  const lastResorts = [
    () => addBouts('flow', 2, aim),
    () => addBouts('steady_cardio', 2, aim),
    () => addSets('stretch', 4, 2, aim),
    () => addSets('stretch', 4, 3, aim),
    () => addBouts('flow', 2, aim),
    () => addSets('stretch', 4, 1, seconds),
  ];
  for (const resort of lastResorts) if (used() < least) resort();
}
