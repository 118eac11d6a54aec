import { describe, expect, it } from 'vitest';
import { tokenise } from '../freeText/tokens';
import { allowedRecipes } from '../planner/allowedRecipes';
import { sittingsFor } from '../planner/dayLayout';
import { servingFor } from '../planner/serving';
import { noPreferences } from '../preferences';
import { DISH_BY_ID, DISHES } from './dishes';
import { DISH_KIND_NAMES, FOOD_TERMS } from './foodTerms';
import { INGREDIENT_BY_NAME, INGREDIENTS, STAND_INS } from './ingredients';
import { USDA_RECORDS } from './usdaRecords';

const ingredients = Object.values(INGREDIENTS);
const recipes = allowedRecipes(noPreferences());

describe('ingredients', () => {
  it('have unique names, and are all used', () => {
    expect(INGREDIENT_BY_NAME.size).toBe(ingredients.length);
    const used = [
      ...DISHES.flatMap(({ recipe }) => recipe.map(([id]) => id)),
      ...Object.values(STAND_INS).flat(),
    ];
    expect(Object.keys(INGREDIENTS).filter((id) => !used.includes(id))).toEqual([]);
    expect(new Set(ingredients.map(({ ndbNo }) => ndbNo))).toEqual(
      new Set(Object.keys(USDA_RECORDS)),
    );
  });

  it('have calories that roughly follow from their macros', () => {
    for (const { name, per100g, role } of ingredients) {
      if (role === 'seasoning') continue;
      const estimate = 4 * per100g.proteinG + 4 * per100g.carbsG + 9 * per100g.fatG;
      expect(Math.abs(estimate - per100g.kcal), name).toBeLessThan(10 + 0.15 * per100g.kcal);
    }
  });

  it.each([
    [/^(cheese|milk|yogurt)|whey/i, 'milk'],
    [/^egg,|noodles, egg|mayonnaise/i, 'eggs'],
    [/^fish|sauce, fish/i, 'fish'],
    [/^crustaceans/i, 'crustaceans'],
    [/^mollusks/i, 'molluscs'],
    [/chicken|turkey|^beef|^pork|^lamb/i, 'meat'],
    [/^nuts|almond/i, 'tree nuts'],
    [/peanut/i, 'peanuts'],
    [/sesame|hummus/i, 'sesame'],
    [/soy|tofu|tempeh|miso|edamame/i, 'soy'],
    [/\bwheat|barley|\brye|bulgur|couscous|^pasta, dry|broth/i, 'gluten'],
    [/celery|broth/i, 'celery'],
    [/mustard|mayonnaise|curry/i, 'mustard'],
    [/sulfured|raisins|vinegar/i, 'sulphites'],
    [/parmesan/i, 'animal rennet'],
  ])('that USDA describes as %s are tagged %s', (pattern, tag) => {
    const matching = ingredients.filter(({ ndbNo }) =>
      pattern.test(USDA_RECORDS[ndbNo].description),
    );
    expect(matching.length).toBeGreaterThan(0);
    expect(matching.filter(({ tags }) => !tags.has(tag)).map(({ name }) => name)).toEqual([]);
  });

  it('are called gluten-free where the ordinary kind is not', () => {
    const suspects = ingredients.filter(
      ({ name, tags }) =>
        /oats|tamari|soy sauce|pasta|bread|tortilla|baking powder/i.test(name) &&
        !tags.has('gluten'),
    );
    for (const { name } of suspects) expect(name).toMatch(/gluten-free/i);
  });

  it('leave no term of the vocabulary without a food or a dish', () => {
    const tags = [...ingredients, ...recipes].flatMap(({ tags }) => [...tags]);
    expect(FOOD_TERMS.filter((term) => !tags.includes(term))).toEqual([]);
  });
});

describe('dishes', () => {
  it('number over 200, with unique ids', () => {
    expect(DISHES.length).toBeGreaterThan(200);
    expect(DISH_BY_ID.size).toBe(DISHES.length);
  });

  it('are written in kitchen amounts, within the limit for each food', () => {
    const odd = recipes.flatMap(({ name, lines }) =>
      lines
        .filter(
          ({ ingredient, grams }) =>
            grams > ingredient.maxGrams || grams % ingredient.measure.stepGrams !== 0,
        )
        .map(({ ingredient }) => `${name}: ${ingredient.name}`),
    );
    expect(odd).toEqual([]);
  });

  it('mention no food that is missing from their list', () => {
    const missing = recipes.flatMap(({ name, method, tags }) =>
      tokenise(`${name}, ${method.join(' ')}`)
        .filter(
          ({ kind, guessed, text }) =>
            kind === 'food' && !guessed && !/^(toast|spices|sweet|burrito|dal)$/i.test(text),
        )
        .filter(
          ({ terms }) =>
            terms.length > 0 &&
            !terms.some((term) => tags.has(term) || DISH_KIND_NAMES.includes(term)),
        )
        .map(({ text }) => `${name}: ${text}`),
    );
    expect(missing).toEqual([]);
  });

  it('use every listed food in their method', () => {
    const unused = recipes.flatMap(({ name, method, lines }) => {
      const text = method.join(' ').toLowerCase();
      return lines
        .filter(({ ingredient }) => ingredient.aisle !== 'Spices' || !/season|spices/.test(text))
        .filter(
          ({ ingredient }) =>
            ![...ingredient.name.toLowerCase().match(/[a-z]{3,}/g), ...ingredient.tags].some(
              (word) => text.includes(word),
            ),
        )
        .map(({ ingredient }) => `${name}: ${ingredient.name}`);
    });
    expect(unused).toEqual([]);
  });

  it('can each be served at some calorie level', () => {
    const sittings = [1200, 1600, 2000, 2600, 3300].flatMap(sittingsFor);
    const unservable = recipes.filter(
      (recipe) =>
        !sittings.some(
          (sitting) => sitting.slot === recipe.dish.course && servingFor(recipe, sitting),
        ),
    );
    expect(unservable.map(({ name }) => name)).toEqual([]);
  });

  it('name their stand-ins', () => {
    const adapted = allowedRecipes({ ...noPreferences(), diets: ['vegan', 'gluten-free'] });
    const porridge = adapted.find(({ dish }) => dish.id === 'apple-and-cinnamon-porridge');
    expect(porridge.name).toBe('Apple and cinnamon porridge (gluten-free)');
    expect(porridge.method[0]).toContain('soy milk');
    expect(adapted.flatMap(({ method }) => method).join()).not.toContain('soy sauce');
  });
});
