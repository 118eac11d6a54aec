import { expect, it } from 'vitest';
import { mealPlanRequestSchema } from './request';

const valid = { calories: 2000, restrictions: ['vegan', 'x'.repeat(500)], budget: 'low' };

it('allows 500 characters of free text beside the tick boxes', () => {
  expect(mealPlanRequestSchema.parse(valid)).toEqual(valid);
});

it.each([
  [{ calories: 1199 }, '1,200 to 4,500'],
  [{ calories: 4501 }, '1,200 to 4,500'],
  [{ calories: 2000.5 }, 'whole number'],
  [{ budget: 'lavish' }, 'low, medium or high'],
  [{ restrictions: ['x'.repeat(300), 'y'.repeat(201)] }, '500 characters'],
  [{ restrictions: Array(25).fill('vegan') }, 'at most 24'],
])('refuses bad request %#, naming the cause', (change, message) => {
  expect(
    mealPlanRequestSchema.safeParse({ ...valid, ...change }).error.issues[0].message,
  ).toContain(message);
});
