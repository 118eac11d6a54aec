export { readInjuries, type Reading } from './freeText/readInjuries';
export { generateSplit, type NoSplitCause, type SplitResult } from './generateSplit';
export { liftShortlist, type ShortlistedDay } from './liftShortlist';
export {
  HEALTH_FLAGS,
  mergePreferences,
  preferencesSchema,
  RED_FLAGS,
  type Preferences,
  type ProposedPreferences,
} from './preferences';
export type { SplitProposal } from './readRequest';
export { planSplit } from './model/planSplit';
export { SPLIT_QUESTIONS } from './model/questions';
