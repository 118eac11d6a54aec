import { exercises } from '@shared/exercises';
import { objectionsTo } from '@shared/splits/validator/items';
import { scorePhrases, type ReaderScore } from '../../../plans/scorePhrases';
import { exclusionsOf, mergePreferences, noPreferences, type Preferences } from '../../preferences';

export interface LabelledPhrase extends Partial<Preferences> {
  text: string;
  /** Some of it is outside the vocabulary, and must be reported as not understood. */
  unclear?: boolean;
}

export type Reader = (
  text: string,
) => Promise<{ preferences: Preferences; notUnderstood: readonly string[] }>;

/** Readings are compared by what they keep from an advanced lifter in a gym, who has the most to lose. */
function safeguardsOf(preferences: Preferences): string[] {
  const request = {
    goal: 'general_fitness',
    location: 'gym',
    experience: 'advanced',
    daysPerWeek: 3,
    minutesPerSession: 60,
    injuries: '',
  } as const;
  const terms = { request, exclusions: exclusionsOf(preferences) };
  const banned = exercises.filter((exercise) =>
    objectionsTo(exercise, terms).some(({ rule }) => rule === 'injury'),
  );
  return [...banned.map(({ id }) => id), ...preferences.healthFlags];
}

function wishesOf({ focus, likedMovements }: Preferences): string {
  return [...focus, ...likedMovements].sort().join();
}

export function scoreReader(
  read: Reader,
  phrases: readonly LabelledPhrase[],
): Promise<ReaderScore> {
  const expected = ({ text: _text, unclear: _unclear, ...labels }: LabelledPhrase): Preferences =>
    mergePreferences(noPreferences(), labels);
  return scorePhrases({ read, expected, safeguardsOf, wishesOf }, phrases);
}
