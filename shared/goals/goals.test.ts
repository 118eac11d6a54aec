import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { dateOfDay } from '../days';
import { dailyHistory, goalOf, historyOf, TODAY } from '../testing/builders';
import { displayed, toKg } from '../weight/units';
import { cautionsFor, pacesFor, parseTargetDate } from './advice';
import { milestoneWeights } from './milestones';
import { achievedAtOf, goalCorrections } from './settle';
import { goalStatus } from './status';

function statusOf(goal, history, unit = 'kg') {
  return goalStatus(
    { ...goal, achievedAt: achievedAtOf(goal, history, unit) },
    history,
    TODAY,
    unit,
  );
}

const weight = fc.integer({ min: 441, max: 4000 }).map((tenths) => tenths / 10);
const anyUnit = fc.constantFrom('kg', 'lb');

describe('remaining weight', () => {
  it('judges a hold in pounds on the figures shown', () => {
    const goal = goalOf(toKg(150, 'lb'), toKg(150, 'lb'));
    const stateAt = (lb) => statusOf(goal, historyOf([0, toKg(lb, 'lb')]), 'lb').state;
    expect([152.2, 152.3, 147.7].map(stateAt)).toEqual(['holding', 'aboveHold', 'belowHold']);
  });

  it('reads a loss', () => {
    expect(statusOf(goalOf(80, 76), historyOf([0, 80]))).toMatchObject({
      kind: 'lose',
      state: 'justStarted',
      remaining: 4,
      daysLeft: 56,
      neededKgPerWeek: -0.5,
    });
  });

  it('reads a gain', () => {
    const status = statusOf(goalOf(70, 80), historyOf([0, 70]));
    expect(status).toMatchObject({ kind: 'gain', remaining: 10, result: null });
  });

  it('shows no negative progress', () => {
    const status = statusOf(goalOf(78, 80), historyOf([0, 76.4, 12]));
    expect(status).toMatchObject({ remaining: 3.6, progress: 0, done: -1.6, result: null });
  });

  it('adds up as displayed, for any goal', () => {
    const property = fc.property(weight, weight, weight, anyUnit, (start, target, latest, unit) => {
      fc.pre(start !== target);
      const goal = goalOf(toKg(start, unit), toKg(target, unit), { start: -3 });
      const status = statusOf(goal, historyOf([0, toKg(latest, unit)]), unit);
      const crossed = (latest - target) * (target - start) >= 0;
      expect(status.state === 'achieved').toBe(crossed);
      expect(status.progress >= 0 && status.progress <= 1).toBe(true);
      if (!crossed) expect(status.done + status.remaining).toBeCloseTo(Math.abs(target - start), 9);
    });
    fc.assert(property, { seed: 2, numRuns: 500 });
  });
});

describe('achievement', () => {
  it('follows a typo and its correction', () => {
    const goal = goalOf(75, 72, { start: -1 });
    const achievedAt = achievedAtOf(goal, historyOf([-1, 75], [0, 59.4]), 'kg');
    expect(achievedAt).toBe('2026-06-15T08:00:00.000Z');
    const corrected = statusOf({ ...goal, achievedAt }, historyOf([-1, 75], [0, 74.4]));
    expect(corrected).toMatchObject({ result: null, remaining: 2.4 });
  });

  it('ignores entries from before the goal began, that morning included', () => {
    expect(statusOf(goalOf(80, 76), historyOf([-3, 75], [0, 75, 7], [0, 80])).result).toBeNull();
    expect(statusOf(goalOf(80, 76), historyOf([-3, 80], [-1, 75])).state).toBe('unconfirmed');
  });

  it('counts reaching the displayed target', () => {
    const goal = goalOf(toKg(160, 'lb'), toKg(150, 'lb'), { start: -70 });
    expect(statusOf(goal, historyOf([0, toKg(150, 'lb')]), 'lb').result).toEqual({
      day: TODAY,
      days: 70,
      change: -10,
    });
  });

  it('keeps the first crossing through a rebound', () => {
    const status = statusOf(goalOf(80, 76, { start: -9 }), historyOf([-5, 76], [-4, 75], [0, 78]));
    expect(status).toMatchObject({ state: 'achieved', remaining: 0, result: { day: TODAY - 5 } });
  });

  it('survives a change of unit', () => {
    const history = historyOf([0, 76.049, 12]);
    const achievedAt = achievedAtOf(goalOf(80, 76), history, 'kg');
    expect(achievedAtOf(goalOf(80, 76), history, 'lb')).toBeNull();
    expect(achievedAtOf(goalOf(80, 76, { achievedAt }), history, 'lb')).toBe(
      '2026-06-15T12:00:00.000Z',
    );
  });

  it('is only for the active goal, and never for a hold', () => {
    const history = historyOf([0, 76, 12]);
    expect(achievedAtOf(goalOf(80, 76, { active: false }), history, 'kg')).toBeNull();
    expect(achievedAtOf(goalOf(76, 76), history, 'kg')).toBeNull();
  });

  it('leaves the goal changed last active', () => {
    const older = { id: 'b', updatedAt: '2026-06-01T00:00:00.000Z', data: goalOf(80, 76) };
    const newer = { id: 'a', updatedAt: '2026-06-02T00:00:00.000Z', data: goalOf(80, 70) };
    for (const goals of [
      [older, newer],
      [newer, older],
    ]) {
      expect(goalCorrections(goals, [], 'kg')).toMatchObject([
        { id: 'b', data: { active: false } },
      ]);
    }
  });
});

describe('state', () => {
  const losing = goalOf(84, 76, { start: -56, due: 56 });
  const gaining = goalOf(76, 84, { start: -56, due: 56 });

  it.each([
    ['onTrack', losing, (day) => 80 - day / 14],
    ['ahead', losing, (day) => 78.5 - day / 14],
    ['behind', losing, (day) => 81 - day / 14],
    ['ahead', gaining, (day) => 81 + day / 14],
    ['behind', gaining, (day) => 79 + day / 14],
    ['plateau', losing, (day) => 81 + (day % 2) / 2],
    ['onTrack', goalOf(80.2, 79, { start: -56, due: 280 }), (day) => 80 - day / 280],
    ['holding', goalOf(80, 80, { start: -56 }), () => 81],
    ['aboveHold', goalOf(80, 80, { start: -56 }), () => 81.1],
    ['belowHold', goalOf(80, 80, { start: -56 }), () => 78.9],
  ])('is %s', (state, goal, kgOn) => {
    expect(statusOf(goal, dailyHistory(-55, kgOn)).state).toBe(state);
  });

  it('measures the lead from the average to the planned line', () => {
    const { schedule } = statusOf(losing, historyOf([-2, 79], [0, 78]));
    expect(schedule).toEqual({ standing: 'ahead', byKg: 1.5, plannedKg: 80 });
  });

  it('does not judge a new goal by earlier weights', () => {
    expect(statusOf(goalOf(80, 76), historyOf([-5, 84], [0, 80, 12])).state).toBe('onTrack');
  });

  it.each([0, -3])('needs no rate with %d days left', (due) => {
    const status = statusOf(goalOf(80, 76, { start: -20, due }), historyOf([0, 78]));
    expect(status).toMatchObject({ state: 'due', daysLeft: due, neededKgPerWeek: null });
  });

  it('notices a week without a weigh-in', () => {
    expect(statusOf(losing, historyOf([-6, 80])).state).toBe('onTrack');
    expect(statusOf(losing, historyOf([-7, 80])).state).toBe('noRecentWeighIn');
    expect(statusOf(losing, []).state).toBe('noRecentWeighIn');
  });
});

describe('milestones', () => {
  it('are round in the unit in use', () => {
    expect(milestoneWeights(goalOf(82.1, 78), 'kg')).toEqual([81, 80, 79, 78]);
    expect(milestoneWeights(goalOf(70, 80), 'kg')).toEqual([72, 74, 76, 78, 80]);
    const pounds = milestoneWeights(goalOf(toKg(183, 'lb'), toKg(165, 'lb')), 'lb');
    expect(pounds.map((kg) => displayed(kg, 'lb'))).toEqual([180, 175, 170, 165]);
  });

  it('carry the day reached, or an estimate', () => {
    const goal = goalOf(82, 79, { start: -7, due: 35 });
    const days = (history) =>
      statusOf(goal, history).milestones.map(({ basis, day }) => [basis, day - TODAY]);
    expect(days(historyOf([-7, 82], [0, 81])).flat()).toEqual([
      'reached',
      0,
      'pace',
      7,
      'pace',
      14,
    ]);
    expect(days(historyOf([0, 82])).flat()).toEqual(['plan', 7, 'plan', 21, 'plan', 35]);
  });

  it('run in order from start to target, nine at most', () => {
    const property = fc.property(weight, weight, anyUnit, (start, target, unit) => {
      fc.pre(start !== target);
      const goal = goalOf(toKg(start, unit), toKg(target, unit));
      const weights = [goal.startKg, ...milestoneWeights(goal, unit)];
      expect(weights.at(-1)).toBe(goal.targetKg);
      expect(weights.length).toBeLessThanOrEqual(10);
      const steps = weights.slice(1).map((kg, index) => Math.sign(kg - weights[index]));
      expect(new Set(steps)).toEqual(new Set([Math.sign(target - start)]));
    });
    fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

describe('advice', () => {
  const adult = { heightCm: 175, birthYear: 1990 };
  const ask = (currentKg, targetKg, body = adult, unit = 'kg') => ({
    currentKg,
    targetKg,
    body,
    unit,
    today: TODAY,
  });

  it('cautions beyond the limits, not at them', () => {
    expect(cautionsFor(ask(80, 76), TODAY + 28)).toEqual([]);
    expect(cautionsFor(ask(80, 76), TODAY + 27)).toEqual(['fastLoss']);
    expect(cautionsFor(ask(70, 72), TODAY + 28)).toEqual([]);
    expect(cautionsFor(ask(70, 72), TODAY + 27)).toEqual(['fastGain']);
    expect(cautionsFor(ask(60, 56), null)).toEqual(['underweightTarget']);
    expect(cautionsFor(ask(80, 76, { ...adult, birthYear: 2010 }), null)).toEqual(['under18']);
  });

  it('suggests no pace to a minor or towards underweight, but does out of it', () => {
    expect(pacesFor(ask(80, 76)).map(({ day }) => day - TODAY)).toEqual([112, 56, 38]);
    expect(pacesFor(ask(80, 76, { ...adult, birthYear: 2010 }))).toEqual([]);
    expect(pacesFor(ask(60, 56))).toEqual([]);
    expect(pacesFor(ask(50, 55))).toHaveLength(3);
  });

  it('never suggests a date that it would refuse or caution against', () => {
    const body = { heightCm: null, birthYear: null };
    const property = fc.property(weight, weight, anyUnit, (current, target, unit) => {
      const question = ask(toKg(current, unit), toKg(target, unit), body, unit);
      for (const { day } of pacesFor(question)) {
        expect(cautionsFor(question, day)).toEqual([]);
        expect(parseTargetDate(dateOfDay(day), TODAY).ok).toBe(true);
      }
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  });

  it('wants a target date after today', () => {
    expect(parseTargetDate('2026-06-15', TODAY).problem).toBe('notAfterToday');
    expect(parseTargetDate('2026-06-16', TODAY).value).toBe(TODAY + 1);
    expect(parseTargetDate('', TODAY).problem).toBe('incomplete');
    expect(parseTargetDate('2206-06-16', TODAY).problem).toBe('tooFar');
  });
});
