import type { IngredientId } from '../ingredients';

export const CUISINES = [
  'american',
  'british',
  'chinese',
  'french',
  'greek',
  'indian',
  'italian',
  'japanese',
  'korean',
  'mexican',
  'middle eastern',
  'nordic',
  'north african',
  'spanish',
  'thai',
  'vietnamese',
  'african',
  'caribbean',
] as const;
export type Cuisine = (typeof CUISINES)[number];

export type Course = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export interface Dish {
  id: string;
  name: string;
  course: Course;
  cuisine: Cuisine | null;
  /** From starting to eating, not counting an overnight soak. */
  minutes: number;
  /** Grams in one ordinary serving. */
  recipe: readonly (readonly [IngredientId, number])[];
  method: readonly string[];
  /** Batters and porridges only work if their ingredients grow together. */
  keepsRatio: boolean;
}

type Row = [
  name: string,
  cuisine: Cuisine | null,
  minutes: number,
  recipe: Partial<Record<IngredientId, number>>,
  method: string,
];

const RATIO_MATTERS =
  /pancake|porridge|overnight|bircher|pudding|chilla|socca|seitan|french toast/i;

function slug(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z -]/g, '')
    .replace(/ +/g, '-');
}

/**
 * Builds a course from one table row a dish. Each sentence of the method becomes a step. A method
 * that says to season gets salt and black pepper on its list, so that their sodium is counted.
 */
export function dishesOf(course: Course, rows: readonly Row[]): Dish[] {
  const salt = course === 'lunch' || course === 'dinner' ? 1 : 0.5;
  return rows.map(([name, cuisine, minutes, recipe, method]) => {
    const seasoning = /\bseason/i.test(method) ? { salt, blackPepper: 0.5 } : {};
    return {
      id: slug(name),
      name,
      course,
      cuisine,
      minutes,
      recipe: Object.entries({ ...recipe, ...seasoning }) as [IngredientId, number][],
      method: method.split(/(?<=\.) /),
      keepsRatio: RATIO_MATTERS.test(name),
    };
  });
}
