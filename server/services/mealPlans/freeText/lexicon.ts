import { stemPhrase } from '../../plans/words';
import { CUISINES, type Cuisine } from '../food/dishes';
import { FOOD_TERMS, type FoodTerm } from '../food/foodTerms';
import type { Diet, HealthFlag } from '../preferences';
import {
  CUE_WORDS,
  CUISINE_WORDS,
  DIET_WORDS,
  HEALTH_WORDS,
  QUICK_WORDS,
  type Cue,
} from './cueWords';
import { ABSENT_FOODS, BROAD_WORDS, FOOD_SYNONYMS } from './foodWords';

export type Meaning =
  /** No terms: a food that no dish contains. */
  | { kind: 'food'; terms: readonly FoodTerm[] }
  | { kind: 'cuisine'; cuisines: readonly Cuisine[] }
  | { kind: 'diet'; diet: Diet }
  | { kind: 'health'; flag: HealthFlag; exclusions?: readonly FoodTerm[] }
  | { kind: 'time'; minutes: number }
  | { kind: Cue | 'comma' | 'unknown' };

function buildLexicon(): Map<string, Meaning> {
  const lexicon = new Map<string, Meaning>();
  const define = (phrases: string, meaning: Meaning): void => {
    for (const phrase of phrases.split(', ')) {
      lexicon.set(stemPhrase(phrase), meaning);
    }
  };
  for (const [cue, words] of Object.entries(CUE_WORDS)) define(words, { kind: cue as Cue });
  define(',', { kind: 'comma' });
  define(ABSENT_FOODS, { kind: 'food', terms: [] });
  for (const term of FOOD_TERMS) {
    define(term, { kind: 'food', terms: [term] });
    define(FOOD_SYNONYMS[term] ?? term, { kind: 'food', terms: [term] });
  }
  for (const [words, terms] of Object.entries(BROAD_WORDS)) define(words, { kind: 'food', terms });
  for (const cuisine of CUISINES) define(cuisine, { kind: 'cuisine', cuisines: [cuisine] });
  for (const [words, cuisines] of Object.entries(CUISINE_WORDS))
    define(words, { kind: 'cuisine', cuisines });
  for (const [diet, words] of Object.entries(DIET_WORDS))
    define(words, { kind: 'diet', diet: diet as Diet });
  for (const [flag, words] of Object.entries(HEALTH_WORDS))
    define(words, { kind: 'health', flag: flag as HealthFlag });
  define('alpha gal', { kind: 'health', flag: 'other condition', exclusions: ['red meat'] });
  for (const [words, minutes] of Object.entries(QUICK_WORDS))
    define(words, { kind: 'time', minutes });
  return lexicon;
}

/** Meanings by stemmed phrase. */
export const LEXICON: ReadonlyMap<string, Meaning> = buildLexicon();
