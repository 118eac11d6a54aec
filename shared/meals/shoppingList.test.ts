import { expect, it } from 'vitest';
import { shoppingList } from './shoppingList';

const planOf = (...meals) => ({ days: meals.map((items) => ({ meals: [{ items }] })) });

it('adds a food up across the week, and orders aisles as a shop does', () => {
  const rice = { food: 'White rice', aisle: 'Grains and pulses', grams: 65 };
  const onion = {
    food: 'Onion',
    aisle: 'Fruit and vegetables',
    grams: 60,
    soldAs: { unit: 'piece', grams: 110 },
  };
  expect(shoppingList(planOf([rice, onion], [rice, onion]))).toEqual([
    { aisle: 'Fruit and vegetables', items: [{ food: 'Onion', amount: '2', grams: 120 }] },
    { aisle: 'Grains and pulses', items: [{ food: 'White rice', amount: '130 g', grams: 130 }] },
  ]);
});

it.each([
  [3.5, undefined, '5 g'],
  [415, undefined, '450 g'],
  [1210, undefined, '1.3 kg'],
  [1530, { unit: 'ml', grams: 1.02 }, '1.5 L'],
  [35, { unit: 'slice', grams: 35 }, '1 slice'],
  [330, { unit: 'can', grams: 240 }, '2 cans (350 g needed)'],
])('rounds %d g sold as %j up to "%s"', (grams, soldAs, amount) => {
  const [aisle] = shoppingList(planOf([{ food: 'Food', aisle: 'Chilled', grams, soldAs }]));
  expect(aisle.items[0].amount).toBe(amount);
});
