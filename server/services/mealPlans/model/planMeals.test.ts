import { describe, expect, it } from 'vitest';
import { createEngine } from '../../languageModel';
import { patient, scriptedModel } from '../../languageModel/testing/standIns';
import { redoDay } from '../reviseMealPlan';
import { foodsOf, makePlan, mealsOf, planOf } from '../testing/plans';
import { validateMenu } from '../validator/validateMenu';
import { planMeals } from './planMeals';

const lastOfEachNight = ({ dinners }) => ({
  dinners: dinners.prefixItems.map((night) => night.enum.at(-1)),
});

/** Plans with a model that gives these two answers about any phrase. */
async function planWith(restrictions, subject, plain, pick = () => 'No idea') {
  const model = scriptedModel(({ schema: { properties } }) =>
    properties.dinners ? pick(properties) : { subject, plain },
  );
  const request = { calories: 2000, restrictions, budget: 'medium', seed: 1 };
  const plan = planOf(await planMeals(request, createEngine(model), patient));
  return { plan: { ...plan, createdAt: new Date(0).toISOString() }, prompts: model.prompts };
}

describe('reading with a model', () => {
  it('follows two answers that agree, and says whose reading it is', async () => {
    const { plan } = await planWith(['no gouda'], 'cheese', 'no cheese');
    expect(plan).toMatchObject({ madeWith: 'model', understood: ['No cheese'], notUnderstood: [] });
    expect(foodsOf(plan)).not.toMatch(/cheese|feta|cheddar/i);
    expect(plan.cautions).toContainEqual(expect.stringContaining('“no gouda” was interpreted'));

    const revised = planOf(redoDay({ plan, day: 2, seed: 2 }));
    expect(revised).toMatchObject({ understood: plan.understood, cautions: plan.cautions });
  });

  it.each([
    ['no brisket', 'beef', 'no meat', ['No beef']],
    ['no gouda', 'cheese', 'no cheddar', ['No cheese']],
    ['love chicken and ribeye', 'beef', 'beef', ['Likes chicken', 'Likes beef']],
    ['pas de porc', 'pork', 'no pork', ['No pork']],
    ['love Sichuan cooking', 'Chinese', 'love Chinese food', ['Likes Chinese food']],
    ['estoy embarazada', 'pregnant', 'pregnant', ['Mentions pregnancy']],
  ])('reads "%s"', async (text, subject, plain, understood) => {
    expect((await planWith([text], subject, plain)).plan.understood).toEqual(understood);
  });

  it('follows a reading of an allergy but keeps the warning', async () => {
    const { plan } = await planWith(['allergic to flounder'], 'fish', 'allergic to fish');
    expect(plan).toMatchObject({
      understood: ['No fish'],
      notUnderstood: ['allergic to flounder'],
    });
  });

  it.each([
    ['admits to not knowing', 'no zorblax', 'nonsense', 'unknown'],
    ['guesses two different foods', 'no zorblax', 'onions', 'no cheese'],
    ['echoes the word', 'no zorblax', 'zorblax', 'no zorblax'],
    ['writes prose', 'no zorblax', 'buy cheese pills', 'no cheese pills'],
    ['turns a ban into a like', 'no gouda', 'cheese', 'love cheese'],
    ['turns a like into a ban', 'love chicken and ribeye', 'beef', 'no beef'],
    ['would take a liked food away', 'I love salmon. No zorblax', 'fish', 'no fish'],
    ['would leave no menu', 'no zorblax', 'vegetables', 'no vegetables'],
    ['writes a number', 'zorblax', '5 minutes', '5 minutes'],
    ['would lift an exclusion', 'no eggs. Zorblax', 'eggs are fine', 'eggs are fine'],
  ])("gives the planner's own menu when the model %s", async (_name, text, subject, plain) => {
    const { plan } = await planWith([text], subject, plain);
    expect(plan).toEqual(makePlan({ restrictions: [text] }));
  });

  it('asks about nothing that the word list read, and about three phrases at most', async () => {
    const text = 'no peanuts. no aaa. no bbb. no ccc. no ddd';
    const { prompts } = await planWith([text], 'nonsense', 'unknown');
    expect(prompts.slice(0, -1).map(({ input }) => input)).toEqual(['no aaa', 'no bbb', 'no ccc']);
    expect(prompts.at(-1).input).not.toContain('aaa');
  });
});

describe('picking dinners with a model', () => {
  it('serves its picks within every rule', async () => {
    const { plan, prompts } = await planWith(['vegan', 'no peanuts'], '', '', lastOfEachNight);
    const dinners = mealsOf(plan).filter(({ slot }) => slot === 'dinner');
    const picks = lastOfEachNight(prompts[0].schema.properties).dinners;
    expect(plan.madeWith).toBe('model');
    expect(dinners.map(({ name }) => name)).toContainEqual(expect.stringContaining(picks[0]));
    expect(validateMenu(plan, plan.preferences)).toEqual({ violations: [], shortfalls: [] });
  });

  it.each([1200, 2000, 3000, 4500])(
    'adds no caution and few foods at %i kcal',
    async (calories) => {
      const request = { calories, restrictions: ['vegetarian'], budget: 'low', seed: calories };
      const model = scriptedModel(({ schema }) => lastOfEachNight(schema.properties));
      const plan = planOf(await planMeals(request, createEngine(model), patient));
      const countFoods = (menu) => new Set(foodsOf(menu).split('\n')).size;
      expect(makePlan(request).cautions).toEqual(expect.arrayContaining(plan.cautions));
      expect(countFoods(plan)).toBeLessThanOrEqual(1.1 * countFoods(makePlan(request)));
    },
  );

  it('ignores picks from outside the shortlist', async () => {
    const { plan } = await planWith(['vegan'], '', '', () => ({ dinners: Array(7).fill('Steak') }));
    expect(plan).toEqual(makePlan({ restrictions: ['vegan'] }));
  });
});
