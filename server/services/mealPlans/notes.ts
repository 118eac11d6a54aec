import type { MealPlan, MenuDay } from '@shared/meals/mealPlan';
import { bounded, capitalised, list } from '../plans/noteText';
import {
  DISH_KIND_NAMES,
  DISH_KINDS,
  ALLERGENS,
  withGroups,
  type FoodTerm,
} from './food/foodTerms';
import { INGREDIENT_BY_NAME } from './food/ingredients';
import type { Reading } from './freeText/readRestrictions';
import type { HealthFlag, Preferences } from './preferences';
import type { Verdict } from './validator/findings';

export interface FullReading extends Reading {
  /** The user's own words, which only a language model could read. */
  readByModel: string[];
}

const LOW_CALORIES = 1500;
const HIGH_FIBRE_GRAMS = 70;

const HEALTH_CAUTIONS: Record<Exclude<HealthFlag, 'allergy'>, string> = {
  pregnancy:
    'This menu is not adapted to pregnancy or breastfeeding, when needs and safe foods differ. See your midwife, doctor or dietitian before following it.',
  diabetes:
    'This menu is not adapted to diabetes or its medicines. See your doctor or dietitian before following it.',
  'kidney disease':
    'This menu is high in protein and potassium, which can be harmful with kidney disease. See your doctor or dietitian before following it.',
  'eating disorder':
    'Counting calories can be harmful with a past or present eating disorder. Please see your doctor or dietitian before following this menu.',
  'other condition':
    'This menu is not adapted to any medical condition or medicine. See your doctor or dietitian before following it.',
};

const cuisineName = (cuisine: string): string => cuisine.split(' ').map(capitalised).join(' ');

export function restrictionLabels({ diets, exclusions, avoidedCuisines }: Preferences): string[] {
  return [
    ...diets.map(capitalised),
    ...exclusions.map((term) => `No ${term === 'milk' ? 'milk or dairy' : term}`),
    ...avoidedCuisines.map((cuisine) => `No ${cuisineName(cuisine)} food`),
  ];
}

export function understoodNotes({ preferences, remarks }: Reading): string[] {
  const { likes, cuisines, maxMinutes, healthFlags } = preferences;
  return bounded([
    ...restrictionLabels(preferences),
    ...likes.map((term) => `Likes ${term}`),
    ...cuisines.map((cuisine) => `Likes ${cuisineName(cuisine)} food`),
    ...(maxMinutes === null ? [] : [`Meals in ${maxMinutes} minutes or less`]),
    ...healthFlags
      .filter((flag) => flag !== 'allergy')
      .map((flag) => `Mentions ${flag === 'other condition' ? 'a health condition' : flag}`),
    ...remarks,
  ]);
}

function isServed(term: FoodTerm, days: readonly MenuDay[]): boolean {
  const kind = DISH_KIND_NAMES.find((name) => name === term);
  return days.some(({ meals }) =>
    meals.some(({ name, items }) =>
      kind
        ? DISH_KINDS[kind].test(name)
        : items.some(({ food }) => INGREDIENT_BY_NAME.get(food)?.tags.has(term)),
    ),
  );
}

function healthCautions(
  { healthFlags }: Preferences,
  calories: number,
  days: readonly MenuDay[],
): string[] {
  const cautions = healthFlags.flatMap((flag) => (flag === 'allergy' ? [] : HEALTH_CAUTIONS[flag]));
  if (calories < LOW_CALORIES) {
    cautions.push(
      'Under 1,500 kcal a day is too little for many adults. See a doctor or dietitian before eating this little for long.',
    );
  }
  if (days.some(({ macros }) => macros.fibreG > HIGH_FIBRE_GRAMS)) {
    cautions.push(
      'Some days are very high in fibre. If you are not used to that, build up slowly and drink plenty of water.',
    );
  }
  return cautions;
}

function shoppingCautions(
  { diets, exclusions, healthFlags }: Preferences,
  days: readonly MenuDay[],
): string[] {
  const excludedGroups = withGroups(exclusions);
  const avoidsAllergen =
    healthFlags.includes('allergy') ||
    diets.some((diet) => diet.endsWith('-free')) ||
    [...ALLERGENS, 'shellfish' as const, 'seafood' as const].some((term) =>
      excludedGroups.has(term),
    );
  const cautions: [applies: boolean, text: string][] = [
    [
      avoidsAllergen,
      'Check the label of everything you buy: brands differ, and a menu cannot rule out traces of an allergen.',
    ],
    [
      diets.includes('vegan'),
      'A vegan diet needs vitamin B12 from a supplement or fortified foods.',
    ],
    [
      diets.includes('vegetarian') && isServed('cheese', days),
      'Choose cheese that is made with vegetarian rennet.',
    ],
    [diets.includes('halal'), 'Buy halal-certified meat and cheese.'],
    [
      diets.includes('kosher'),
      'Buy kosher-certified products. No meal mixes meat with dairy or fish; leave your usual wait between meat and dairy meals.',
    ],
  ];
  return cautions.filter(([applies]) => applies).map(([, text]) => text);
}

function unmetWishCautions({ likes, maxMinutes }: Preferences, days: readonly MenuDay[]): string[] {
  const cautions = likes
    .filter((term) => !isServed(term, days))
    .map(
      (term) =>
        `You asked for ${term}, but it did not fit this week's restrictions, budget and balance.`,
    );
  const slow = days
    .flatMap(({ meals }) => meals)
    .filter(({ minutes }) => minutes > (maxMinutes ?? Infinity));
  if (slow.length > 0) {
    cautions.push(
      `Too few dishes are that quick: ${slow.length} of the week's meals will take more than ${maxMinutes} minutes.`,
    );
  }
  return cautions;
}

function shortfallCautions(shortfalls: Verdict['shortfalls']): string[] {
  return [...new Set(shortfalls.map(({ detail }) => detail))].map((detail) => {
    const days = shortfalls.flatMap((found) =>
      found.detail === detail && found.day ? String(found.day) : [],
    );
    const when = days.length === 0 ? '' : ` on ${days.length === 1 ? 'day' : 'days'} ${list(days)}`;
    return `Your restrictions leave few dishes, so ${detail}${when}.`;
  });
}

/** Most serious first. */
export function cautionsFor(
  { calories, days }: Pick<MealPlan, 'calories' | 'days'>,
  { preferences, notUnderstood, readByModel }: FullReading,
  shortfalls: Verdict['shortfalls'],
): string[] {
  return bounded([
    ...healthCautions(preferences, calories, days),
    ...(notUnderstood.length > 0
      ? [
          'Some of your text was not understood, so the menu may not follow it. Check the ingredients yourself, or reword it.',
        ]
      : []),
    ...readByModel.map(
      (phrase) =>
        `“${phrase}” was interpreted by AI, which can be wrong. Check what was understood, and the ingredients.`,
    ),
    ...shoppingCautions(preferences, days),
    ...shortfallCautions(shortfalls),
    ...unmetWishCautions(preferences, days),
  ]);
}
