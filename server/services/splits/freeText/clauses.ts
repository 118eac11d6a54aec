import { SUBJECT_KINDS, tokenise, type Token } from './tokens';

/** `doubt` is a mention with no clear verdict, and is treated as a hurt. */
export type Stance = 'hurt' | 'doubt' | 'refused' | 'wished' | 'fine' | 'denied';

/** A stretch of text that takes one stance on what it names. */
export interface Clause {
  text: string;
  tokens: Token[];
  /** What joins it to the clause before. */
  link: 'start' | 'comma' | 'and' | 'but';
  stance: Stance;
  /** It has no subject of its own, and is a verdict on the clause before. */
  isAfterthought: boolean;
}

type Kind = Token['kind'];

export const has = (tokens: readonly Token[], ...kinds: readonly Kind[]): boolean =>
  tokens.some(({ kind }) => kinds.includes(kind));

export const namesSubject = ({ tokens }: Clause): boolean => has(tokens, ...SUBJECT_KINDS);

const isBare = ({ tokens }: Clause): boolean =>
  tokens.every(({ kind }) => ['filler', 'area', 'activity', 'equipment'].includes(kind));

/**
 * "No knee pain", "my back doesn't hurt", "not pregnant". Anything more in the clause, as in "no
 * squats knee pain", leaves it unclear what the "no" is about, and then it denies nothing.
 */
function isDenial(tokens: readonly Token[]): boolean {
  const kinds = tokens
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'filler' && kind !== 'pronoun')
    .join(' ');
  const isBelittled = tokens.some(({ text }) =>
    /^(too|very|that|always|much|serious|severe|only|just|bad|worse|now|after|since|with|when|while|during)$/i.test(
      text,
    ),
  );
  const isPlain =
    /^(area )*not (area )*hurt$|^not (condition|surgery)( condition| surgery)*( hurt)?$/.test(
      kinds,
    );
  return (
    (isPlain && !isBelittled) ||
    (/^not hurt( area)+$/.test(kinds) &&
      !tokens.some(({ text }) => /^(much|bad|worse|only|just|too)$/i.test(text)))
  );
}

/** The field is for injuries, so what it names is protected unless its clause is clearly in favour. */
function stanceOf(tokens: readonly Token[]): Stance {
  if (isDenial(tokens)) return 'denied';
  if (has(tokens, 'hurt', 'condition', 'surgery')) return 'hurt';
  if (has(tokens, 'not', 'avoid'))
    return has(tokens, 'fine', 'unknown') || (has(tokens, 'area') && has(tokens, 'avoid'))
      ? 'hurt'
      : 'refused';
  if (has(tokens, 'grow')) return 'wished';
  if (has(tokens, 'unknown')) return 'doubt';
  if (has(tokens, 'like')) return 'wished';
  return has(tokens, 'fine') ? 'fine' : 'doubt';
}

function split(sentence: string): Clause[] {
  const groups: Pick<Clause, 'link' | 'tokens'>[] = [{ link: 'start', tokens: [] }];
  for (const token of tokenise(sentence)) {
    const { kind } = token;
    if (kind === 'comma' || kind === 'and' || kind === 'but')
      groups.push({ link: kind, tokens: [] });
    else groups.at(-1)?.tokens.push(token);
  }
  return groups.flatMap(({ link, tokens }) => {
    const [first, last] = [tokens[0], tokens.at(-1)];
    if (!first || !last) return [];
    const text = sentence.slice(first.start, last.start + last.text.length);
    return [{ text, tokens, link, stance: stanceOf(tokens), isAfterthought: false }];
  });
}

/** "No barbells, cables or machines", "bigger arms and chest": the head speaks for the list. */
function carryForward(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (!previous || !namesSubject(previous) || !isBare(clause)) return;
    const isListed = clause.link === 'and' || clause.link === 'comma';
    // In "no squats, knee" and "love rows, knee" the area is the reason, not part of the list.
    const isSameKind = has(clause.tokens, 'area') === has(previous.tokens, 'area');
    if (isListed && isSameKind && ['refused', 'wished', 'hurt'].includes(previous.stance))
      clause.stance = previous.stance;
  });
}

/** "Knees and hips are fine": permission reaches back only over "and", and never over another cue. */
function carryBack(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (clause.link !== 'and' || clause.stance !== 'fine' || !namesSubject(clause)) return;
    if (
      previous?.stance === 'doubt' &&
      isBare(previous) &&
      previous.link !== 'but' &&
      /\bare\b/i.test(clause.text)
    )
      previous.stance = 'fine';
  });
}

/** "I love running but it hurts", "knee is fine except on stairs": what follows takes it back. */
function applyAfterthoughts(clauses: readonly Clause[]): void {
  clauses.forEach((clause, index) => {
    const { tokens, link, stance } = clause;
    const isWarning =
      ['hurt', 'doubt', 'refused'].includes(stance) && !has(tokens, 'nothingToAvoid');
    if (!isWarning || has(tokens, 'area', 'condition', 'surgery')) return;
    const refersBack =
      link === 'but' || has(tokens, 'pronoun') || (!namesSubject(clause) && stance === 'hurt');
    // "Love squats but no lunges" is two verdicts; "knee is fine but no lunges" is one.
    const previous = clauses[index - 1];
    if (
      !previous ||
      !refersBack ||
      (namesSubject(clause) && previous.stance === 'wished' && stance === 'refused')
    )
      return;
    for (const earlier of clauses.slice(0, index).reverse()) {
      if (!namesSubject(earlier)) return;
      earlier.stance = 'hurt';
      clause.isAfterthought = true;
      if (!isBare(earlier) || earlier.link === 'start') return;
    }
  });
}

/** Splits free text into clauses and works out how far each "no" or "fine" reaches. */
export function clausesOf(text: string): Clause[] {
  const clauses = text.split(/[.;!?\n]+|\s[-–—]+\s/).flatMap(split);
  carryForward(clauses);
  carryBack(clauses);
  applyAfterthoughts(clauses);
  return clauses;
}
