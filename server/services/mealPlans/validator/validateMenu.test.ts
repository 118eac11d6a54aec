import { describe, expect, it } from 'vitest';
import { INGREDIENTS } from '../food/ingredients';
import { portionText } from '../planner/portionText';
import { noPreferences } from '../preferences';
import { makePlan } from '../testing/plans';
import { checkBalance } from './balance';
import { checkItem } from './items';
import { brokenRestrictions } from './restrictions';
import { validateMenu } from './validateMenu';

const goodPlan = makePlan();

function item(id, grams = INGREDIENTS[id].measure.stepGrams) {
  const { name, ndbNo, per100g, measure } = INGREDIENTS[id];
  return {
    food: name,
    ndbNo,
    grams,
    portion: portionText(measure, grams),
    kcal: Math.round((per100g.kcal * grams) / 100),
  };
}

function verdictAfter(spoil) {
  const plan = structuredClone(goodPlan);
  spoil(plan, plan.days[0].meals);
  return validateMenu(plan, plan.preferences);
}

describe('the validator', () => {
  it.each([
    ['calories', (plan) => (plan.calories += 60)],
    ['shape', (plan) => plan.days.pop()],
    ['shape', (_, meals) => (meals[0].slot = 'snack')],
    ['repeat', (_, meals) => (meals[1].dishId = meals[0].dishId)],
    ['figures', (_, meals) => (meals[0].kcal += 1)],
    ['figures', (_, meals) => (meals[0].macros.proteinG += 2)],
    ['figures', (plan) => (plan.days[0].macros.sodiumMg -= 50)],
    ['food', (_, meals) => (meals[0].dishId = 'mystery')],
    ['portion', (_, meals) => meals[0].items.push(item('rice', 140), item('pasta', 150))],
    ['restriction', (plan) => plan.preferences.diets.push('vegan')],
  ])('catches a %s violation', (rule, spoil) => {
    expect(verdictAfter(spoil).violations.map((found) => found.rule)).toContain(rule);
  });

  it('catches both lapses in variety', () => {
    const { shortfalls } = verdictAfter((plan, meals) =>
      plan.days.forEach((day) => Object.assign(day, plan.days[0], { day: day.day, meals })),
    );
    expect(shortfalls.map(({ rule }) => rule)).toEqual(['variety', 'variety']);
  });

  it.each([
    ['food', { ...item('soyMilk'), ndbNo: INGREDIENTS.milk.ndbNo }],
    ['food', { ...item('rice'), food: 'Zorblax' }],
    ['figures', { ...item('rice', 60), kcal: 78 }],
    ['portion', item('egg', 75)],
    ['portion', item('rice', 63)],
    ['portion', item('chicken', 400)],
    ['portion', { ...item('rice', 60), portion: '80 g dry' }],
    ['portion', { ...item('rice', 60), portion: '60 g' }],
    ['portion', { ...item('egg', 100), portion: '3 large eggs (100 g)' }],
  ])('catches a %s violation in an item', (rule, spoilt) => {
    expect(checkItem(spoilt).map((found) => found.rule)).toEqual([rule]);
  });

  it.each([
    [{ diets: ['vegetarian'] }, ['parmesan']],
    [{ diets: ['vegetarian'] }, ['fishSauce']],
    [{ diets: ['vegan'] }, ['honey']],
    [{ diets: ['pescatarian'] }, ['chicken']],
    [{ diets: ['lactose-free'] }, ['whey']],
    [{ diets: ['gluten-free'] }, ['soySauce']],
    [{ diets: ['gluten-free'] }, ['oats']],
    [{ diets: ['halal'] }, ['porkLoin']],
    [{ diets: ['kosher'] }, ['prawns']],
    [{ diets: ['kosher'] }, ['chicken', 'yogurt']],
    [{ exclusions: ['tree nuts'] }, ['almondMilk']],
    [{ exclusions: ['celery'] }, ['stock']],
    [{ exclusions: ['soup'] }, ['redLentils']],
    [{ avoidedCuisines: ['middle eastern'] }, ['redLentils']],
  ])('finds that %j rules out %j', (preferences, ids) => {
    const meal = {
      name: 'Red lentil and carrot soup',
      dishId: 'red-lentil-and-carrot-soup',
      items: ids.map((id) => item(id)),
    };
    expect(brokenRestrictions(meal, noPreferences())).toEqual([]);
    expect(brokenRestrictions(meal, { ...noPreferences(), ...preferences })).toHaveLength(1);
  });

  it.each([
    ['protein is below', 'rice'],
    ['protein is above', 'chicken'],
    ['fat is below', 'rice'],
    ['fat is above', 'walnuts'],
    ['saturated fat', 'cheddar'],
    ['fibre', 'chicken'],
    ['sodium', 'soySauce'],
  ])('reports "%s" for a day of %s', (detail, id) => {
    expect(checkBalance([item(id, 300)]).some((found) => found.detail.startsWith(detail))).toBe(
      true,
    );
  });
});
