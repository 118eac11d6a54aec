import type { SplitRequest } from '@shared/splits/request';
import type { Exclusions } from '@shared/splits/split';
import { readInjuries, type Reading } from './freeText/readInjuries';
import { briefFor, type Brief } from './planner/brief';
import { exclusionsOf, mergePreferences, type ProposedPreferences } from './preferences';

/** What a language model proposes. None of it is trusted. */
export interface SplitProposal {
  /** Added to what the word list read. */
  preferences?: ProposedPreferences;
  /** Main lifts, each used once where the rules allow. */
  exerciseIds?: readonly string[];
  /** Entries of the word list's `notUnderstood` that the model did read. */
  explainedPhrases?: readonly string[];
}

/** The word list always reads the text, so that a proposal can only add to it. */
export function readRequest(
  request: SplitRequest,
  proposal: SplitProposal = {},
): { reading: Reading; exclusions: Exclusions; brief: Brief } {
  const own = readInjuries(request.injuries);
  const preferences = mergePreferences(own.preferences, proposal.preferences ?? {});
  const notUnderstood = own.notUnderstood.filter(
    (phrase) => !proposal.explainedPhrases?.includes(phrase),
  );
  const exclusions = exclusionsOf(preferences);
  return {
    reading: { ...own, preferences, notUnderstood },
    exclusions,
    brief: briefFor(request, preferences, exclusions, proposal.exerciseIds),
  };
}
