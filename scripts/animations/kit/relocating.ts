import type { Limb, Pose } from '../figure/pose';
import type { Prop } from '../movement';
import { add, ROOM, rotate, type Vector, within } from '../vector';

/** The pose turned to its left and then moved forward. Limbs set with `aim` do not turn. */
export function relocated(pose: Pose, turn: number, forward: number): Pose {
  const axes = rotate(ROOM, 'up', turn);
  const spun = ([x, y, out]: Vector, side: number): Vector => {
    const [newX, , newZ] = within(axes, [x, y, out * side]);
    return [newX, y, newZ * side];
  };
  const moved = (limb: Limb | undefined, side: number): Limb | undefined => {
    if (limb?.against !== 'room' || !('target' in limb)) return limb;
    const { target, bend, foot } = limb;
    return {
      ...limb,
      target: add(spun(target, side), [forward, 0, 0]),
      bend: bend && spun(bend, side),
      foot: foot && [foot[0], foot[1] - turn * side],
    };
  };
  const [x, y, z = 0] = pose.at;
  return {
    ...pose,
    at: add(within(axes, [x, y, z]), [forward, 0, 0]),
    turn: (pose.turn ?? 0) + turn,
    leftArm: moved(pose.leftArm ?? pose.arms, -1),
    rightArm: moved(pose.rightArm ?? pose.arms, 1),
    leftLeg: moved(pose.leftLeg ?? pose.legs, -1),
    rightLeg: moved(pose.rightLeg ?? pose.legs, 1),
  };
}

/** Swings furniture from in front of the figure round to its left, away from the camera. */
export function onTheLeft({ fixed = [] }: Prop): Prop {
  const axes = rotate(ROOM, 'up', 90);
  return {
    fixed: fixed.map(({ centre, spokes: [a, b, c], ...rest }) => ({
      ...rest,
      centre: within(axes, centre),
      spokes: [within(axes, a), within(axes, b), within(axes, c)],
    })),
  };
}

/** Moves a prop that stands still to the right of the room's middle line. */
export function movedRight(prop: Prop, by: number): Prop {
  const fixed = prop.fixed?.map((solid) => ({ ...solid, centre: add(solid.centre, [0, 0, by]) }));
  return { ...prop, fixed };
}
