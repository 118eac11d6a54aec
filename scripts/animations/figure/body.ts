import type { MuscleGroup } from '@shared/exercises';

import { ball, type Paint, type Solid, tube } from '../drawing/solids';
import {
  add,
  along,
  type Axes,
  axesAlong,
  between,
  distance,
  minus,
  times,
  type Vector,
  within,
} from '../vector';
import type { Side } from './pose';
import type { Skeleton } from './skeleton';

/** The catalogue's muscles, and some that it has no filter for. */
export type Muscle =
  | Exclude<MuscleGroup, 'cardio' | 'mobility'>
  | 'neck'
  | 'traps'
  | 'obliques'
  | 'hip_flexors'
  | 'shins';

/** A muscle that is at rest has no paint of its own. */
export type MusclePaint = (muscle: Muscle, side?: Side) => Paint | undefined;

function bone(from: Vector, to: Vector, radius: number, endRadius: number): Solid[] {
  return [
    ball(from, radius, 'body'),
    { ...tube(from, to, radius, 'body'), taper: endRadius / radius },
    ball(to, endRadius, 'body'),
  ];
}

/** A stretch of trunk, wider than it is deep. */
function girth(from: Vector, to: Vector, axes: Axes, depth: number, width: number): Solid {
  const spokes = [
    times(axes.forward, depth),
    times(minus(to, from), 0.5),
    times(axes.right, width),
  ] as const;
  return { shape: 'tube', centre: between(from, to), spokes, taper: 1, paint: 'body' };
}

function lump(
  from: Vector,
  axes: Axes,
  offset: Vector,
  radii: Vector,
  paint: Paint = 'body',
): Solid {
  return ball(add(from, within(axes, offset)), radii, paint, axes);
}

function trunk(figure: Skeleton, paint: MusclePaint): Solid[] {
  const { hips, waist, ribs, shoulders, head, pelvis, belly, chest, face, breath } = figure;
  return [
    lump(hips, pelvis, [0, 3, 0], [10, 12, 15.5], 'clothes'),
    girth(along(hips, pelvis.up, 3), waist, pelvis, 9, 13),
    ball(waist, [9, 9, 13], 'body', belly),
    girth(waist, ribs, belly, 9, 13),
    ball(ribs, [9, 9, 13], 'body', chest),
    lump(ribs, chest, [0, 8, 0], [10.5, 17, 16.5], 'body'),
    lump(waist, belly, [4.5 + breath / 2, 5, 0], [6.5 + breath / 2, 16, 10], paint('core')),
    lump(waist, belly, [-4.5, 3, 0], [6.3, 14, 10], paint('lower_back')),
    lump(shoulders, chest, [-2.5, 1.5, 0], [6.5, 7, 15], paint('traps')),
    tube(shoulders, along(head, face.up, -5), 4.8, paint('neck') ?? 'body'),
    ball(head, [9.5, 11, 8.3], 'body', face),
    lump(head, face, [-1.6, 2, 0], [9.4, 9.8, 8.6], 'hair'),
    lump(head, face, [9.2, -1.5, 0], [2, 2.4, 1.5], 'body'),
  ];
}

function half(figure: Skeleton, name: Side, paintOf: MusclePaint): Solid[] {
  const paint = (muscle: Muscle): Paint | undefined => paintOf(muscle, name);
  const { hips, waist, ribs, shoulders, pelvis, belly, chest } = figure;
  const { side, arm, leg } = figure[name];
  const [fingers, heel, toe] = [
    figure[`${name}Fingers`],
    figure[`${name}Heel`],
    figure[`${name}Toe`],
  ];
  const handLength = distance(arm.end, fingers);
  const hand = handLength > 1 ? axesAlong(minus(fingers, arm.end), arm.lower.right) : arm.lower;
  return [
    lump(ribs, chest, [5.6, 12.5, 5.4 * side], [6, 7.6, 12], paint('chest')),
    lump(ribs, chest, [-4.6, 6, 8 * side], [7, 15.5, 9], paint('back')),
    lump(waist, belly, [0.5, 5, 8.5 * side], [6.8, 12, 5.8], paint('obliques')),
    lump(hips, pelvis, [-3, 1.5, 5.2 * side], [8.2, 10.5, 12.2], paint('glutes') ?? 'clothes'),
    lump(hips, pelvis, [5, 1, 8 * side], [5, 8, 5], paint('hip_flexors') ?? 'clothes'),

    tube(shoulders, arm.root, 5.2, 'body'),
    lump(arm.root, arm.upper, [0, -1.5, 0], [6.6, 8.2, 6.6], paint('shoulders')),
    ...bone(arm.root, arm.middle, 4.6, 3.8),
    lump(arm.root, arm.upper, [2, -17, 0], [4, 10.5, 4.3], paint('biceps')),
    lump(arm.root, arm.upper, [-2, -16, 0], [4, 11.5, 4.4], paint('triceps')),
    ...bone(arm.middle, arm.end, 3.7, 2.4),
    lump(arm.middle, arm.lower, [0, -10, 0], [4.3, 12.5, 4.3], paint('forearms')),
    ball(between(arm.end, fingers), [4 - handLength / 7, 4.4 + handLength / 3, 4], 'body', hand),

    ball(leg.root, 7.9, 'clothes'),
    tube(leg.root, along(leg.root, leg.upper.up, -13), 8, 'clothes'),
    ...bone(leg.root, leg.middle, 7.6, 5.2),
    lump(leg.root, leg.upper, [2.6, -21, 0.6 * side], [6.3, 20, 7], paint('quads')),
    lump(leg.root, leg.upper, [-2.6, -21, 0.4 * side], [6, 18.5, 6.8], paint('hamstrings')),
    lump(leg.root, leg.upper, [0.8, -18, -3.4 * side], [6, 16, 5], paint('inner_thighs')),
    ...bone(leg.middle, leg.end, 5, 3.2),
    lump(leg.middle, leg.lower, [-2, -14, 0], [5, 13, 5.4], paint('calves')),
    lump(leg.middle, leg.lower, [1.6, -17, 0], [3.6, 14, 3.8], paint('shins')),
    ...[...bone(heel, toe, 4, 3), ...bone(leg.end, toe, 3.6, 3)].map((part): Solid => ({
      ...part,
      paint: 'clothes',
    })),
  ];
}

export function bodySolids(figure: Skeleton, paint: MusclePaint): Solid[] {
  return [...trunk(figure, paint), ...half(figure, 'left', paint), ...half(figure, 'right', paint)];
}
