import { describe, expect, it } from 'vitest';
import { acceptSplit } from './acceptSplit';
import { workoutMinutes, workoutSeconds } from './length';
import { equipmentAtHand, splitRequestSchema } from './request';
import { NO_EXCLUSIONS } from './split';
import { alternativesFor, swapItem } from './swap';
import { item, plainReply, request, validSheets } from './testing/week';
import { weeklySets } from './weeklySets';

const replyOf = (...items) => plainReply([{ name: 'A', dayLabel: 'Monday', items }]);

describe('the request', () => {
  it.each([
    { daysPerWeek: 1 },
    { daysPerWeek: 7 },
    { daysPerWeek: 2.5 },
    { minutesPerSession: 19 },
    { minutesPerSession: 121 },
    { goal: 'bulk' },
    { equipment: ['anvil'] },
    { injuries: 'x'.repeat(501) },
  ])('refuses %j', (change) => {
    expect(splitRequestSchema.safeParse({ ...request, ...change }).success).toBe(false);
  });

  it('needs no injuries or equipment', () => {
    expect(splitRequestSchema.parse({ ...request, injuries: undefined })).toEqual(request);
  });

  it('ignores ticks that the place cannot have', () => {
    expect(equipmentAtHand({ ...request, equipment: ['cable', 'dumbbells'] })).toEqual([
      'dumbbells',
    ]);
  });
});

describe('figures', () => {
  it.each([
    [item('push-up', 0, { restSec: 60 }), 300 + 60 + 3 * (30 + 60)],
    [item('reverse-lunge'), 300 + 60 + 3 * (60 + 45)],
    [item('side-plank', 0, { reps: 20 }), 300 + 60 + 3 * (40 + 45)],
    [item('brisk-walk', 0, { sets: 1, restSec: 0 }), 300 + 60 + 600],
  ])('times %j', (one, seconds) => {
    expect(workoutSeconds([one])).toBe(seconds);
    expect(workoutMinutes([one])).toBe(Math.ceil(seconds / 60));
  });

  it('adds up strength sets by muscle', () => {
    const sheets = [
      { items: [item('push-up'), item('brisk-walk')] },
      { items: [item('plank'), item('pec-deck'), item('gone')] },
    ];
    expect(weeklySets(sheets)).toEqual([
      { muscleGroup: 'chest', sets: 6 },
      { muscleGroup: 'core', sets: 3 },
    ]);
  });
});

describe('acceptSplit', () => {
  it('takes a reply with only the promised fields', () => {
    expect(acceptSplit(plainReply(), request)).toMatchObject({
      sheets: validSheets(),
      leftOut: [],
      seeDoctorFirst: false,
      exclusions: null,
    });
  });

  it('supplies the disclaimer when the notes are missing', () => {
    expect(acceptSplit({ sheets: validSheets() }, request).disclaimer).toMatch(/professional/);
  });

  it('drops unknown, misplaced and out-of-range items, and renumbers the rest', () => {
    const reply = replyOf(
      item('plank', 9),
      item('moon-press', 1),
      item('leg-press', 2),
      item('crunch', 3, { sets: 11 }),
      null,
      item('push-up', 4),
    );
    expect(acceptSplit(reply, request).sheets[0].items).toEqual([
      item('push-up', 0),
      item('plank', 1),
    ]);
  });

  it('drops a sheet that is emptied', () => {
    const reply = plainReply([...replyOf(item('leg-press')).sheets, validSheets()[1]]);
    expect(acceptSplit(reply, request).sheets.map(({ name }) => name)).toEqual(['B']);
  });

  it.each([
    ['nothing', null],
    ['a web page', '<html>Bad gateway</html>'],
    ['an error', { error: { code: 'no_plan', message: 'No.' } }],
    ['no sheets', plainReply([])],
    ['sheets that are not a list', plainReply('Monday')],
    ['only unknown ids', replyOf(item('moon-press'))],
    ['only gym exercises', replyOf(item('leg-press'))],
    ['a negative load', replyOf(item('push-up', 0, { loadKg: -1 }))],
    ['a nameless sheet', plainReply([{ ...validSheets()[0], name: ' ' }])],
    ['malformed cautions', { ...plainReply(), cautions: 'See a doctor' }],
  ])('refuses %s', (_name, reply) => {
    expect(acceptSplit(reply, request)).toBeNull();
  });
});

describe('alternativesFor', () => {
  const split = acceptSplit(plainReply(), request);
  const idsFor = (...call) => alternativesFor(...call).map(({ exerciseId }) => exerciseId);

  it('offers the same movement first, and nothing that the exclusions rule out', () => {
    expect(idsFor(split, request, 0, 2)[0]).toBe('incline-push-up');
    const exclusions = { ...NO_EXCLUSIONS, exerciseIds: ['incline-push-up'] };
    const sheets = swapItem(split, 1, 2, item('wall-push-up', 2)).sheets;
    expect(idsFor({ ...split, sheets, exclusions }, request, 0, 2)).not.toContain(
      'incline-push-up',
    );
  });

  it('still works once the app has filled in a load', () => {
    const loaded = swapItem(split, 0, 0, item('bodyweight-squat', 0, { loadKg: 10 }));
    expect(idsFor(loaded, request, 0, 2)).toEqual(idsFor(split, request, 0, 2));
  });

  it('offers nothing when the reply does not say what the injuries rule out', () => {
    expect(idsFor(split, { ...request, injuries: 'bad knee' }, 0, 2)).toEqual([]);
  });

  it('offers nothing for an item that is not there', () => {
    expect(idsFor(split, request, 5, 0)).toEqual([]);
  });
});
