// Draws the exercises' clips and thumbnails, or contact sheets of them. See docs/animations.md.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { exerciseById } from '@shared/exercises';

import { writeClip, writeContactSheet, writeThumbnail } from './animations/encode';
import { faultsOf } from './animations/faults';
import { isDrawn } from './animations/fingerprint';
import { MOVEMENTS_BY_AREA } from './animations/movements';
import { type Scene, sceneOf } from './animations/scene';

const { values, positionals } = parseArgs({
  options: { sheets: { type: 'string' }, detailed: { type: 'boolean', default: false } },
  allowPositionals: true,
});

const chosen = Object.entries(MOVEMENTS_BY_AREA).flatMap(([area, movements]) =>
  Object.entries(movements).filter(
    ([id]) => positionals.length === 0 || positionals.includes(id) || positionals.includes(area),
  ),
);
if (chosen.length === 0)
  throw new Error(`No exercise or area is called ${positionals.join(', ')}.`);

const perSheet = values.detailed ? 4 : 8;
for (let first = 0; first < chosen.length; first += perSheet) {
  const scenes = chosen.slice(first, first + perSheet).map(([id, movement]): [string, Scene] => {
    const exercise = exerciseById(id);
    if (!exercise) throw new Error(`The catalogue has no ${id}.`);
    const scene = sceneOf(exercise, movement);
    for (const fault of faultsOf(exercise, movement, scene)) {
      console.error(`${id}: ${fault}`);
      process.exitCode = 1;
    }
    return [id, scene];
  });

  if (values.sheets) {
    mkdirSync(values.sheets, { recursive: true });
    const path = join(values.sheets, `${first / perSheet + 1}.png`);
    writeContactSheet(scenes, values.detailed, path);
    console.log(path);
  } else {
    for (const [id, scene] of scenes) {
      const clip = `assets/exercises/${id}.mp4`;
      if (isDrawn(scene, clip)) continue;
      writeThumbnail(scene, `assets/exercises/${id}.webp`);
      writeClip(scene, clip);
    }
  }
}
