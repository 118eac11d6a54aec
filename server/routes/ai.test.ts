import request from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { mealPlanSchema } from '@shared/meals/mealPlan';

import { DAY } from '../services/durations';
import { createEngine } from '../services/languageModel';
import { neverAnswers, scriptedModel } from '../services/languageModel/testing/standIns';
import { listReports, MAX_STORED_REPORTS, saveReport } from '../services/planReports';
import { startTestServer } from '../testing';
import { command } from '../testing/serverProcess';

const ANSWERS = { calories: 2000, restrictions: ['vegetarian'], budget: 'low' };
const REPORT = { kind: 'mealPlan', reason: 'unsafe', plan: { calories: 2000 } };

async function serve(options = {}) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  const post = (path, body) => request(server.url).post(`/ai/${path}`).send(body);
  const plan = async (answers = {}) =>
    (await post('meal-plan', { ...ANSWERS, ...answers }).expect(200)).body;
  return { server, post, plan };
}

describe('meal plans', () => {
  it('need no account, and differ unless the seed is the same', async () => {
    const { plan } = await serve();
    expect(mealPlanSchema.parse(await plan()).madeWith).toBe('planner');
    expect((await plan()).days).not.toEqual((await plan()).days);
    expect((await plan({ seed: 7 })).days).toEqual((await plan({ seed: 7 })).days);
  });

  it('are refused with the cause', async () => {
    const { post } = await serve();
    const bad = await post('meal-plan', { ...ANSWERS, calories: 900 }).expect(400);
    expect(bad.body.error.message).toContain('1,200');
    const restrictions = ['vegan', 'no vegetables, legumes or grains'];
    const { body } = await post('meal-plan', { ...ANSWERS, restrictions }).expect(422);
    expect(body.error).toEqual({ code: 'no_plan', message: expect.stringContaining('no legumes') });
  });

  it('come back whole from a swap or a redo, at the largest size too', async () => {
    const { post, plan: make } = await serve();
    const plan = await make({ calories: 4500, budget: 'high', seed: 1 });
    for (const path of ['meal-plan/swap', 'meal-plan/redo-day']) {
      const { body } = await post(path, { plan, day: 7, mealIndex: 0, seed: 1 }).expect(200);
      expect(body.days.slice(0, 6)).toEqual(plan.days.slice(0, 6));
      expect(body.days[6].meals[0].dishId).not.toBe(plan.days[6].meals[0].dishId);
      await post(path, { plan: { ...plan, calories: 1200 }, day: 1, mealIndex: 0 }).expect(422);
    }
  });

  it('leave no trace of the answers on disk or in the log', async () => {
    const logs = ['log', 'warn', 'error'].map((level) => vi.spyOn(console, level));
    const model = scriptedModel(({ input }) => Promise.reject(new Error(input)));
    const { server, plan } = await serve({ engine: createEngine(model) });
    await plan({ restrictions: ['no zorblax'] });
    expect(await server.remainsOf(['zorblax'])).toEqual([]);
    expect(logs.map((log) => log.mock.calls).join()).not.toContain('zorblax');
  });

  it('are limited each day', async () => {
    const { server, post, plan } = await serve({ settings: { RATE_LIMIT_SCALE: '0.01' } });
    await plan();
    expect((await post('meal-plan', ANSWERS).expect(429)).headers).toHaveProperty('retry-after');
    server.skip(DAY);
    await plan();
  });

  it('come from the planner when the model is too slow', async () => {
    const { server, plan } = await serve({ engine: createEngine(scriptedModel(neverAnswers), 50) });
    await request(server.url).get('/health').expect({ status: 'ok', model: 'ready' });
    expect((await plan()).madeWith).toBe('planner');
  });

  it('stop being generated when the client disconnects', async () => {
    const answer = vi.fn(neverAnswers);
    const { post } = await serve({ engine: createEngine(scriptedModel(answer), 600_000) });
    const pending = post('meal-plan', ANSWERS);
    pending.end(() => {});
    await expect.poll(() => answer.mock.calls, { timeout: 30_000 }).toHaveLength(1);
    const [, signal] = answer.mock.calls[0];
    expect(signal.aborted).toBe(false);
    pending.abort();
    await expect.poll(() => signal.aborted, { timeout: 30_000 }).toBe(true);
  });
});

describe('reports', () => {
  it('keep nothing that leads back to a person', async () => {
    const { server, post } = await serve({ now: () => Date.parse('2026-06-15T10:00:00Z') });
    const plan = { ...REPORT.plan, id: 'record', createdAt: '2026-06-15T09:59:00Z' };
    await post('reports', { ...REPORT, plan, comment: 'Has nuts', email: 'a@b.c' }).expect(204);
    expect(await listReports(server.services.db)).toEqual([
      { ...REPORT, id: 1, month: '2026-06', comment: 'Has nuts' },
    ]);
  });

  it.each([
    [400, { reason: 'boring' }],
    [400, { comment: 'x'.repeat(501) }],
    [400, { plan: [] }],
    [400, { plan: { days: JSON.parse('['.repeat(50) + ']'.repeat(50)) } }],
    [413, { plan: { padding: 'x'.repeat(200_000) } }],
  ])('are refused with %i when malformed (%#)', async (status, fault) => {
    await (await serve()).post('reports', { ...REPORT, ...fault }).expect(status);
  });

  it('are limited each day, and the oldest make way', async () => {
    const { server, post } = await serve({ settings: { RATE_LIMIT_SCALE: '0.1' } });
    await server.services.db.transaction().execute(async (db) => {
      for (let count = 0; count < MAX_STORED_REPORTS; count++) {
        await saveReport({ ...server.services, db }, REPORT);
      }
    });
    await post('reports', REPORT).expect(204);
    await post('reports', REPORT).expect(429);
    const reports = await listReports(server.services.db);
    expect([reports.length, reports[0].id]).toEqual([MAX_STORED_REPORTS, 2]);
  });

  it('are listed for the operator with no control codes', async () => {
    const { server, post } = await serve();
    const text = 'crème\u001b[2J\u009b31m\u202e\r\nforged';
    await post('reports', { ...REPORT, comment: text, plan: { [text]: text } }).expect(204);
    const run = (...id) => command(server.storage.settings, 'reports', ...id);
    const shown = String.raw`"crème\u001b[2J\u009b31m\u202e\r\nforged"`;
    expect(await run()).toContain(`mealPlan\tunsafe\t${shown}\n`);
    expect(await run('1')).toContain(`${shown}: ${shown}`);
  });
});
