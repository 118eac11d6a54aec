import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import type { Solid } from './drawing/solids';
import type { Scene } from './scene';

/** Poses favour round numbers, so the cut lies between them, where no rounding error can tip it. */
const coarse = (centimetres: number): number => Math.floor(centimetres + 1 / Math.PI);

const summary = ({ paint, centre, spokes }: Solid): string =>
  `${paint} ${centre.map(coarse).join()} ${spokes[0].map(coarse).join()}`;

/** Changes whenever what a scene shows does. A clip carries that of the scene it was drawn from. */
export function fingerprintOf({ view, closeUp, fixed, frames, still }: Scene): string {
  const hash = createHash('sha256').update([...view, ...fixed.map(summary)].join());
  if (closeUp) hash.update([...closeUp.joints, closeUp.margin].join());
  for (const { body, held } of [still, ...frames])
    hash.update([...body, ...held].map(summary).join());
  return hash.digest('hex').slice(0, 16);
}

export function isDrawn(scene: Scene, clipPath: string): boolean {
  return existsSync(clipPath) && readFileSync(clipPath).includes(fingerprintOf(scene));
}
