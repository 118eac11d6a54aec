import { AI_DISCLAIMER } from '@shared/plans/disclaimer';
import type { SplitRequest } from '@shared/splits/request';
import type { Exclusions, Split, SplitSheet } from '@shared/splits/split';
import type { Verdict } from '@shared/splits/validator/findings';
import { validateSplit } from '@shared/splits/validator/validateSplit';
import { noPlan, type NoPlan } from '../plans/noPlan';
import { bounded } from '../plans/noteText';
import { seededRandom } from '../plans/random';
import { guidanceFor } from './guidance';
import { cautionsFor, leftOutNotes, understoodNotes } from './notes';
import type { Brief } from './planner/brief';
import { layoutFor, type Layout } from './planner/layout';
import { planWeek } from './planner/planWeek';
import { readRequest, type SplitProposal } from './readRequest';

export type NoSplitCause =
  /** The text rules out every exercise for the place. */
  | 'no_safe_exercises'
  /** There are safe exercises, but no week of them meets the rules. */
  | 'rules_unmet';

export type SplitResult = { ok: true; split: Split } | NoPlan<NoSplitCause>;

const ATTEMPTS = 8;
const ADVICE = 'Try fewer days or another place, or ask a physiotherapist for a programme.';

interface Week extends Verdict {
  sheets: SplitSheet[];
}

/** The first valid week that fills its time, or failing that the first valid one. */
function validWeek(
  brief: Brief,
  layout: Layout,
  exclusions: Exclusions,
  seed: number,
): Week | undefined {
  const random = seededRandom(seed);
  let fallback: Week | undefined;
  for (let attempt = 0; attempt < ATTEMPTS; attempt += 1) {
    // Preferred lifts may be what breaks a rule, so the later attempts do without them.
    const preferredIds = attempt < ATTEMPTS / 2 ? brief.preferredIds : [];
    const sheets = planWeek({ ...brief, preferredIds }, layout, random);
    const week = { sheets, ...validateSplit(sheets, brief.request, exclusions) };
    if (week.violations.length > 0) continue;
    if (brief.isGentle || !week.shortfalls.some(({ rule }) => rule === 'time')) return week;
    fallback ??= week;
  }
  return fallback;
}

/** Plans a week. The same request, seed and proposal give the same split. */
export function generateSplit(
  request: SplitRequest & { seed: number },
  proposal?: SplitProposal,
): SplitResult {
  const { reading, exclusions, brief } = readRequest(request, proposal);
  if (brief.pool.length === 0)
    return noPlan(
      'no_safe_exercises',
      `What you wrote rules out every exercise for this place. ${ADVICE}`,
    );

  const layout = layoutFor(brief);
  const week = validWeek(brief, layout, exclusions, request.seed);
  if (!week) {
    const doctor = brief.isGentle ? 'See a doctor before you exercise. ' : '';
    return noPlan(
      'rules_unmet',
      `${doctor}Too few safe exercises are left for ${request.daysPerWeek} different workouts. ${ADVICE}`,
    );
  }

  const { sheets, shortfalls } = week;
  return {
    ok: true,
    split: {
      sheets,
      madeWith: proposal ? 'model' : 'planner',
      understood: understoodNotes(reading),
      notUnderstood: bounded(reading.notUnderstood),
      cautions: cautionsFor(reading, brief, week),
      disclaimer: AI_DISCLAIMER,
      ...guidanceFor(brief, layout, week),
      leftOut: leftOutNotes(exclusions, brief, shortfalls),
      seeDoctorFirst: brief.isGentle,
      exclusions,
    },
  };
}
