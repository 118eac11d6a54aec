import type { Exercise } from '@shared/exercises';

import { range } from './drawing/camera';
import { gap, type Solid } from './drawing/solids';
import { type JointName, SIDES } from './figure/pose';
import { FRAMES_PER_SECOND } from './figure/timeline';
import type { Movement } from './movement';
import type { Frame, Scene } from './scene';
import { distance, dot, length, ROOM } from './vector';

/** Centimetres of error that nobody sees. */
const SLACK = 2.5;
const LONGEST_SECONDS = 14;
/** Centimetres in one frame. A sprinter's foot stays under it; an elbow that flips does not. */
const FASTEST_JOINT = 34;

const JOINTS: JointName[] = [
  'hips',
  'waist',
  'ribs',
  'head',
  ...SIDES.flatMap((side) => [`${side}Elbow`, `${side}Knee`, `${side}Ankle`] as const),
];

function rests({ body, bearing }: Frame, fixed: readonly Solid[]): boolean {
  const supports = [...fixed, ...bearing];
  const touches = ({ shape, centre, spokes }: Solid): boolean =>
    shape === 'ball' && supports.some((prop) => gap(prop, centre) < length(spokes[0]) + SLACK);
  return range(body, ROOM.up)[0] < SLACK || body.some(touches);
}

function* faultsOfFrame(
  frame: Frame,
  next: Frame,
  fixed: readonly Solid[],
): Iterable<[string, number]> {
  const { figure, body, held } = frame;
  for (const side of SIDES) {
    const { arm, leg } = figure[side];
    yield [`the ${side} hand falls short`, arm.shortBy];
    yield [`the ${side} foot falls short`, leg.shortBy];
    const kneeBackwards = dot(leg.upper.right, figure.pelvis.right) < -0.75;
    if (kneeBackwards) yield [`the ${side} knee faces backwards`, Infinity];
  }
  const balls = body.filter(({ shape }) => shape === 'ball');
  yield ['the body sinks into the floor', -range(balls, ROOM.up)[0]];
  yield ['equipment sinks into the floor', -range(held, ROOM.up)[0]];
  if (!figure.airborne && !rests(frame, fixed)) yield ['the figure floats', Infinity];
  for (const joint of JOINTS) {
    const inside = fixed.some((prop) => prop.shape === 'block' && gap(prop, figure[joint]) < 0.01);
    if (inside) yield [`${joint} is inside the furniture`, Infinity];
    const step = distance(figure[joint], next.figure[joint]);
    if (step > FASTEST_JOINT) yield [`${joint} jumps`, step];
  }
}

/** What is wrong with a movement, as far as numbers can tell. The rest needs a look. */
export function faultsOf(exercise: Exercise, { props = [] }: Movement, scene: Scene): string[] {
  const { frames, fixed, still } = scene;
  const worst = new Map<string, { by: number; frame: number }>();
  frames.forEach((frame, index) => {
    const next = frames[(index + 1) % frames.length] ?? frame;
    for (const [fault, by] of faultsOfFrame(frame, next, fixed)) {
      if (by > (worst.get(fault)?.by ?? SLACK)) worst.set(fault, { by, frame: index });
    }
  });
  const faults = [...worst].map(([fault, { by, frame }]) => {
    const amount = Number.isFinite(by) ? ` by ${by.toFixed(0)} cm` : '';
    return `${fault}${amount} at ${(frame / FRAMES_PER_SECOND).toFixed(1)} s`;
  });

  for (const piece of exercise.equipment) {
    if (!props.some(({ is }) => is === piece)) faults.push(`no prop is the ${piece}`);
  }
  if (!still.body.some(({ paint }) => paint === 'working')) faults.push('no muscle is amber');
  const moves = frames.some(({ body }) =>
    body.some(({ centre }, part) => distance(centre, still.body[part]?.centre ?? centre) > 2),
  );
  if (!moves) faults.push('nothing moves');
  if (frames.length > LONGEST_SECONDS * FRAMES_PER_SECOND) faults.push('the loop is too long');
  return faults;
}
