import { readdirSync, statSync } from 'node:fs';

import { expect, it } from 'vitest';

import { exerciseById, exercises } from '@shared/exercises';

import { faultsOf } from './faults';
import { BUILD, reach } from './figure/pose';
import { framesOf } from './figure/timeline';
import { fingerprintOf, isDrawn } from './fingerprint';
import { STANDING } from './kit/stances';
import { MOVEMENTS_BY_AREA } from './movements';
import { sceneOf } from './scene';
import { distance } from './vector';

const FOLDER = 'assets/exercises';
const movements = Object.values(MOVEMENTS_BY_AREA).flatMap(Object.entries);

it('gives every exercise one movement, one clip and one thumbnail, in under 12 MB', () => {
  expect(movements.map(([id]) => id).sort()).toEqual(exercises.map(({ id }) => id).sort());
  const files = readdirSync(FOLDER);
  expect(files.sort()).toEqual(
    exercises.flatMap(({ id, animationAsset }) => [animationAsset, `${id}.webp`]).sort(),
  );
  const bytes = files.reduce((sum, file) => sum + statSync(`${FOLDER}/${file}`).size, 0);
  expect(bytes).toBeLessThan(12_000_000);
});

it('has drawn each clip from a faultless movement that no other exercise shares', () => {
  const owners = new Map();
  for (const [id, movement] of movements) {
    const exercise = exerciseById(id);
    const scene = sceneOf(exercise, movement);
    expect.soft(faultsOf(exercise, movement, scene), id).toEqual([]);
    expect.soft(isDrawn(scene, `${FOLDER}/${id}.mp4`), `npm run animate -- ${id}`).toBe(true);

    // Another camera or other amber muscles would not make it another movement.
    const plain = { poses: movement.poses, props: movement.props, still: 0 };
    const fingerprint = fingerprintOf(sceneOf(exercises[0], plain));
    expect.soft(owners.get(fingerprint), id).toBeUndefined();
    owners.set(fingerprint, id);
  }
});

it('keeps every bone at its length in every frame', () => {
  const stretched = movements.filter(([, { poses }]) =>
    framesOf(poses)
      .flatMap(({ left, right }) => [left, right])
      .flatMap(({ arm, leg }) => [
        distance(arm.root, arm.middle) - BUILD.upperArm,
        distance(arm.middle, arm.end) - BUILD.forearm,
        distance(leg.root, leg.middle) - BUILD.thigh,
        distance(leg.middle, leg.end) - BUILD.shin,
      ])
      .some((error) => !(Math.abs(error) < 0.01)),
  );
  expect(stretched.map(([id]) => id)).toEqual([]);
});

it.each([
  ['the figure floats', { at: [0, 120] }],
  ['the body sinks into the floor', { at: [0, 70] }],
  ['the left hand falls short', { ...STANDING, leftArm: reach([90, 140, 19]) }],
  ['nothing moves', STANDING],
  ['no prop is the barbell', STANDING],
])('notices that %s', (fault, pose) => {
  const [exercise, movement] = [exerciseById('barbell-curl'), { poses: [STANDING, pose] }];
  expect(faultsOf(exercise, movement, sceneOf(exercise, movement)).join()).toContain(fault);
});
