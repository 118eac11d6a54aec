import {
  add,
  along,
  type Axes,
  between,
  minus,
  mix,
  ROOM,
  rotate,
  type Vector,
  within,
} from '../vector';
import { type PlacedLimb, placeFingers, placeFoot, placeLimb } from './limbs';
import { BUILD, type JointName, type Limb, type Pose, type Side, swing } from './pose';

export interface Half {
  /** 1 on the right and -1 on the left. */
  side: number;
  arm: PlacedLimb;
  leg: PlacedLimb;
  foot: Axes;
}

/** The figure at one moment: the place of each joint, and the way that each part faces. */
export type Skeleton = Record<JointName, Vector> &
  Record<Side, Half> &
  Record<'pelvis' | 'belly' | 'chest' | 'face', Axes> & {
    loose: Vector;
    breath: number;
    airborne: boolean;
  };

type Amount = { [Key in keyof Pose]-?: number extends Pose[Key] ? Key : never }[keyof Pose];

const HANGING = { Arm: swing([0, 7], [6, 5]), Leg: swing([0, 1]) };
const ORIGIN: Vector = [0, 0, 0];

function limbOf(pose: Pose, side: Side, kind: 'Arm' | 'Leg'): Limb {
  return pose[`${side}${kind}`] ?? (kind === 'Arm' ? pose.arms : pose.legs) ?? HANGING[kind];
}

function flex(axes: Axes, forward: number, sideways: number, around: number): Axes {
  return rotate(rotate(rotate(axes, 'right', -forward), 'forward', sideways), 'up', around);
}

function build(hips: Vector, from: Pose, to: Pose, share: number): Skeleton {
  const amount = (name: Amount): number => mix(from[name] ?? 0, to[name] ?? 0, share);
  const turned = rotate(ROOM, 'up', amount('turn'));
  const pelvis = flex(turned, amount('lean'), amount('tilt'), amount('roll'));
  const spineAt = (part: number): Axes =>
    flex(pelvis, amount('curl') * part, amount('sideBend') * part, amount('twist') * part);
  const [belly, chest] = [spineAt(0.5), spineAt(1)];
  const face = flex(chest, amount('nod'), amount('headTilt'), amount('headTurn'));
  const waist = along(hips, pelvis.up, 14);
  const ribs = along(waist, belly.up, 16);
  const shoulders = along(ribs, chest.up, 20);
  const head = along(add(shoulders, within(chest, [amount('chin'), 7, 0])), face.up, 15);

  const half = (name: Side, side: number): [string, Vector | Half][] => {
    const arms = [limbOf(from, name, 'Arm'), limbOf(to, name, 'Arm'), share] as const;
    const legs = [limbOf(from, name, 'Leg'), limbOf(to, name, 'Leg'), share] as const;
    const girdle: Vector = [amount('hunch'), amount('shrug'), BUILD.shoulderOut * side];
    const shoulder = add(shoulders, within(chest, girdle));
    const hip = along(hips, pelvis.right, BUILD.hipOut * side);
    const arm = placeLimb(
      { kind: 'arm', side, root: shoulder, centre: shoulders, trunk: chest },
      ...arms,
    );
    const leg = placeLimb({ kind: 'leg', side, root: hip, centre: hips, trunk: pelvis }, ...legs);
    const foot = placeFoot(side, leg.lower, ...legs);
    return [
      [name, { side, arm, leg, foot }],
      [`${name}Shoulder`, shoulder],
      [`${name}Elbow`, arm.middle],
      [`${name}Hand`, arm.end],
      [`${name}Fingers`, add(arm.end, placeFingers(side, ...arms))],
      [`${name}Hip`, hip],
      [`${name}Knee`, leg.middle],
      [`${name}Ankle`, leg.end],
      [`${name}Heel`, add(leg.end, within(foot, BUILD.heel))],
      [`${name}Toe`, add(leg.end, within(foot, BUILD.toe))],
    ];
  };

  return {
    ...{ hips, waist, ribs, shoulders, head, pelvis, belly, chest, face },
    ...Object.fromEntries([...half('left', -1), ...half('right', 1)]),
    loose: between(from.loose ?? ORIGIN, to.loose ?? ORIGIN, share),
    breath: amount('breath'),
    airborne: Boolean(from.airborne ?? to.airborne),
  } as Skeleton;
}

/** Where the hips must be for the pinned joint of `pose` to be in its place. */
function hipsFor({ at, pin = 'hips' }: Pose, unplaced: Skeleton): Vector {
  return minus([at[0], at[1], at[2] ?? unplaced[pin][2]], unplaced[pin]);
}

export function skeletonBetween(from: Pose, to: Pose, share: number): Skeleton {
  // A joint pinned in both poses is held all the way, so that the body swings about it.
  const shared = from.pin === to.pin ? build(ORIGIN, from, to, share) : undefined;
  const hipsOf = (pose: Pose): Vector => hipsFor(pose, shared ?? build(ORIGIN, pose, pose, 0));
  return build(between(hipsOf(from), hipsOf(to), share), from, to, share);
}

/** Lets a movement place its equipment by where the figure is in one pose. */
export function skeletonOf(pose: Pose): Skeleton {
  return skeletonBetween(pose, pose, 0);
}
