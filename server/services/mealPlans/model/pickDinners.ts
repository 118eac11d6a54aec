import { DAYS_IN_PLAN } from '@shared/meals/mealPlan';
import type { Ask } from '../../languageModel';
import type { ShortlistedDinner } from '../dinnerShortlist';
import type { Preferences } from '../preferences';
import { dinnerQuestion, shortNames } from './questions';

/** Side dishes are left off where that is clear, since each word costs time. */
function namesOf(dinners: readonly ShortlistedDinner[]): string[] {
  const names = dinners.map(({ name }) => name);
  const mains = names.map((name) => name.replace(/ with .*/, ''));
  return new Set(mains).size === names.length ? mains : names;
}

/** The ids of the dinners that the model chose, one for each night; none if it gave no answer. */
export async function pickDinners(
  shortlist: readonly ShortlistedDinner[],
  { likes, cuisines }: Preferences,
  ask: Ask,
): Promise<string[]> {
  const nights = Array.from({ length: DAYS_IN_PLAN }, (_, night) =>
    shortlist.filter((_dinner, rank) => rank % DAYS_IN_PLAN === night),
  ).filter((dinners) => dinners.length > 1);
  if (nights.length === 0) return [];
  const wishes = [...likes, ...cuisines.map((cuisine) => `${cuisine} food`)];
  const answer = await ask(dinnerQuestion(wishes, nights.map(namesOf)));
  return nights.flatMap((dinners, night) => {
    const picked = shortNames(namesOf(dinners)).indexOf(answer?.dinners[night] ?? '');
    return dinners[picked]?.id ?? [];
  });
}
