import { isCompound, takesLoad, type Equipment, type Exercise } from '@shared/exercises';
import { levelsOutgrown, SHORT_SESSION_MINUTES } from '@shared/splits/dose';
import { equipmentAtHand } from '@shared/splits/request';
import type { Brief } from './brief';
import type { Slot } from './slots';

export interface Candidate {
  exercise: Exercise;
  merit: number;
}

/** Below this, an exercise is filler: an optional slot is better left empty. */
const WORTHWHILE = -1;
const COST_OF_A_STAND_IN = 2.5;
const MAKESHIFT: readonly Equipment[] = ['resistance_band', 'suspension_trainer', 'stability_ball'];

export function wishMerit({ id, stresses }: Exercise, { preferences }: Brief): number {
  if (preferences.likedExerciseIds.includes(id)) return 6;
  return preferences.likedMovements.some((movement) => stresses.includes(movement)) ? 4 : 0;
}

/** Load that can be raised in small steps beats a band, and a band beats an empty hand. */
function equipmentMerit(exercise: Exercise, { request }: Brief): number {
  const { id, equipment, muscleGroup } = exercise;
  const atGym = request.location === 'gym';
  if (equipment.length === 0) return 0;
  if (equipment.some((piece) => MAKESHIFT.includes(piece))) return atGym ? -1 : 1.5;
  if (muscleGroup === 'core') return 0;
  if (!takesLoad(exercise)) return equipment.includes('pull_up_bar') ? 4 : 3;
  if (equipment.includes('kettlebell')) return atGym ? 2 : 3;
  // The floor stands in for a bench, and assistance is for those who cannot yet do without it.
  if (id.includes('floor') && equipmentAtHand(request).includes('bench')) return 1;
  if (id.includes('assisted') && request.experience !== 'beginner') return 1;
  if (!equipment.includes('barbell') || !isCompound(exercise)) return 4;
  return request.experience === 'beginner' ? 3 : 4.6;
}

function levelMerit(exercise: Exercise, { request, isGentle }: Brief): number {
  if (isGentle) return 0;
  const outgrown = levelsOutgrown(exercise, request.experience);
  if (exercise.equipment.length > 0) return -0.4 * outgrown;
  const isTooEasy = exercise.effort === 'gentle' && !(exercise.staple && outgrown === 0);
  return -1.6 * outgrown - (isTooEasy ? 2 : 0);
}

/** How readily a coach would give this user the exercise. */
function meritOf(exercise: Exercise, brief: Brief): number {
  const isSlow = exercise.perSide && brief.request.minutesPerSession <= SHORT_SESSION_MINUTES;
  return (
    3 * Number(exercise.staple) +
    equipmentMerit(exercise, brief) +
    levelMerit(exercise, brief) +
    wishMerit(exercise, brief) -
    2 * Number(isSlow)
  );
}

/** What can fill a slot, before chance and the rest of the week have their say. */
export function candidatesFor(
  { jobs, otherwise, leaning, essential }: Slot,
  brief: Brief,
): Candidate[] {
  const candidates = jobs
    .flatMap((job, rank) => {
      const [muscle, pattern] = job.split(':');
      return brief.pool
        .filter((exercise) => exercise.pattern === pattern && exercise.muscleGroup === muscle)
        .map((exercise) => ({ exercise, rank, merit: meritOf(exercise, brief) }));
    })
    .filter(({ merit }) => essential || merit >= WORTHWHILE)
    .map(({ exercise, rank, merit }) => ({
      exercise,
      merit: merit - COST_OF_A_STAND_IN * rank + (leaning?.test(exercise.id) ? 2 : 0),
    }));
  return candidates.length === 0 && otherwise
    ? candidatesFor({ jobs: [otherwise] }, brief)
    : candidates;
}

/** Highest merit first. */
export function ranked(
  candidates: readonly Candidate[],
  adjust: (exercise: Exercise) => number,
): Exercise[] {
  return candidates
    .map(({ exercise, merit }) => ({ exercise, merit: merit + adjust(exercise) }))
    .sort((a, b) => b.merit - a.merit)
    .map(({ exercise }) => exercise);
}
