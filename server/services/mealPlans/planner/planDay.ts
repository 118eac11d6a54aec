import type { MenuDay } from '@shared/meals/mealPlan';
import type { Nutrients } from '../food/usdaRecords';
import { heaviness, imbalance } from './balance';
import type { Candidate, Opening } from './candidates';
import { fitPortions } from './fitPortions';
import { NO_NUTRIENTS, plus } from './nutrients';
import { printDay } from './print';
import type { Random } from '../../plans/random';
import type { Serving } from './serving';
import { weekFit } from './weekFit';

export interface DayOrder {
  day: number;
  calories: number;
  openings: readonly Opening[];
  otherDays: readonly MenuDay[];
  preferredDinnerIds?: readonly string[];
  random: Random;
}

interface Option {
  candidate: Candidate;
  score: number;
}

const TRIES = 10;
const GOOD_CALORIE_ERROR = 0.006;
const MAX_CALORIE_ERROR = 0.018;

function totalOf(servings: readonly Serving[]): Nutrients {
  return servings.reduce((sum, { nutrients }) => plus(sum, nutrients), NO_NUTRIENTS);
}

/** Eggs at three sittings or beans at four are within the rules, but nobody would plan them. */
function sameness(candidate: Candidate, others: readonly Candidate[]): number {
  let score = 0;
  for (const other of others) {
    if (other.serving.recipe.dish === candidate.serving.recipe.dish) return Infinity;
    for (const protein of candidate.proteins) if (other.proteins.includes(protein)) score += 1.8;
    for (const trait of candidate.traits) if (other.traits.includes(trait)) score += 1;
  }
  return score;
}

/** Fills each sitting in turn with the best dish given the others, until the choices settle. */
function chooseDishes(
  options: readonly Option[][],
  calories: number,
  balanceWeight: number,
): Serving[] | null {
  const chosen: (Candidate | undefined)[] = options.map(() => undefined);
  // The sitting with the fewest options goes first, so that no other takes its only dish.
  const order = [...options.entries()].sort(([, a], [, b]) => a.length - b.length);
  for (let round = 0; round < 3; round += 1) {
    for (const [index, choices] of order) {
      const others = chosen.filter(
        (other, at): other is Candidate => at !== index && other !== undefined,
      );
      const rest = totalOf(others.map(({ serving }) => serving));
      let lowest = Infinity;
      for (const { candidate, score } of choices) {
        if (score >= lowest) break;
        const day = plus(rest, candidate.serving.nutrients);
        const strain =
          round === 0
            ? 0
            : balanceWeight * (imbalance(day, 0.02) + 2 * Math.abs(day.kcal / calories - 1)) +
              9 * heaviness(day);
        const total = score + strain + sameness(candidate, others);
        if (total < lowest) [chosen[index], lowest] = [candidate, total];
      }
    }
  }
  const servings = chosen.flatMap((candidate) => candidate?.serving ?? []);
  return servings.length === options.length ? servings : null;
}

/**
 * Chooses a day's dishes and sizes them. Each try cares more about balance and less about taste.
 * Gives the best day that meets the calories, which may be unbalanced, or null if none does.
 */
export function planDay(order: DayOrder): MenuDay | null {
  const { day, calories, openings, random } = order;
  const fit = weekFit(day, order.otherDays, order.preferredDinnerIds ?? []);
  const scored = openings.map(({ slot, candidates }) =>
    candidates.map((candidate) => ({
      candidate,
      score: candidate.mismatch + fit(candidate, slot),
    })),
  );
  let best: { servings: Serving[]; fault: number } | null = null;
  for (let attempt = 0; attempt < TRIES && best?.fault !== 0; attempt += 1) {
    const options = scored.map((choices) =>
      choices
        .map(({ candidate, score }) => ({
          candidate,
          score: score + random() * (1.5 + 0.3 * attempt),
        }))
        .sort((a, b) => a.score - b.score),
    );
    const chosen = chooseDishes(options, calories, 8 * (attempt + 1));
    if (!chosen) continue;
    const servings = fitPortions(chosen, calories);
    const total = totalOf(servings);
    const calorieError = Math.abs(total.kcal / calories - 1);
    if (calorieError > MAX_CALORIE_ERROR) continue;
    const fault = 100 * imbalance(total, 0.01) + Math.max(0, calorieError - GOOD_CALORIE_ERROR);
    if (!best || fault < best.fault) best = { servings, fault };
  }
  return best && printDay(day, openings, best.servings);
}
