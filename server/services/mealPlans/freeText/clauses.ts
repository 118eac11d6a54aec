import { tokenise, type Token } from './tokens';

export type Stance = 'allergy' | 'avoid' | 'like' | 'fine';
type Link = 'start' | 'comma' | 'and' | 'but' | 'except' | 'cue';

/** A stretch of text that takes one stance on the foods in it. */
export interface Clause {
  text: string;
  tokens: Token[];
  /** What joins it to the clause before. */
  link: Link;
  stance: Stance;
  /** The stance was stated, here or at the head of its list, and is not just the default. */
  isCued: boolean;
  /** It takes back an earlier like, as in "…but I'm allergic". */
  retracts: boolean;
}

type Kind = Token['kind'];

const SUBJECTS: readonly Kind[] = ['food', 'cuisine'];
const FACTS: readonly Kind[] = [...SUBJECTS, 'diet', 'health', 'time', 'nothingToAvoid'];
const LEADING_CUES: readonly Kind[] = ['avoid', 'allergic', 'like'];
const ALLERGY_CUES: readonly Kind[] = ['allergic', 'allergyAfter'];
const AVOID_CUES: readonly Kind[] = ['avoid', 'avoidAfter', 'free'];
const WARNINGS: readonly Kind[] = [...ALLERGY_CUES, ...AVOID_CUES];

const has = (tokens: readonly Token[], kinds: readonly Kind[]): boolean =>
  tokens.some((token) => kinds.includes(token.kind));

export const statesFact = ({ tokens }: Clause): boolean => has(tokens, FACTS);
export const warns = ({ tokens }: Clause): boolean => has(tokens, WARNINGS);

/** Only foods, as in the middle of a list. */
const isBare = ({ tokens }: Clause): boolean =>
  tokens.every(({ kind }) => kind === 'filler' || SUBJECTS.includes(kind));

/** The cue comes after the foods, as in "walnuts are dangerous". */
function hasTrailingCue({ tokens }: Clause): boolean {
  const subjectAt = tokens.findIndex(({ kind }) => SUBJECTS.includes(kind));
  return (
    subjectAt >= 0 &&
    !has(tokens.slice(0, subjectAt), [...LEADING_CUES, 'fine']) &&
    has(tokens.slice(subjectAt), [...WARNINGS, 'fine', 'unknown'])
  );
}

/** The field is for restrictions, so a food is avoided unless its clause is clearly in favour. */
function ownStance(tokens: readonly Token[], link: Link): Stance {
  if (has(tokens, ALLERGY_CUES)) return 'allergy';
  if (has(tokens, AVOID_CUES) || link === 'except') return 'avoid';
  if (!has(tokens, ['food'])) return 'like';
  if (has(tokens, ['unknown'])) return 'avoid';
  if (has(tokens, ['like'])) return 'like';
  return has(tokens, ['fine']) ? 'fine' : 'avoid';
}

function split(sentence: string): Clause[] {
  const groups: { link: Link; tokens: Token[] }[] = [{ link: 'start', tokens: [] }];
  const tokens = tokenise(sentence);
  tokens.forEach((token, index) => {
    const { kind } = token;
    const current = groups.at(-1);
    if (!current) return;
    if (kind === 'comma' || kind === 'and' || kind === 'but' || kind === 'except') {
      if (current.tokens.length > 0) groups.push({ link: kind, tokens: [] });
      else if (kind === 'but' || kind === 'except') current.link = kind;
      return;
    }
    // "love salmon hate eggs": a new cue with a food of its own starts a clause, unpunctuated.
    const next = tokens
      .slice(index + 1)
      .find((later) => later.kind !== 'filler' && !LEADING_CUES.includes(later.kind));
    const turns =
      LEADING_CUES.includes(kind) &&
      has(current.tokens, SUBJECTS) &&
      next &&
      SUBJECTS.includes(next.kind);
    // In "no fish like tuna", "like" gives an example, not a liking.
    const givesExample =
      token.text.toLowerCase() === 'like' && current.tokens.at(-1)?.kind !== 'filler';
    if (turns && !givesExample) groups.push({ link: 'cue', tokens: [token] });
    else current.tokens.push(token);
  });
  return groups.flatMap(({ link, tokens: own }) => {
    const [first, last] = [own[0], own.at(-1)];
    if (!first || !last) return [];
    const text = sentence.slice(first.start, last.start + last.text.length);
    const isCued = link === 'except' || has(own, [...WARNINGS, 'like', 'fine']);
    return [{ text, tokens: own, link, stance: ownStance(own, link), isCued, retracts: false }];
  });
}

const continuesList = ({ link }: Clause): boolean => link === 'comma' || link === 'and';

const approves = ({ stance }: Clause): boolean => stance === 'like' || stance === 'fine';

function inheritsFrom(previous: Clause, clause: Clause): boolean {
  // An allergy also reaches down a list that is written one food to a line.
  if (!continuesList(clause))
    return (
      clause.link === 'start' &&
      previous.stance === 'allergy' &&
      isBare(clause) &&
      has(clause.tokens, ['food'])
    );
  if (!previous.isCued || !has(previous.tokens, SUBJECTS)) return false;
  if (previous.stance === 'fine' && clause.link === 'comma') return false;
  // "no fish, like tuna" gives an example of what is avoided.
  return isBare(clause) || (!approves(previous) && clause.tokens[0]?.text.toLowerCase() === 'like');
}

/** "allergic to eggs, soy and fish": the head of a list speaks for the rest. */
function carryForward(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (!previous || !inheritsFrom(previous, clause)) return;
    clause.stance = previous.stance;
    clause.isCued = true;
  });
}

/** "walnuts and almonds are dangerous": a verdict at the end of a list speaks for it too. */
function carryBack(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    if (!hasTrailingCue(clause)) return;
    let later = clause;
    for (const earlier of clauses.slice(0, index).reverse()) {
      const sharesFree = later.link === 'and' && has(clause.tokens, ['free']);
      if (!continuesList(later) || !(isBare(earlier) || sharesFree)) return;
      // Permission reaches less far than a warning: only over "and", and never over another cue.
      if (approves(clause) && (later.link !== 'and' || earlier.isCued)) return;
      if (earlier.stance !== 'allergy' && has(earlier.tokens, ['food']))
        earlier.stance = clause.stance;
      later = earlier;
    }
  });
}

/** "I love peanuts but they make me ill": an afterthought with no food of its own undoes a like. */
function applyAfterthoughts(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const { tokens, link } = clause;
    const namesUnknownFood =
      tokens.at(-1)?.kind === 'unknown' &&
      /^(no|hate|allergic to) /i.test(clause.text) &&
      !has(tokens, ['pronoun']);

    const isDoubt =
      warns(clause) || (has(tokens, ['unknown']) && (link === 'but' || has(tokens, ['pronoun'])));
    if (has(tokens, SUBJECTS) || namesUnknownFood || !isDoubt) return;
    if (has(tokens, ['diet', 'time'])) return;
    for (const earlier of clauses.slice(0, index).reverse()) {
      if (!has(earlier.tokens, ['food'])) return;
      if (earlier.stance !== 'allergy')
        earlier.stance = clause.stance === 'allergy' ? 'allergy' : 'avoid';
      clause.retracts = true;
      if (!isBare(earlier) || !continuesList(earlier)) return;
    }
  });
}

/** Splits free text into clauses and works out how far each "no" or "love" reaches. */
export function clausesOf(text: string): Clause[] {
  // A heading such as "Allergies:" belongs with the line below it.
  const clauses = text
    .replace(/:\s+/g, ': ')
    .split(/[.;!?\n]+/)
    .flatMap(split);
  carryForward(clauses);
  carryBack(clauses);
  applyAfterthoughts(clauses);
  return clauses;
}
