import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FOOD_TERMS } from '../food/foodTerms';
import { understoodNotes } from '../notes';
import { mergePreferences, noPreferences } from '../preferences';
import { HELD_OUT_PHRASES } from './phrases/heldOut';
import { scoreReader } from './phrases/scoreReader';
import { TUNING_PHRASES } from './phrases/tuning';
import { readRestrictions } from './readRestrictions';

const read = (text) => readRestrictions([text]);

describe('the word list', () => {
  it('is safe on every tuning phrase', async () => {
    const score = await scoreReader(async (text) => read(text), TUNING_PHRASES);
    expect(score.unsafePhrases).toEqual([]);
    expect(score.exact).toBeGreaterThanOrEqual(score.phrases - 1);
  });

  it('owns up to every held-out phrase that it reads unsafely', async () => {
    const score = await scoreReader(async (text) => read(text), HELD_OUT_PHRASES);
    expect(score.unsafePhrases.filter((text) => read(text).notUnderstood.length === 0)).toEqual([]);
  });

  it.each([
    ['love salmon hate eggs', ['eggs'], ['salmon']],
    ['I love peanuts. They would kill me', ['peanuts'], []],
    ["I love sesame but can't breathe afterwards", ['sesame'], []],
    ['I love salmon but no zorblax', [], ['salmon']],
    ['no fish, like tuna', ['fish', 'tuna'], []],
    ['I want egg and dairy free meals', ['eggs', 'milk'], []],
    ['I love fish. Allergic to:\nsoy\ncashews', ['soy', 'cashews', 'tree nuts'], ['fish']],
    ['love Italian, Mexican and chicken', [], ['chicken']],
    ['Italian, mushrooms', ['mushrooms'], []],
    ['eggs and milk are fine', [], []],
    ['allergic to soy, peanuts and eggs are fine', ['soy', 'peanuts'], []],
    ['I would love to ditch cheese', ['cheese'], []],
  ])('scopes %j', (text, exclusions, likes) => {
    expect(read(text).preferences).toMatchObject({ exclusions, likes });
  });

  it('excludes every term of the vocabulary by its own name', () => {
    for (const term of FOOD_TERMS)
      expect(read(`no ${term}`).preferences.exclusions).toContain(term);
  });

  it('quotes what it cannot read, and shows its spelling guesses', () => {
    expect(read('no zorblax, no pork').notUnderstood).toEqual(['no zorblax']);
    expect(read('不要花生').notUnderstood).toEqual(['不要花生']);
    expect(read('no penuts').remarks).toEqual(['Read “penuts” as peanuts']);
  });

  it('never ignores text in silence', () => {
    const words = fc.constantFrom(
      'no',
      'love',
      'but',
      'and',
      ',',
      '.',
      'eggs',
      'Thai',
      'toast',
      'is',
      'fine',
      'free',
      'liver',
      'zorblax',
      'except',
      'allergy',
      'it',
    );
    const texts = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.array(words).map((parts) => parts.join(' ')),
    );
    fc.assert(
      fc.property(texts, (text) => {
        fc.pre(text.trim() !== '');
        const reading = read(text);
        expect(understoodNotes(reading).length + reading.notUnderstood.length).toBeGreaterThan(0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('scoring', () => {
  it('fails a reader that reads nothing', async () => {
    const readNothing = async () => ({ preferences: noPreferences(), notUnderstood: [] });
    const phrases = [
      { text: 'no eggs', exclusions: ['eggs'] },
      { text: 'love eggs', likes: ['eggs'] },
    ];
    expect(await scoreReader(readNothing, phrases)).toMatchObject({ safe: 1, exact: 0 });
  });
});

describe('merging', () => {
  it('adds restrictions, lifts none and ignores what is outside the vocabulary', () => {
    const base = read('vegan, no peanuts, love tofu, 30 minutes').preferences;
    const added = {
      diets: [],
      exclusions: ['tofu', 'zorblax'],
      likes: ['peanuts'],
      maxMinutes: 90,
    };
    expect(mergePreferences(base, added)).toMatchObject({
      diets: ['vegan'],
      exclusions: ['peanuts', 'tofu'],
      likes: [],
      maxMinutes: 30,
    });
  });
});
