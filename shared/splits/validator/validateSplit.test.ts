import { describe, expect, it } from 'vitest';
import { NO_EXCLUSIONS } from '../split';
import { item, request, validSheets } from '../testing/week';
import { validateSplit } from './validateSplit';

function judge({ edit = (_sheets) => {}, answers = {}, exclusions = {} }) {
  const sheets = validSheets();
  edit(sheets);
  return validateSplit(sheets, { ...request, ...answers }, { ...NO_EXCLUSIONS, ...exclusions });
}

const change = (at, changes) => ({ edit: ([first]) => Object.assign(first.items[at], changes) });
const everyDay = (at, id) => (sheets) => sheets.forEach(({ items }) => (items[at] = item(id, at)));

describe('validateSplit', () => {
  it('passes a valid week', () => {
    expect(judge({})).toEqual({ violations: [], shortfalls: [] });
  });

  it.each([
    ['days', 'a missing day', { answers: { daysPerWeek: 3 } }],
    ['days', 'two alike', { edit: ([a, b]) => (b.items = a.items) }],
    ['days', 'one weekday twice', { edit: ([a, b]) => (b.dayLabel = a.dayLabel) }],
    ['recovery', 'the next day', { edit: ([, b]) => (b.dayLabel = 'Tuesday') }],
    ['recovery', 'Sunday before Monday', { edit: ([, b]) => (b.dayLabel = 'Sunday') }],
    ['place', 'an unknown id', change(0, { exerciseId: 'moon-press' })],
    ['place', 'a wall outdoors', { answers: { location: 'outdoors' } }],
    ['place', 'unticked equipment', change(0, { exerciseId: 'goblet-squat' })],
    ['place', 'too hard a level', change(2, { exerciseId: 'push-up' })],
    ['time', 'too long', { answers: { minutesPerSession: 28 } }],
    ['time', 'too short', { answers: { minutesPerSession: 40 } }],
    ['coverage', 'no core', { edit: everyDay(4, 'standing-calf-raise') }],
    ['balance', 'too many pushes', change(1, { exerciseId: 'wall-push-up' })],
    ['dose', 'too many sets', change(0, { sets: 4 })],
    ['dose', 'too few reps', change(0, { reps: 3 })],
    ['dose', 'too little rest', change(0, { restSec: 10 })],
    [
      'volume',
      'over 22 sets',
      {
        edit: (sheets) => sheets.forEach(({ items }) => items.push(item('plank', 5, { sets: 9 }))),
      },
    ],
    ['order', 'core first', change(0, { exerciseId: 'sit-up' })],
    ['repeat', 'twice in a day', change(3, { exerciseId: 'prone-row' })],
    ['injury', 'a joint', { exclusions: { joints: ['knee'] } }],
    ['injury', 'a movement', { exclusions: { movements: ['push_up'] } }],
    ['injury', 'a muscle', { exclusions: { muscles: ['core'] } }],
    ['injury', 'a named exercise', { exclusions: { exerciseIds: ['crunch'] } }],
    ['gentle', 'ordinary work after a red flag', { exclusions: { gentleOnly: true } }],
    ['load', 'a guessed weight', change(0, { loadKg: 60 })],
  ])('catches %s: %s', (rule, _name, fault) => {
    expect(judge(fault).violations.map((found) => found.rule)).toContain(rule);
  });

  it('excuses a gap that an injury forces, and reports it', () => {
    const edit = ([a, b]) => {
      a.items[0] = item('heel-elevated-hamstring-bridge', 0);
      b.items[3] = item('frog-pump', 3);
    };
    const { violations, shortfalls } = judge({
      edit,
      exclusions: { movements: ['squat', 'lunge'], exerciseIds: ['sit-to-stand'] },
    });
    expect(violations).toEqual([]);
    expect(shortfalls).toContainEqual({ rule: 'coverage', subject: 'squat or lunge' });
  });

  it('reports too few sets for muscle gain', () => {
    expect(judge({ answers: { goal: 'gain_muscle' } }).shortfalls).toContainEqual({
      rule: 'volume',
      subject: 'chest',
    });
  });
});
