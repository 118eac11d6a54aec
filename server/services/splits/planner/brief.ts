import { exercises, LEVELS, type Exercise } from '@shared/exercises';
import { equipmentAtHand, type SplitRequest } from '@shared/splits/request';
import type { Exclusions } from '@shared/splits/split';
import type { Preferences } from '../preferences';

/** Someone who should see a doctor first gets no longer a session than this, whatever they asked. */
export const GENTLE_MINUTES = 45;

export interface Brief {
  request: SplitRequest;
  preferences: Preferences;
  isGentle: boolean;
  /** The longest that a workout may be. */
  seconds: number;
  /** Everything that this user may be given. */
  pool: readonly Exercise[];
  preferredIds: readonly string[];
}

export function briefFor(
  request: SplitRequest,
  preferences: Preferences,
  exclusions: Exclusions,
  preferredIds: readonly string[] = [],
): Brief {
  const levels = LEVELS.slice(0, LEVELS.indexOf(request.experience) + 1);
  const usable = new Set(equipmentAtHand(request));
  for (const piece of exclusions.equipment) usable.delete(piece);
  const banned = new Set<string>([...exclusions.joints, ...exclusions.movements]);
  const isGentle = exclusions.gentleOnly;
  const pool = exercises.filter(
    ({ id, level, locations, equipment, stresses, muscleGroup, effort }) =>
      levels.includes(level) &&
      locations.includes(request.location) &&
      equipment.every((piece) => usable.has(piece)) &&
      !stresses.some((stress) => banned.has(stress)) &&
      !exclusions.muscles.includes(muscleGroup) &&
      !exclusions.exerciseIds.includes(id) &&
      (effort === 'gentle' || !isGentle),
  );
  const seconds = 60 * Math.min(request.minutesPerSession, isGentle ? GENTLE_MINUTES : Infinity);
  return { request, preferences, isGentle, seconds, pool, preferredIds };
}
