import { expect, it } from 'vitest';
import { INGREDIENTS } from '../food/ingredients';
import { portionText } from './portionText';

it.each([
  ['egg', 100, '2 large eggs (100 g)'],
  ['banana', 60, '½ medium (60 g)'],
  ['rice', 95, '95 g dry (about ½ cup)'],
  ['chicken', 170, '170 g raw (about 6 oz)'],
  ['potato', 320, '320 g raw (about 1½ medium)'],
  ['oliveOil', 5, '5 g (about 1 tsp)'],
  ['oliveOil', 15, '15 g (about 1 tbsp)'],
  ['cumin', 1, '1 g (about ½ tsp)'],
])('writes %s at %d g as "%s"', (id, grams, text) => {
  expect(portionText(INGREDIENTS[id].measure, grams)).toBe(text);
});
