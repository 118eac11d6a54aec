import { GROUPS, withGroups, type FoodTerm } from '../food/foodTerms';
import type { Preferences } from '../preferences';

/** "Cheddar" and "cheese" agree on cheese. "Beef" and "meat" agree on beef: meat is too much to lose. */
function sharedFoods(one: readonly FoodTerm[], other: readonly FoodTerm[]): FoodTerm[] {
  const within = (terms: readonly FoodTerm[], kinds: readonly FoodTerm[]): FoodTerm[] =>
    terms.flatMap((term) =>
      kinds
        .filter((kind) => withGroups([term]).has(kind))
        .map((kind) => (GROUPS.some((group) => group === kind) ? term : kind)),
    );
  return [...new Set([...within(one, other), ...within(other, one)])];
}

function shared<Term>(one: readonly Term[], other: readonly Term[]): Term[] {
  return one.filter((term) => other.includes(term));
}

/** What a reading holds that `base` does not. */
export function beyond(base: Preferences, reading: Preferences): Preferences {
  const added = <Term>(known: readonly Term[], terms: readonly Term[]): Term[] =>
    terms.filter((term) => !known.includes(term));
  return {
    diets: added(base.diets, reading.diets),
    exclusions: added(base.exclusions, reading.exclusions),
    likes: added(base.likes, reading.likes),
    cuisines: added(base.cuisines, reading.cuisines),
    avoidedCuisines: added(base.avoidedCuisines, reading.avoidedCuisines),
    healthFlags: added(base.healthFlags, reading.healthFlags),
    maxMinutes: base.maxMinutes === null ? reading.maxMinutes : null,
  };
}

/** What two readings both say. */
export function agreement(one: Preferences, other: Preferences): Preferences {
  return {
    diets: shared(one.diets, other.diets),
    exclusions: sharedFoods(one.exclusions, other.exclusions),
    likes: sharedFoods(one.likes, other.likes),
    cuisines: shared(one.cuisines, other.cuisines),
    avoidedCuisines: shared(one.avoidedCuisines, other.avoidedCuisines),
    healthFlags: shared(one.healthFlags, other.healthFlags),
    maxMinutes: one.maxMinutes === other.maxMinutes ? one.maxMinutes : null,
  };
}

export function saysNothing({ maxMinutes, ...lists }: Preferences): boolean {
  return maxMinutes === null && Object.values(lists).every((list) => list.length === 0);
}
