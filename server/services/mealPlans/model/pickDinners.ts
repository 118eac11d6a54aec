import { DAYS_IN_PLAN } from '@shared/meals/mealPlan';
import type { Ask } from '../../languageModel';
import type { ShortlistedDinner } from '../dinnerShortlist';
import type { Preferences } from '../preferences';
import { dinnerQuestion } from './questions';

/** Dish ids by name. Side dishes are left off where that is clear, since each word costs time. */
function byName(dinners: readonly ShortlistedDinner[]): Map<string, string> {
  const short = new Map(dinners.map(({ name, id }) => [name.replace(/ with .*/, ''), id]));
  return short.size === dinners.length ? short : new Map(dinners.map(({ name, id }) => [name, id]));
}

/** The ids of the dinners that the model chose, one for each night; none if it gave no answer. */
export async function pickDinners(
  shortlist: readonly ShortlistedDinner[],
  { likes, cuisines }: Preferences,
  ask: Ask,
): Promise<string[]> {
  const nights = Array.from({ length: DAYS_IN_PLAN }, (_, night) =>
    byName(shortlist.filter((_dinner, rank) => rank % DAYS_IN_PLAN === night)),
  ).filter((choices) => choices.size > 1);
  if (nights.length === 0) return [];
  const names = nights.map((choices) => [...choices.keys()]);
  const wishes = [...likes, ...cuisines.map((cuisine) => `${cuisine} food`)];
  const answer = await ask(dinnerQuestion(wishes, names));
  return answer?.dinners.flatMap((name, night) => nights[night]?.get(name) ?? []) ?? [];
}
