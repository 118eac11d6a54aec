import { dot, unit, type Vector } from '../vector';
import type { Camera } from './camera';
import { INTERSECT, type Ray } from './intersect';
import { extent, gauges, PAINT, type Solid } from './solids';

/** A square of RGB pixels, with the nearness of each to the eye. */
export interface Picture {
  size: number;
  pixels: Uint8ClampedArray;
  depths: Float32Array;
}

const [LIGHT_X, LIGHT_Y, LIGHT_Z] = unit([-0.3, 0.65, 0.7]);
const FAR = -1e4;
/** A step in depth, in centimetres, that sets one part off from another with a line. */
const EDGE = 4;

export function blankPicture(size: number): Picture {
  const pixels = new Uint8ClampedArray(size * size * 3);
  for (let at = 0; at < pixels.length; at += 3) pixels.set(PAINT.backdrop, at);
  return { size, pixels, depths: new Float32Array(size * size).fill(FAR) };
}

function paintSolid({ size, pixels, depths }: Picture, camera: Camera, solid: Solid): void {
  const { axes, centre, span } = camera;
  const scale = size / span;
  const middleX = (dot(solid.centre, axes.forward) - centre[0]) * scale + size / 2;
  const middleY = (centre[1] - dot(solid.centre, axes.up)) * scale + size / 2;
  const middleDepth = dot(solid.centre, axes.right);
  const [halfX, halfY] = [extent(solid, axes.forward) * scale, extent(solid, axes.up) * scale];
  const [a, b, c] = gauges(solid.spokes);
  const inSpokes = (step: Vector): Vector => [dot(a, step), dot(b, step), dot(c, step)];
  const [acrossA, acrossB, acrossC] = inSpokes(axes.forward);
  const [upA, upB, upC] = inSpokes(axes.up);
  const [u, v, w] = inSpokes(axes.right);
  const nearest = middleDepth + extent(solid, axes.right);
  const [red, green, blue] = PAINT[solid.paint];
  const onFloor = solid.paint === 'floor' || solid.paint === 'shadow';
  const intersect = INTERSECT[solid.shape];
  const ray: Ray = { x: NaN, y: NaN, z: NaN, u, v, w, p: NaN, q: NaN, r: NaN };

  const [lastX, lastY] = [Math.min(size - 1, middleX + halfX), Math.min(size - 1, middleY + halfY)];
  for (let row = Math.max(0, Math.floor(middleY - halfY)); row <= lastY; row++) {
    for (let column = Math.max(0, Math.floor(middleX - halfX)); column <= lastX; column++) {
      const at = row * size + column;
      const drawn = depths[at] ?? FAR;
      if (drawn > nearest) continue;
      const x = (column - middleX) / scale;
      const y = (middleY - row) / scale;
      ray.x = x * acrossA + y * upA;
      ray.y = x * acrossB + y * upB;
      ray.z = x * acrossC + y * upC;
      const depth = middleDepth + intersect(ray, solid.taper);
      if (!(depth > drawn)) continue;
      let light = 1;
      if (!onFloor) {
        depths[at] = depth;
        const { p, q, r } = ray;
        const nx = p * acrossA + q * acrossB + r * acrossC;
        const ny = p * upA + q * upB + r * upC;
        const nz = p * u + q * v + r * w;
        const facing = nx * LIGHT_X + ny * LIGHT_Y + nz * LIGHT_Z;
        light = 0.8 + (0.28 * facing) / Math.sqrt(nx * nx + ny * ny + nz * nz);
      }
      pixels[at * 3] = red * light;
      pixels[at * 3 + 1] = green * light;
      pixels[at * 3 + 2] = blue * light;
    }
  }
}

/** A new picture with the solids added. The floor and its shadows hide nothing. */
export function painted(base: Picture, camera: Camera, solids: readonly Solid[]): Picture {
  const picture = { ...base, pixels: base.pixels.slice(), depths: base.depths.slice() };
  for (const solid of solids) paintSolid(picture, camera, solid);
  return picture;
}

/** Darkens the near side of every step in depth, so that a limb shows in front of the trunk. */
export function outline({ size, pixels, depths }: Picture): void {
  const width = Math.ceil(size / 400);
  for (let at = 0; at < depths.length; at++) {
    const depth = depths[at] ?? FAR;
    if (depth === FAR) continue;
    // A close-up cuts through the figure, and the picture's border is no step.
    const [row, column] = [Math.floor(at / size), at % size];
    if (Math.min(row, column) < width || Math.max(row, column) >= size - width) continue;
    // Opposite neighbours cancel on a slope, however steep, but not at a step.
    const sideways = (depths[at - width] ?? FAR) + (depths[at + width] ?? FAR);
    const upright = (depths[at - width * size] ?? FAR) + (depths[at + width * size] ?? FAR);
    if (2 * depth - Math.min(sideways, upright) < EDGE) continue;
    for (let part = at * 3; part < at * 3 + 3; part++) pixels[part] = (pixels[part] ?? 0) * 0.62;
  }
}
