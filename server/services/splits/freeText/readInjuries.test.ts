import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { notesSchema } from '@shared/plans/notes';
import { understoodNotes } from '../notes';
import { scoreReader } from './phrases/scoreReader';
import { TUNING_PHRASES } from './phrases/tuning';
import { readInjuries } from './readInjuries';

const words = fc.constantFrom(...TUNING_PHRASES.flatMap(({ text }) => text.split(' ')), ',', '.');
const texts = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 100 }),
  fc.array(words, { maxLength: 30 }).map((some) => some.join(' ')),
);

describe('readInjuries', () => {
  it('reads every tuning phrase exactly', async () => {
    const { inexactPhrases } = await scoreReader(
      async (text) => readInjuries(text),
      TUNING_PHRASES,
    );
    expect(inexactPhrases).toEqual([]);
  });

  it('is never silent, and its notes fit the reply', () => {
    const property = fc.property(texts, (text) => {
      const reading = readInjuries(text);
      const notes = [...understoodNotes(reading), ...reading.notUnderstood];
      expect(notes.length > 0).toBe(text.trim() !== '');
      notesSchema.shape.understood.parse(notes);
    });
    fc.assert(property, { numRuns: 400, seed: 5 });
  });

  it('keeps an injury whatever is written after it', () => {
    const property = fc.property(texts, (text) =>
      readInjuries(`bad knee. ${text}`).preferences.joints.includes('knee'),
    );
    fc.assert(property, { numRuns: 200, seed: 5 });
  });

  it('quotes the words that it does not know, and still acts on the rest', () => {
    expect(readInjuries('sore wrist from curling stones')).toMatchObject({
      preferences: { joints: ['wrist'] },
      notUnderstood: [expect.stringContaining('stones')],
    });
  });

  it.each([
    ['diagnosed with myocarditis', true],
    ['my spleen is swollen', true],
    ['I take tablets for my thyroid', true],
    ['bad knee. Also Alport syndrome', true],
    ['bad knee, hurts in winter', false],
    ['no medical conditions', false],
    ['I work night shifts', false],
    ['training for a marathon', false],
  ])('takes “%s” for a complaint that it cannot name: %s', (text, isComplaint) => {
    const { healthFlags } = readInjuries(text).preferences;
    expect(healthFlags.includes('unknown complaint')).toBe(isComplaint);
  });

  it.each([
    ['long QT', ['heart trouble']],
    ['POTS', ['fainting']],
    ['sickle cell', ['serious condition']],
    ['I have MS', ['other condition']],
    ['I am 1.80 m tall', []],
    ['want to lose my pot belly', []],
  ])('knows an illness by its bare name, and no more: “%s”', (text, healthFlags) => {
    expect(readInjuries(text).preferences.healthFlags).toEqual(healthFlags);
  });

  it('says when it guessed a spelling', () => {
    expect(readInjuries('bad sholder').remarks).toEqual(['Guessed the spelling of “sholder”']);
  });
});
