import { isCompound } from '@shared/exercises';
import type { SplitRequest } from '@shared/splits/request';
import type { Weekday } from '@shared/splits/split';
import { seededRandom } from '../plans/random';
import { candidatesFor, ranked } from './planner/choose';
import { layoutFor } from './planner/layout';
import type { DayKind } from './planner/slots';
import type { ProposedPreferences } from './preferences';
import { readRequest } from './readRequest';

const MAIN_LIFTS_A_DAY = 2;
const CHOICES_A_LIFT = 4;

export interface ShortlistedDay {
  dayLabel: Weekday;
  kind: DayKind;
  /** For each of the day's main lifts, the exercises that could be it, best first. */
  lifts: { id: string; name: string }[][];
}

/** Safe main lifts for each lifting day, for a language model to pick from. */
export function liftShortlist(
  request: SplitRequest & { seed: number },
  preferences?: ProposedPreferences,
): ShortlistedDay[] {
  const { brief } = readRequest(request, { preferences });
  const random = seededRandom(request.seed);
  return layoutFor(brief)
    .days.map(({ weekday, kind, slots }) => ({
      dayLabel: weekday,
      kind,
      lifts: slots
        .slice(0, MAIN_LIFTS_A_DAY)
        .map((slot) =>
          ranked(candidatesFor({ ...slot, essential: false }, brief), random)
            .filter(isCompound)
            .slice(0, CHOICES_A_LIFT)
            .map(({ id, name }) => ({ id, name })),
        )
        .filter((choices) => choices.length > 0),
    }))
    .filter(({ lifts }) => lifts.length > 0);
}
