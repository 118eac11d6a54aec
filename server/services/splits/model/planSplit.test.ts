import { expect, it } from 'vitest';
import { validateSplit } from '@shared/splits/validator/validateSplit';
import { createEngine } from '../../languageModel';
import { patient, scriptedModel } from '../../languageModel/testing/standIns';
import { generateSplit } from '../generateSplit';
import { planSplit } from './planSplit';

const ANSWERS = {
  goal: 'gain_muscle',
  location: 'gym',
  daysPerWeek: 3,
  minutesPerSession: 60,
  experience: 'intermediate',
  seed: 1,
};

/** Plans with a model that gives these two answers about any phrase. */
async function planWith(injuries, subject, plain, pick = () => 'No idea') {
  const model = scriptedModel(({ schema: { properties } }) =>
    properties.lifts ? pick(properties.lifts) : { subject, plain },
  );
  const { split } = await planSplit({ ...ANSWERS, injuries }, createEngine(model), patient);
  expect(
    validateSplit(split.sheets, { ...ANSWERS, injuries }, split.exclusions).violations,
  ).toEqual([]);
  return split;
}

it('follows two answers that agree, and says whose reading it is', async () => {
  const split = await planWith('ginocchio dolorante', 'knee', 'knee pain');
  expect(split).toMatchObject({
    madeWith: 'model',
    notUnderstood: [],
    exclusions: { joints: ['knee'] },
  });
  expect(split.cautions.at(-1)).toContain('interpreted by the language model');
});

it.each([
  ['disagree', 'knee', 'wrist pain'],
  ['know no better', 'nonsense', 'unknown'],
  ['would lift an exclusion', 'fine', 'shoulder is fine'],
])('keeps the word list’s own week when the answers %s', async (_name, subject, plain) => {
  const injuries = 'sore shoulder. zorblax';
  expect(await planWith(injuries, subject, plain)).toEqual(
    generateSplit({ ...ANSWERS, injuries }).split,
  );
});

it('builds the week on the lifts that the model picks', async () => {
  const lastOfEachLine = ({ prefixItems }) => ({
    lifts: prefixItems.map((line) => line.enum.at(-1)),
  });
  const split = await planWith('', '', '', lastOfEachLine);
  expect(split.madeWith).toBe('model');
  expect(split.sheets).not.toEqual(generateSplit({ ...ANSWERS, injuries: '' }).split.sheets);
});
