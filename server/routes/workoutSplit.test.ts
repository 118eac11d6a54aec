import request from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { splitSchema } from '@shared/splits/split';

import { startTestServer } from '../testing';

const ANSWERS = {
  goal: 'lose_fat',
  location: 'home',
  daysPerWeek: 4,
  minutesPerSession: 40,
  experience: 'beginner',
  injuries: 'bad left knee',
};

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

const ask = (changes) =>
  request(server.url)
    .post('/ai/workout-split')
    .send({ ...ANSWERS, ...changes });

it('answers without an account, the same for the same seed', async () => {
  const { body } = await ask({ seed: 5 }).expect(200);
  expect(splitSchema.parse(body)).toMatchObject({
    madeWith: 'planner',
    exclusions: { joints: ['knee'] },
  });
  expect(body.sheets).toHaveLength(4);
  await ask({ seed: 5 }).expect(body);
});

it.each([
  { daysPerWeek: 7 },
  { minutesPerSession: 19 },
  { location: 'moon' },
  { injuries: 'x'.repeat(501) },
])('refuses a bad answer by its name', async (changes) => {
  const { body } = await ask(changes).expect(400);
  expect(body.error.message).toContain(Object.keys(changes)[0]);
});
