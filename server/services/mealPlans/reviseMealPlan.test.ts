import { describe, expect, it } from 'vitest';
import { redoDay, swapMeal, validateMenu } from '.';
import { noPreferences } from './preferences';
import { foodsOf, makePlan, planOf } from './testing/plans';

const FLAWLESS = { violations: [], shortfalls: [] };
const dishIdsOf = (day) => day.meals.map(({ dishId }) => dishId);

describe('swapping a meal', () => {
  it.each([
    [1200, ['vegan', 'gluten-free'], 'low'],
    [2300, [], 'medium'],
    [4500, ['vegetarian'], 'high'],
  ])(
    'changes that dish alone and keeps every rule at %i kcal',
    (calories, restrictions, budget) => {
      const plan = makePlan({ calories, restrictions, budget });
      const before = dishIdsOf(plan.days[2]);
      before.forEach((_, mealIndex) => {
        const swapped = planOf(swapMeal({ plan, day: 3, mealIndex, seed: mealIndex }));
        expect(dishIdsOf(swapped.days[2]).map((id, index) => id !== before[index])).toEqual(
          before.map((_, index) => index === mealIndex),
        );
        expect(swapped.days.filter(({ day }) => day !== 3)).toEqual(
          plan.days.filter(({ day }) => day !== 3),
        );
        expect(validateMenu(swapped, plan.preferences)).toEqual(FLAWLESS);
      });
    },
  );

  it('keeps what a language model added, swap after swap', () => {
    let plan = makePlan({}, { preferences: { exclusions: ['poultry'] } });
    for (let seed = 0; seed < 40; seed += 1) {
      plan = planOf(swapMeal({ plan, day: 1 + (seed % 7), mealIndex: seed % 5, seed }));
      expect(foodsOf(plan)).not.toMatch(/chicken|turkey/i);
    }
    expect(validateMenu(plan, plan.preferences)).toEqual(FLAWLESS);
  });

  it('reads the text again when the saved preferences have lost it', () => {
    const plan = { ...makePlan({ restrictions: ['no eggs'] }), preferences: noPreferences() };
    expect(
      planOf(swapMeal({ plan, day: 1, mealIndex: 0, seed: 1 })).preferences.exclusions,
    ).toEqual(['eggs']);
  });

  it('refuses a plan that breaks its own restrictions', () => {
    const plan = { ...makePlan(), restrictions: ['vegan'] };
    expect(swapMeal({ plan, day: 1, mealIndex: 0, seed: 1 })).toMatchObject({
      ok: false,
      cause: 'invalid_plan',
    });
  });

  it('refuses a meal that is not there', () => {
    expect(swapMeal({ plan: makePlan(), day: 1, mealIndex: 6, seed: 1 })).toMatchObject({
      ok: false,
      cause: 'no_alternative',
    });
  });
});

describe('redoing a day', () => {
  it('replaces all of its dishes, and leaves the rest of the plan untouched', () => {
    const plan = makePlan();
    const original = structuredClone(plan);
    const redone = planOf(redoDay({ plan, day: 7, seed: 1 }));
    expect(dishIdsOf(redone.days[6]).filter((id) => dishIdsOf(plan.days[6]).includes(id))).toEqual(
      [],
    );
    expect(redone.days.slice(0, 6)).toEqual(plan.days.slice(0, 6));
    expect(validateMenu(redone, plan.preferences)).toEqual(FLAWLESS);
    expect(plan).toEqual(original);
  });
});
