import { describe, expect, it } from 'vitest';

import { bmiCategory, bmiOf, healthyRange, mayBeUnder18 } from './bmi';
import { displayed, feetAndInches, parseWeight, roundToTenth, weightRule } from './units';

describe('typed weights', () => {
  it('brings every pound value back unchanged, through JSON too', () => {
    for (let tenths = 441; tenths <= 8818; tenths++) {
      const kg = JSON.parse(JSON.stringify(parseWeight((tenths / 10).toFixed(1), 'lb').value));
      expect(displayed(kg, 'lb')).toBe(tenths / 10);
      expect(kg >= 20 && kg <= 400).toBe(true);
    }
  });

  it.each([
    ['44.0', 'lb', 'outOfRange'],
    ['881.9', 'lb', 'outOfRange'],
    ['19.9', 'kg', 'outOfRange'],
    ['400.1', 'kg', 'outOfRange'],
    ['500', 'kg', 'outOfRange'],
    ['80.25', 'kg', 'tooManyDecimals'],
    ['80,000', 'kg', 'tooManyDecimals'],
    ['8e1', 'kg', 'notANumber'],
    ['80..5', 'kg', 'notANumber'],
    ['.', 'kg', 'notANumber'],
    ['8 0', 'kg', 'notANumber'],
    ['-5', 'kg', 'negative'],
    ['  ', 'kg', 'empty'],
  ])('refuses "%s" %s as %s', (text, unit, problem) => {
    expect(parseWeight(text, unit)).toEqual({ ok: false, problem });
  });

  it.each([
    ['93,5', 93.5],
    [' 93.5 ', 93.5],
    ['93.50', 93.5],
    ['93.', 93],
    ['20', 20],
    ['400.0', 400],
  ])('reads "%s"', (text, value) => {
    expect(parseWeight(text, 'kg')).toEqual({ ok: true, value });
  });

  it('states the limits in each unit', () => {
    expect(weightRule('lb')).toMatchObject({ min: 44.1, max: 881.8 });
    expect(weightRule('kg')).toMatchObject({ min: 20, max: 400 });
  });

  it('keeps a stored weight that was only shown in the other unit', () => {
    expect(parseWeight('176.4', 'lb', [80]).value).toBe(80);
  });

  it('rounds losses and gains alike, with no minus zero', () => {
    expect([0.45, -0.45, -0.04].map(roundToTenth)).toEqual([0.5, -0.5, 0]);
  });

  it('never shows twelve inches', () => {
    expect(feetAndInches(182.5)).toEqual({ feet: 6, inches: 0 });
  });
});

describe('BMI', () => {
  it('labels the figure that is shown', () => {
    expect(bmiOf(80, 175)).toBe(26.1);
    expect(bmiOf(76.5, 175)).toBe(25);
    expect([18.4, 18.5, 24.9, 25, 30, 35, 40].map(bmiCategory)).toEqual([
      'underweight',
      'normal',
      'normal',
      'overweight',
      'obesity1',
      'obesity2',
      'obesity3',
    ]);
  });

  it.each(['kg', 'lb'])('gives a healthy range in %s whose ends are both healthy', (unit) => {
    for (let heightCm = 120; heightCm <= 220; heightCm++) {
      for (const kg of Object.values(healthyRange(heightCm, unit))) {
        expect(bmiCategory(bmiOf(kg, heightCm))).toBe('normal');
      }
    }
  });

  it('treats the year of turning 18 as possibly under 18', () => {
    expect([2008, 2007, null].map((birthYear) => mayBeUnder18({ birthYear }, 2026))).toEqual([
      true,
      false,
      false,
    ]);
  });
});
