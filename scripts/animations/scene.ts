import type { Exercise } from '@shared/exercises';

import { cameraOn, range, type View } from './drawing/camera';
import { blankPicture, outline, painted } from './drawing/picture';
import { ball, block, type Solid } from './drawing/solids';
import { bodySolids, type MusclePaint } from './figure/body';
import { type Skeleton, skeletonOf } from './figure/skeleton';
import { framesOf } from './figure/timeline';
import type { CloseUp, Movement } from './movement';
import { ROOM, type Vector } from './vector';

const USUAL_VIEW: View = [32, 12];

export interface Frame {
  figure: Skeleton;
  body: Solid[];
  held: Solid[];
  /** Those of `held` that carry the figure. */
  bearing: Solid[];
}

export interface Scene {
  view: View;
  closeUp?: CloseUp;
  fixed: Solid[];
  frames: Frame[];
  still: Frame;
}

function musclePaint(exercise: Exercise, movement: Movement): MusclePaint {
  const { muscleGroup, secondaryMuscles } = exercise;
  const namesNoMuscle = muscleGroup === 'cardio' || muscleGroup === 'mobility';
  const working: readonly string[] =
    movement.working ?? (namesNoMuscle ? secondaryMuscles : [muscleGroup]);
  const helping: readonly string[] = secondaryMuscles;
  return (muscle, side) => {
    if (side && movement.side && side !== movement.side) return undefined;
    // Seen from the side, the obliques are all that shows of the core.
    const among = (list: readonly string[]): boolean =>
      list.includes(muscle) || (muscle === 'obliques' && list.includes('core'));
    if (among(working)) return 'working';
    return among(helping) ? 'helping' : undefined;
  };
}

export function sceneOf(exercise: Exercise, movement: Movement): Scene {
  const { poses, props = [], view = USUAL_VIEW, closeUp, still = 1 } = movement;
  const paint = musclePaint(exercise, movement);
  const frameOf = (figure: Skeleton, index: number, all: readonly Skeleton[]): Frame => {
    const moving = props.flatMap((prop) => prop.moving?.(figure, index / all.length) ?? []);
    const bearing = props.flatMap((prop) => prop.bearing?.(figure) ?? []);
    return { figure, body: bodySolids(figure, paint), held: [...moving, ...bearing], bearing };
  };
  const stillFrame = poses.map(skeletonOf).map(frameOf)[still];
  if (!stillFrame) throw new Error(`${exercise.id} has no pose ${still} for its thumbnail.`);
  return {
    view,
    closeUp,
    fixed: props.flatMap((prop) => prop.fixed ?? []),
    frames: framesOf(poses).map(frameOf),
    still: stillFrame,
  };
}

/** The solid pressed flat under a light straight above. */
function shadowOf(solid: Solid): Solid {
  const flat = ([x, y, z]: Vector): Vector => [x, y / 1000, z];
  const [a, b, c] = solid.spokes;
  return {
    ...solid,
    centre: flat(solid.centre),
    spokes: [flat(a), flat(b), flat(c)],
    paint: 'shadow',
  };
}

function floorUnder(solids: readonly Solid[]): Solid {
  const [[back, front], [left, right]] = [range(solids, ROOM.forward), range(solids, ROOM.right)];
  const centre: Vector = [(back + front) / 2, 0, (left + right) / 2];
  return block(centre, [front - back + 36, 0.01, right - left + 36], 'floor');
}

/** Frames the given moments of a scene, and returns a function that draws one as RGB pixels. */
export function painterFor(
  { view, closeUp, fixed }: Scene,
  shown: readonly Frame[],
  size: number,
): (frame: Frame) => Uint8ClampedArray {
  const everything = [...fixed, ...shown.flatMap(({ body, held }) => [...body, ...held])];
  const floor = floorUnder(everything);
  // Shadows are framed too, which keeps the floor in sight under a figure that hangs.
  const feet = shown.flatMap(({ body }) => body.map(shadowOf));
  const near = closeUp?.joints.flatMap((joint) =>
    shown.map(({ figure }) => ball(figure[joint], closeUp.margin, 'body')),
  );
  const camera = cameraOn(near ?? [...everything, ...feet], view);
  const room = painted(blankPicture(size), camera, [floor, ...fixed.map(shadowOf), ...fixed]);
  return ({ body, held }) => {
    const moving = [...body, ...held];
    const picture = painted(room, camera, [...moving.map(shadowOf), ...moving]);
    outline(picture);
    return picture.pixels;
  };
}
