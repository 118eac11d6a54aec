import type { Nutrients } from '../food/usdaRecords';
import { imbalance } from './balance';
import { nutrientsOf, plus } from './nutrients';
import { servingOf, type Portion, type Serving } from './serving';

const BALANCE_MARGIN = 0.025;
const CALORIE_WEIGHT = 8000;
const MAX_MOVES = 80;

interface Move {
  portion: Portion;
  grams: number;
  addedDistortion: number;
}

function distortion({ idealGrams, stepGrams }: Portion, grams: number): number {
  return ((grams - idealGrams) / Math.max(idealGrams, 2 * stepGrams)) ** 2;
}

function possibleMoves(portions: readonly Portion[]): Move[] {
  const moves: Move[] = [];
  for (const portion of portions) {
    for (const grams of [portion.stepGrams, -portion.stepGrams]) {
      const moved = portion.grams + grams;
      if (moved < portion.minGrams || moved > portion.maxGrams) continue;
      moves.push({
        portion,
        grams,
        addedDistortion: distortion(portion, moved) - distortion(portion, portion.grams),
      });
    }
  }
  return moves;
}

const after = (day: Nutrients, { portion, grams }: Move): Nutrients =>
  plus(day, portion.ingredient.per100g, grams / 100);

/** The best single step or, failing that, the best trade of one step for another. */
function bestMoves(portions: readonly Portion[], penalty: (day: Nutrients) => number): Move[] {
  const day = nutrientsOf(portions);
  const moves = possibleMoves(portions);
  let best: Move[] = [];
  let lowest = penalty(day) - 1e-3;
  for (const move of moves) {
    const cost = penalty(after(day, move)) + move.addedDistortion;
    if (cost < lowest) [best, lowest] = [[move], cost];
  }
  if (best.length > 0) return best;

  const decreases = moves.filter(({ grams }) => grams < 0);
  for (const increase of moves.filter(({ grams }) => grams > 0)) {
    const increased = after(day, increase);
    for (const decrease of decreases) {
      const distorted = increase.addedDistortion + decrease.addedDistortion;
      if (distorted >= lowest || decrease.portion === increase.portion) continue;
      const cost = penalty(after(increased, decrease)) + distorted;
      if (cost < lowest) [best, lowest] = [[increase, decrease], cost];
    }
  }
  return best;
}

/**
 * Nudges portions by whole kitchen steps until the day meets its calories and balance, changing
 * each recipe as little as it can. Working in steps leaves nothing to round afterwards.
 */
export function fitPortions(servings: readonly Serving[], calories: number): Serving[] {
  const copies = servings.map(({ recipe, portions }) => ({
    recipe,
    portions: portions.map((portion) => ({ ...portion })),
  }));
  const portions = copies.flatMap((copy) => copy.portions);
  const penalty = (day: Nutrients): number =>
    CALORIE_WEIGHT * (day.kcal / calories - 1) ** 2 + 25 * imbalance(day, BALANCE_MARGIN);

  for (let count = 0; count < MAX_MOVES; count += 1) {
    const moves = bestMoves(portions, penalty);
    if (moves.length === 0) break;
    for (const move of moves) move.portion.grams += move.grams;
  }
  return copies.map((copy) => servingOf(copy.recipe, copy.portions));
}
