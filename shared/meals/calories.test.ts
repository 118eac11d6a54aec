import fc from 'fast-check';
import { expect, it } from 'vitest';

import { TODAY } from '../testing/builders';
import { ACTIVITY_FACTORS, parseCalories, suggestCalories } from './calories';

const suggest = (profile = {}, rest = {}) =>
  suggestCalories({
    profile: { heightCm: 175, birthYear: 1996, sex: 'male', ...profile },
    weightKg: 80,
    activity: 'light',
    goal: null,
    today: TODAY,
    ...rest,
  });

it('follows Mifflin-St Jeor', () => {
  expect(suggest()).toEqual({
    resting: 1749,
    maintenance: 2405,
    adjustment: 0,
    restraint: null,
    calories: 2400,
  });
  expect([suggest({ sex: 'female' }).resting, suggest({ sex: null }).resting]).toEqual([
    1583, 1666,
  ]);
});

it('allows for the goal, up to a limit', () => {
  const withGoal = (targetKg, kgPerWeek) => suggest({}, { goal: { targetKg, kgPerWeek } });
  expect(withGoal(76, -0.5)).toMatchObject({ adjustment: -550, calories: 1850, restraint: null });
  expect(withGoal(70, -2)).toMatchObject({ adjustment: -601, restraint: 'capped' });
  expect(withGoal(85, 0.25)).toMatchObject({ adjustment: 275, calories: 2700 });
  expect(withGoal(55, -0.5)).toMatchObject({
    adjustment: 0,
    calories: 2450,
    restraint: 'withheld',
  });
});

it('makes no estimate for a minor or from too little', () => {
  expect([suggest({ birthYear: 2009 }), suggest({ heightCm: null })]).toEqual([
    'under18',
    'incomplete',
  ]);
});

it('always suggests a figure that the form accepts', () => {
  const range = (min, max) => fc.integer({ min, max });
  const activity = fc.constantFrom(...Object.keys(ACTIVITY_FACTORS));
  const property = fc.property(
    range(20, 400),
    range(50, 272),
    range(-9, 9),
    activity,
    (weightKg, heightCm, rate, level) => {
      const goal = { targetKg: weightKg + rate, kgPerWeek: rate };
      const { calories } = suggest({ heightCm }, { weightKg, goal, activity: level });
      expect(parseCalories(String(calories)).ok).toBe(true);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

it('reads calories as people type them', () => {
  expect(['2000', ' 2,000 ', '2.000', '2 000'].map((text) => parseCalories(text).value)).toEqual([
    2000, 2000, 2000, 2000,
  ]);
  expect(['1199', '2000.5'].map((text) => parseCalories(text).problem)).toEqual([
    'outOfRange',
    'tooManyDecimals',
  ]);
});
