import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { PAINT, type Solid } from './drawing/solids';
import type { Scene } from './scene';

/** Poses favour round numbers, so the cut lies between them, where no rounding error can tip it. */
const coarse = (centimetres: number): number => Math.floor(centimetres + 1 / Math.PI);

function summary(solids: readonly Solid[]): Int16Array {
  const numbers: number[] = [];
  for (const { paint, centre, spokes } of solids)
    numbers.push(...PAINT[paint], ...centre, ...spokes[0]);
  return new Int16Array(numbers.map(coarse));
}

/** Changes whenever what a scene shows does. A clip carries that of the scene it was drawn from. */
export function fingerprintOf({ view, closeUp, fixed, frames, still }: Scene): string {
  const hash = createHash('sha256').update(view.join()).update(summary(fixed));
  if (closeUp) hash.update([...closeUp.joints, closeUp.margin].join());
  for (const { body, held } of [still, ...frames]) hash.update(summary([...body, ...held]));
  return hash.digest('hex').slice(0, 16);
}

export function isDrawn(scene: Scene, clipPath: string): boolean {
  return existsSync(clipPath) && readFileSync(clipPath).includes(fingerprintOf(scene));
}
