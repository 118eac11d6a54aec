import { freeTextOf, isPresetRestriction } from '@shared/meals/request';
import { NOTHING_TO_SAY, unknownRuns } from '../../plans/tokeniser';
import { ALLERGENS, withGroups, type FoodTerm } from '../food/foodTerms';
import { mergePreferences, noPreferences, type Preferences } from '../preferences';
import { clausesOf, statesFact, warns, type Clause } from './clauses';
import type { Token } from './tokens';

export interface Reading {
  preferences: Preferences;
  /** Things that were understood but change nothing, such as a food that no dish contains. */
  remarks: string[];
  /** The user's own words. */
  notUnderstood: string[];
}

/** An allergy to cashews or cod is taken as an allergy to tree nuts or fish. */
function allergenFamilies(terms: readonly FoodTerm[]): FoodTerm[] {
  const groups = withGroups(terms);
  // Wheat allergy is not coeliac disease: barley and rye stay.
  return ALLERGENS.filter((allergen) => allergen !== 'gluten' && groups.has(allergen));
}

function recordFood(
  { preferences, remarks, notUnderstood }: Reading,
  token: Token & { kind: 'food' },
  { stance, text }: Clause,
): void {
  if (token.terms.length === 0) {
    if (stance === 'like') notUnderstood.push(text);
    else remarks.push(`No dish contains ${token.text.toLowerCase()}`);
  } else if (stance === 'like') preferences.likes.push(...token.terms);
  else if (stance === 'fine') remarks.push(`Fine with ${token.terms.join(' and ')}`);
  else {
    preferences.exclusions.push(...token.terms);
    if (stance === 'allergy') preferences.exclusions.push(...allergenFamilies(token.terms));
  }
}

function recordToken(reading: Reading, token: Token, clause: Clause): void {
  const { preferences, remarks } = reading;
  switch (token.kind) {
    case 'food':
      return recordFood(reading, token, clause);
    case 'cuisine': {
      const isAvoided = clause.stance === 'allergy' || clause.stance === 'avoid';
      // In "no French toast" the word describes the food; it is not a verdict on the cuisine.
      if (clause.tokens[clause.tokens.indexOf(token) + 1]?.kind === 'food') return;
      preferences[isAvoided ? 'avoidedCuisines' : 'cuisines'].push(...token.cuisines);
      return;
    }
    case 'diet':
      preferences.diets.push(token.diet);
      return;
    case 'health':
      preferences.healthFlags.push(token.flag);
      preferences.exclusions.push(...(token.exclusions ?? []));
      return;
    case 'time':
      preferences.maxMinutes = Math.min(token.minutes, preferences.maxMinutes ?? Infinity);
      return;
    case 'nothingToAvoid':
      remarks.push(`Noted: “${token.text}”`);
      return;
  }
}

function recordClause(reading: Reading, clause: Clause, previous: Clause | undefined): void {
  for (const token of clause.tokens) recordToken(reading, token, clause);
  if (clause.stance === 'allergy') reading.preferences.healthFlags.push('allergy');

  const unknown = clause.tokens.some(({ kind }) => kind === 'unknown');
  // A guessed word may be a real one that the list lacks, so the user is shown the guess.
  const guesses = clause.tokens.filter((token) => token.guessed && token.kind === 'food');
  for (const guess of guesses) {
    if (guess.kind === 'food' && guess.terms[0])
      reading.remarks.push(`Read “${guess.text}” as ${guess.terms[0]}`);
  }
  // An exception to a ban is not granted: the whole group stays out.
  const liftsBan =
    clause.link === 'except' &&
    previous !== undefined &&
    warns(previous) &&
    previous.tokens.some(({ kind }) => kind === 'food');
  if (liftsBan) reading.notUnderstood.push(`except ${clause.text}`);
  else if (statesFact(clause)) reading.notUnderstood.push(...unknownRuns(clause.tokens));
  else if (unknown || (warns(clause) && !clause.retracts)) reading.notUnderstood.push(clause.text);
}

function recordText(reading: Reading, text: string): void {
  if (NOTHING_TO_SAY.test(text)) {
    reading.remarks.push(`Noted: “${text}”`);
    return;
  }
  const clauses = clausesOf(text);
  const reportedBefore = reading.notUnderstood.length;
  clauses.forEach((clause, index) => recordClause(reading, clause, clauses[index - 1]));
  if (!clauses.some(statesFact) && reading.notUnderstood.length === reportedBefore) {
    reading.notUnderstood.push(text);
  }
}

/** Reads the tick boxes and the free text with the word list. When in doubt, it excludes. */
export function readRestrictions(restrictions: readonly string[]): Reading {
  const reading: Reading = {
    preferences: { ...noPreferences(), diets: restrictions.filter(isPresetRestriction) },
    remarks: [],
    notUnderstood: [],
  };
  for (const text of freeTextOf(restrictions)) if (text.trim()) recordText(reading, text.trim());
  return {
    preferences: mergePreferences(noPreferences(), reading.preferences),
    remarks: [...new Set(reading.remarks)],
    notUnderstood: [...new Set(reading.notUnderstood)],
  };
}
