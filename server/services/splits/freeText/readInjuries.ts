import { NOTHING_TO_SAY, unknownRuns } from '../../plans/tokeniser';
import { mergePreferences, noPreferences, type Preferences } from '../preferences';
import type { Effect } from './bodyWords';
import { clausesOf, has, namesSubject, type Clause } from './clauses';
import type { Token } from './tokens';

export interface Reading {
  preferences: Preferences;
  /** Things that were understood but change nothing, such as a knee that is fine. */
  remarks: string[];
  /** The user's own words. */
  notUnderstood: string[];
}

type SubjectToken = Extract<Token, { avoided: Effect }>;

/** What one named thing adds to the reading, or null when it cannot be acted on. */
function effectsOf(token: SubjectToken, { stance, tokens }: Clause): Effect[] | null {
  const { kind, avoided, hurt = {}, wished } = token;
  if (stance === 'denied' || stance === 'fine') return [];
  if (kind === 'surgery' && has(tokens, 'longAgo') && !has(tokens, 'lately')) return [];
  if (stance === 'refused') return [avoided];
  // "I have dumbbells" is no ban on them, and equipment is added only by ticking it.
  if (kind === 'equipment') return stance === 'hurt' ? [avoided] : null;
  if (stance !== 'wished') return [avoided, hurt];
  if (wished) return [wished];
  return kind === 'area' ? [avoided] : null;
}

/** How people word an illness or its treatment, whatever it is called. */
const MEDICAL_WORDING =
  /\b(diagnos\w+|suffer\w*|disease|disorder|syndrome|condition|symptoms?|infection|hospital\w*|prescri\w+|tablets?|pills?|meds|treatment|\w{3,}(itis|osis|emia|pathy|ectomy|otomy|plasty|ologist))\b/i;

/** Something is wrong, and nothing says what. No exercise can be called safe for it. */
function isUnknownComplaint({ tokens, text, isAfterthought }: Clause): boolean {
  if (isAfterthought || !has(tokens, 'unknown')) return false;
  const isDenied = /^(no|none|nothing)\b/i.test(text);
  return !isDenied && (has(tokens, 'hurt') || MEDICAL_WORDING.test(text));
}

function recordClause(reading: Reading, clause: Clause): void {
  const { tokens, text, stance } = clause;
  if (!namesSubject(clause)) {
    const isAllClear =
      !has(tokens, 'unknown') &&
      (stance === 'denied' ||
        stance === 'fine' ||
        has(tokens, 'nothingToAvoid') ||
        NOTHING_TO_SAY.test(text));
    if (isAllClear) reading.remarks.push(`Noted: “${text}”`);
    else if (
      has(tokens, 'unknown') ||
      (!clause.isAfterthought && tokens.some(({ kind }) => kind !== 'filler'))
    )
      reading.notUnderstood.push(text);
    if (isUnknownComplaint(clause)) {
      const healthFlags = ['unknown complaint'];
      reading.preferences = mergePreferences(reading.preferences, { healthFlags });
    }
    return;
  }
  for (const token of tokens) {
    if (!('avoided' in token)) continue;
    const effects = effectsOf(token, clause);
    if (!effects) reading.notUnderstood.push(text);
    else if (effects.length === 0) reading.remarks.push(`Noted: “${text}”`);
    else if (token.guessed) reading.remarks.push(`Guessed the spelling of “${token.text}”`);
    reading.preferences = (effects ?? []).reduce(mergePreferences, reading.preferences);
  }
  reading.notUnderstood.push(...unknownRuns(tokens));
}

/** Reads the free text with the word list. When in doubt, it excludes. */
export function readInjuries(injuries: string): Reading {
  const text = injuries.trim();
  const reading: Reading = { preferences: noPreferences(), remarks: [], notUnderstood: [] };
  for (const clause of clausesOf(text)) recordClause(reading, clause);
  const { preferences, remarks, notUnderstood } = reading;
  const isSilent = [...Object.values(preferences), remarks, notUnderstood].flat().length === 0;
  return {
    preferences,
    remarks: [...new Set(remarks)],
    notUnderstood: text && isSilent ? [text] : [...new Set(notUnderstood)],
  };
}
