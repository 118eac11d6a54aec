import { describe, expect, it } from 'vitest';
import {
  EQUIPMENT,
  exerciseById,
  exercises,
  LEVELS,
  LOCATIONS,
  MUSCLE_GROUPS,
  takesLoad,
} from './index';
import { searchExercises } from './search';

const equipmentFree = exercises.filter(({ equipment }) => equipment.length === 0);
const textOf = ({ name, steps }) => [name, ...steps].join(' ');
const idsOf = (found) => found.map(({ id }) => id);

describe('the catalogue', () => {
  it('has at least 360 exercises, 120 of them with no equipment', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(360);
    expect(equipmentFree.length).toBeGreaterThanOrEqual(120);
  });

  it('gives each its own id, name, clip and steps', () => {
    for (const field of ['id', 'name', 'animationAsset', 'steps']) {
      expect(new Set(exercises.map((exercise) => String(exercise[field]))).size).toBe(
        exercises.length,
      );
    }
    for (const exercise of exercises) {
      expect(exercise.id).toMatch(/^[a-z0-9]+(-[a-z0-9]+)*$/);
      expect(exercise.animationAsset).toBe(`${exercise.id}.mp4`);
      expect(exercise.steps.length).toBeGreaterThanOrEqual(3);
      expect(exercise.steps.length).toBeLessThanOrEqual(6);
      expect(exercise.locations).not.toEqual([]);
      expect(exercise.secondaryMuscles).not.toContain(exercise.muscleGroup);
      expect(exerciseById(exercise.id)).toBe(exercise);
    }
    expect(exerciseById('constructor')).toBeUndefined();
  });

  it('hides no apparatus in an exercise that claims to need none', () => {
    const apparatus =
      /\b(table|door|doorway|towel|bars?|band|dumbbells?|rope|ball|box\b(?! squat)|machine|straps?|hang from)\b/i;
    expect(idsOf(equipmentFree.filter((exercise) => apparatus.test(textOf(exercise))))).toEqual([]);
  });

  it('needs no wall outdoors', () => {
    const outdoors = exercises.filter(({ locations }) => locations.includes('outdoors'));
    expect(idsOf(outdoors.filter((exercise) => /\bwall\b/i.test(textOf(exercise))))).toEqual([]);
  });

  it('covers every muscle group without equipment, and uses all equipment', () => {
    expect(new Set(equipmentFree.map(({ muscleGroup }) => muscleGroup))).toEqual(
      new Set(MUSCLE_GROUPS),
    );
    expect(new Set(exercises.flatMap(({ equipment }) => equipment))).toEqual(new Set(EQUIPMENT));
  });

  it.each(LEVELS)('has %s pulls and hinges with no equipment, everywhere', (level) => {
    for (const location of LOCATIONS) {
      const patterns = equipmentFree
        .filter((exercise) => exercise.level === level && exercise.locations.includes(location))
        .map(({ pattern }) => pattern);
      expect(patterns).toContain('horizontal_pull');
      expect(patterns.some((pattern) => pattern === 'hinge' || pattern === 'bridge')).toBe(true);
    }
  });

  it.each([
    [/squat|lunge|kneel|\bjump/i, 'knee'],
    [/overhead|push-up|pull-up|bench press/i, 'shoulder'],
    [/deadlift|sit-up|bent-over/i, 'lower_back'],
    [/push-up|barbell curl|high plank/i, 'wrist'],
    [/\bjump|\bhop\b/i, 'jumping'],
  ])('tags what matches %s with %s', (pattern, stress) => {
    const untagged = exercises.filter(
      ({ name, stresses }) => pattern.test(name) && !stresses.includes(stress),
    );
    expect(idsOf(untagged)).toEqual([]);
  });

  it('knows a bar that is lifted from one that is held on to', () => {
    expect(takesLoad(exerciseById('barbell-row'))).toBe(true);
    expect(takesLoad(exerciseById('inverted-row'))).toBe(false);
  });
});

describe('search', () => {
  it.each([
    ['push up', 'push-up'],
    ['PUSHUPS', 'push-up'],
    ['press-up', 'push-up'],
    ['rdl', 'romanian-deadlift'],
    ['press bench barbell', 'barbell-bench-press'],
    ['farmers walk', 'farmers-carry'],
    ['crunches', 'crunch'],
    ['db shrug', 'dumbbell-shrug'],
    ['lat pull down', 'lat-pulldown'],
    ['gobl', 'goblet-squat'],
  ])('puts the best match for "%s" first', (text, id) => {
    expect(searchExercises({ text })[0].id).toBe(id);
  });

  it('lists everything for no text, and nothing for nonsense', () => {
    expect(searchExercises({ text: '  ' })).toHaveLength(exercises.length);
    expect(searchExercises({ text: 'zzz[*' })).toEqual([]);
  });

  it('combines text with both filters', () => {
    expect(
      idsOf(searchExercises({ text: 'hammer', muscleGroup: 'biceps', equipment: 'dumbbells' })),
    ).toEqual(['hammer-curl']);
    expect(searchExercises({ text: 'hammer', muscleGroup: 'back' })).toEqual([]);
    expect(searchExercises({ equipment: 'none' })).toHaveLength(equipmentFree.length);
  });
});
