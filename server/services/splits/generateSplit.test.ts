import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  EQUIPMENT,
  exerciseById,
  JOINTS,
  LEVELS,
  LOCATIONS,
  MOVEMENTS,
  MUSCLE_GROUPS,
} from '@shared/exercises';
import { acceptSplit } from '@shared/splits/acceptSplit';
import { workoutMinutes, workoutSeconds } from '@shared/splits/length';
import { TRAINING_GOALS } from '@shared/splits/request';
import { alternativesFor, swapItem } from '@shared/splits/swap';
import { validateSplit } from '@shared/splits/validator/validateSplit';
import { weeklySets } from '@shared/splits/weeklySets';
import { generateSplit } from './generateSplit';
import { liftShortlist } from './liftShortlist';

const usual = {
  goal: 'gain_muscle',
  location: 'gym',
  daysPerWeek: 4,
  minutesPerSession: 60,
  experience: 'intermediate',
  injuries: '',
  seed: 1,
};

function plan(answers = {}, proposal = undefined) {
  const result = generateSplit({ ...usual, ...answers }, proposal);
  if (!result.ok) throw new Error(result.message);
  return result.split;
}

const exercisesIn = ({ sheets }) =>
  sheets.flatMap(({ items }) => items.map(({ exerciseId }) => exerciseById(exerciseId)));
const namesIn = (split) =>
  exercisesIn(split)
    .map(({ name }) => name)
    .join('\n');
const setsFor = (split, muscle) =>
  weeklySets(split.sheets).find(({ muscleGroup }) => muscleGroup === muscle)?.sets ?? 0;

const requests = fc.record({
  goal: fc.constantFrom(...TRAINING_GOALS),
  location: fc.constantFrom(...LOCATIONS),
  experience: fc.constantFrom(...LEVELS),
  daysPerWeek: fc.integer({ min: 2, max: 6 }),
  minutesPerSession: fc.integer({ min: 20, max: 120 }),
  equipment: fc.subarray([...EQUIPMENT]),
  injuries: fc.constantFrom('', ...JOINTS.map((joint) => `sore ${joint.replace('_', ' ')}`)),
  seed: fc.integer(),
});
const holds = (numRuns, ...property) => fc.assert(fc.property(...property), { numRuns, seed: 5 });

describe('any answers', () => {
  it('give a valid week that fills its time and that the app accepts unchanged', () => {
    holds(300, requests, (request) => {
      const split = plan(request);
      expect(validateSplit(split.sheets, request, split.exclusions).violations).toEqual([]);
      for (const { items } of split.sheets)
        expect(workoutSeconds(items)).toBeGreaterThanOrEqual(48 * request.minutesPerSession);
      expect(acceptSplit(JSON.parse(JSON.stringify(split)), request)).toEqual(split);
    });
  });

  it('stay valid through a run of swaps', () => {
    holds(40, requests, fc.array(fc.nat(), { minLength: 8, maxLength: 8 }), (request, picks) => {
      let split = plan(request);
      for (const pick of picks) {
        const sheet = pick % split.sheets.length;
        const at = (pick >> 3) % split.sheets[sheet].items.length;
        const last = alternativesFor(split, request, sheet, at).at(-1);
        if (last) split = swapItem(split, sheet, at, last);
      }
      expect(validateSplit(split.sheets, request, split.exclusions).violations).toEqual([]);
    });
  });

  it('honour any mix of exclusions, or refuse with a cause', () => {
    const some = (terms) => fc.subarray([...terms], { maxLength: 3 });
    const mixes = fc.record({
      joints: some(JOINTS),
      movements: some(MOVEMENTS),
      muscles: some(MUSCLE_GROUPS),
    });
    holds(150, requests, mixes, (request, preferences) => {
      const result = generateSplit(request, { preferences });
      if (!result.ok) {
        expect(result.cause).toBe('rules_unmet');
        return;
      }
      const banned = [...preferences.joints, ...preferences.movements];
      const used = exercisesIn(result.split).flatMap(({ stresses }) => stresses);
      expect(used.filter((stress) => banned.includes(stress))).toEqual([]);
      expect(
        exercisesIn(result.split).filter(({ muscleGroup }) =>
          preferences.muscles.includes(muscleGroup),
        ),
      ).toEqual([]);
    });
  });
});

describe('a week', () => {
  it('repeats for a seed and changes with it', () => {
    expect(plan()).toEqual(plan());
    expect(new Set([1, 2, 3, 4, 5].map((seed) => namesIn(plan({ seed })))).size).toBe(5);
  });

  it('needs no equipment at home when none is ticked', () => {
    const split = plan({ location: 'home', daysPerWeek: 3 });
    expect(split.sheets).toHaveLength(3);
    expect(
      exercisesIn(split).filter(
        ({ equipment, locations }) => equipment.length > 0 || !locations.includes('home'),
      ),
    ).toEqual([]);
  });

  it('has about 10 sets for each big muscle, given the time', () => {
    for (const muscle of ['chest', 'back', 'quads', 'hamstrings'])
      expect(setsFor(plan(), muscle)).toBeGreaterThanOrEqual(9);
    expect(plan({ daysPerWeek: 2, minutesPerSession: 20 }).whyThisSplit.join()).toMatch(
      /room for fewer/,
    );
  });

  it('ends a long beginner session with cardio or mobility', () => {
    for (const { items } of plan({ experience: 'beginner', minutesPerSession: 120 }).sheets) {
      expect(['cardio', 'mobility']).toContain(exerciseById(items.at(-1).exerciseId).muscleGroup);
    }
  });

  it('gives a wished muscle more sets, and says when a wish does not fit', () => {
    expect(
      setsFor(plan({ daysPerWeek: 3, injuries: 'want bigger arms' }), 'biceps'),
    ).toBeGreaterThan(setsFor(plan({ daysPerWeek: 3 }), 'biceps'));
    expect(plan({ location: 'home', injuries: 'love pull-ups' }).cautions.join()).toMatch(
      /You asked for pull-ups/,
    );
  });
});

describe('free text', () => {
  it.each([
    ['bad left knee', /squat|lunge|leg press|leg extension|jump|run/i, 'chest'],
    ['torn rotator cuff', /bench|overhead|shoulder|push-up|pull-up|row\b|lateral raise/i, 'quads'],
    ['slipped disc, no deadlifts', /deadlift|good morning|back squat|barbell row|sit-up/i, 'back'],
    ["can't jump, thin floors", /jump|^burpee|hop\b|high knees/im, 'quads'],
    ['knees are fine but my wrist hurts', /push-up|bench press|barbell (row|curl)/i, 'quads'],
  ])('"%s" leaves out %s and still trains %s', (injuries, banned, muscle) => {
    for (const location of LOCATIONS) {
      const split = plan({ injuries, location, goal: 'lose_fat' });
      expect(namesIn(split)).not.toMatch(banned);
      expect(setsFor(split, muscle)).toBeGreaterThan(0);
      expect(split.leftOut).not.toEqual([]);
      expect(split.notUnderstood).toEqual([]);
    }
  });

  it('says which basic movement an injury cost', () => {
    expect(plan({ injuries: 'bad knee' }).cautions.join()).toMatch(/no squat or lunge/);
  });

  it('reads "none" as no limits', () => {
    expect(plan({ injuries: 'none' })).toMatchObject({
      sheets: plan().sheets,
      notUnderstood: [],
      cautions: [],
    });
  });

  it.each(['chest pain', 'heart trouble', 'I faint', 'pregnant', 'recent surgery'])(
    '"%s" sends the user to a doctor, with gentle work only',
    (injuries) => {
      for (const daysPerWeek of [2, 6]) {
        for (const location of LOCATIONS) {
          for (const minutesPerSession of [20, 120]) {
            const split = plan({ injuries, location, daysPerWeek, minutesPerSession });
            expect(split.seeDoctorFirst).toBe(true);
            expect(split.cautions[0]).toMatch(/^See a doctor/);
            expect(exercisesIn(split).every(({ effort }) => effort === 'gentle')).toBe(true);
            expect(
              Math.max(...split.sheets.map(({ items }) => workoutMinutes(items))),
            ).toBeLessThanOrEqual(45);
          }
        }
      }
    },
  );

  it('warns about what it did not understand', () => {
    expect(plan({ injuries: 'wonky gizzard' })).toMatchObject({
      notUnderstood: ['wonky gizzard'],
      cautions: [expect.stringMatching(/not understood/)],
    });
  });

  it('refuses when nothing is safe', () => {
    expect(generateSplit(usual, { preferences: { muscles: MUSCLE_GROUPS } })).toMatchObject({
      ok: false,
      cause: 'no_safe_exercises',
    });
  });
});

describe('a proposal', () => {
  it('adds exclusions but cannot lift one', () => {
    const preferences = { joints: ['elbow', 'soul'], likedMovements: ['squat'] };
    const split = plan(
      { injuries: 'bad knee' },
      { preferences, exerciseIds: ['barbell-back-squat', 'moon-press'] },
    );
    expect(split).toMatchObject({ madeWith: 'model', exclusions: { joints: ['knee', 'elbow'] } });
    expect(namesIn(split)).not.toMatch(/squat/i);
  });

  it('has its picks from the shortlist used', () => {
    const exerciseIds = liftShortlist(usual).flatMap(({ lifts }) =>
      lifts.map((choices) => choices.at(-1).id),
    );
    expect(exerciseIds).toHaveLength(8);
    expect(exercisesIn(plan({}, { exerciseIds })).map(({ id }) => id)).toEqual(
      expect.arrayContaining(exerciseIds),
    );
  });

  it('is shown only safe lifts', () => {
    const shown = liftShortlist(
      { ...usual, injuries: 'bad knee' },
      { joints: ['lower_back'] },
    ).flatMap(({ lifts }) => lifts.flat());
    expect(shown).not.toEqual([]);
    expect(
      shown
        .flatMap(({ id }) => exerciseById(id).stresses)
        .filter((stress) => ['knee', 'lower_back'].includes(stress)),
    ).toEqual([]);
  });
});
