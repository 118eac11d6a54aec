import type { Exercise } from '@shared/exercises';
import { entriesOf, totalSets, type Draft } from './draft';

interface Sides {
  pushes: (exercise: Exercise) => boolean;
  pulls: (exercise: Exercise) => boolean;
}

/** Coaches count either by movement or by muscle, and the week should stand up to both. */
const COUNTS: readonly Sides[] = [
  {
    pushes: ({ pattern }) => pattern.endsWith('_push') || pattern === 'chest_fly',
    pulls: ({ pattern }) => pattern.endsWith('_pull') || pattern === 'rear_fly',
  },
  {
    pushes: ({ muscleGroup }) => ['chest', 'shoulders', 'triceps'].includes(muscleGroup),
    pulls: ({ muscleGroup }) => ['back', 'biceps'].includes(muscleGroup),
  },
];

/** Takes sets from the least important pushes until pulls are two thirds of them. */
export function trimPushes(draft: Draft): void {
  for (const { pushes, pulls } of COUNTS) {
    const pullSets = totalSets(entriesOf(draft).filter(({ exercise }) => pulls(exercise)));
    if (pullSets === 0) continue;
    const leastImportantFirst = draft.days
      .flatMap((day) => day.entries.map((entry, position) => ({ day, entry, position })))
      .filter(({ entry }) => pushes(entry.exercise))
      .sort((a, b) => b.position - a.position);
    let excess =
      totalSets(leastImportantFirst.map(({ entry }) => entry)) - Math.floor(1.5 * pullSets);
    for (const floor of [3, 2, 0]) {
      for (const { day, entry } of leastImportantFirst) {
        if (excess <= 0 || entry.sets <= floor) continue;
        excess -= entry.sets - floor;
        entry.sets = floor;
        if (floor === 0) day.entries.splice(day.entries.indexOf(entry), 1);
      }
    }
  }
}
