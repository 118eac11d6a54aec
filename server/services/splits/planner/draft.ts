import type { Exercise } from '@shared/exercises';
import { effortFor } from '@shared/splits/dose';
import type { Dose } from '@shared/splits/length';
import type { Random } from '../../plans/random';
import type { Brief } from './brief';
import type { DayOutline } from './layout';

export type Entry = Dose & { exercise: Exercise };

export interface DraftDay extends DayOutline {
  entries: Entry[];
}

/** A week that is being filled in. */
export interface Draft {
  brief: Brief;
  random: Random;
  days: DraftDay[];
}

export function entryFor(exercise: Exercise, sets: number, { request, isGentle }: Brief): Entry {
  return { exercise, exerciseId: exercise.id, sets, ...effortFor(exercise, request, isGentle) };
}

export function entriesOf({ days }: Draft): Entry[] {
  return days.flatMap(({ entries }) => entries);
}

export function totalSets(entries: readonly Entry[]): number {
  return entries.reduce((total, { sets }) => total + sets, 0);
}

export function includes(entries: readonly Entry[], { id }: Exercise): boolean {
  return entries.some(({ exerciseId }) => exerciseId === id);
}

/** Counts each exercise's appearances in the week so far. */
export function timesUsed(draft: Draft): (exercise: Exercise) => number {
  const ids = entriesOf(draft).map(({ exerciseId }) => exerciseId);
  return ({ id }) => ids.filter((used) => used === id).length;
}
