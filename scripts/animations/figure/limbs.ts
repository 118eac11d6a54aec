import {
  across,
  add,
  along,
  type Axes,
  axesAlong,
  between,
  cos,
  cross,
  dot,
  length,
  minus,
  mix,
  ROOM,
  rotate,
  sin,
  times,
  unit,
  type Vector,
  within,
} from '../vector';
import { BUILD, type Heading, type Limb } from './pose';

/** Where a limb joins the trunk. */
export interface Socket {
  kind: 'arm' | 'leg';
  /** 1 on the right and -1 on the left. */
  side: number;
  root: Vector;
  /** Between the shoulders or between the hips. */
  centre: Vector;
  trunk: Axes;
}

export interface PlacedLimb {
  root: Vector;
  middle: Vector;
  end: Vector;
  /** Each bone's `up` runs towards the trunk, and `forward` is the side of the kneecap or biceps. */
  upper: Axes;
  lower: Axes;
  /** Centimetres by which the limb falls short of its target. */
  shortBy: number;
}

const BONES = { arm: [BUILD.upperArm, BUILD.forearm], leg: [BUILD.thigh, BUILD.shin] } as const;

/** Knees bend towards the front of the limb, and elbows towards its back. */
const BENDS_TOWARDS = { arm: -1, leg: 1 };

const pair = (heading: Heading): readonly [number, number] =>
  typeof heading === 'number' ? [heading, 0] : heading;

function direction(heading: Heading): Vector {
  const [pitch, out] = pair(heading);
  return [sin(pitch) * cos(out), -cos(pitch) * cos(out), sin(out)];
}

function mixHeadings(from: Heading, to: Heading, share: number): Heading {
  return [mix(pair(from)[0], pair(to)[0], share), mix(pair(from)[1], pair(to)[1], share)];
}

function inRoom({ side, trunk }: Socket, { against }: Limb, [x, y, out]: Vector): Vector {
  return within(against === 'room' ? ROOM : trunk, [x, y, out * side]);
}

/** The way that the elbow or knee of a relaxed limb would point. */
function naturalBend({ kind, trunk }: Socket, heading: Vector): Vector {
  const sideways = Math.abs(dot(heading, trunk.right));
  const front = along(cross(trunk.right, heading), trunk.forward, sideways);
  return times(unit(across(front, heading)), BENDS_TOWARDS[kind]);
}

interface Wish {
  end: Vector;
  bend: Vector;
}

function wish(socket: Socket, limb: Limb): Wish {
  const { root, centre, kind } = socket;
  if ('target' in limb) {
    const target = inRoom(socket, limb, limb.target);
    const end = limb.against === 'room' ? target : add(centre, target);
    const bend = limb.bend && unit(inRoom(socket, limb, limb.bend));
    return { end, bend: bend ?? naturalBend(socket, unit(minus(end, root))) };
  }
  const middle = along(root, inRoom(socket, limb, direction(limb.upper)), BONES[kind][0]);
  const end = along(middle, inRoom(socket, limb, direction(limb.lower)), BONES[kind][1]);
  const heading = unit(minus(end, root));
  const bulge = across(minus(middle, root), heading);
  // A straight limb has no bulge to tell which way it faces.
  const lean = Math.max(0, 3 - length(bulge));
  return { end, bend: unit(along(bulge, naturalBend(socket, heading), lean)) };
}

/** Places both bones at their true lengths, with the end as near to the wish as they allow. */
function solve({ root, kind }: Socket, { end: target, bend }: Wish): PlacedLimb {
  const [upperLength, lowerLength] = BONES[kind];
  const heading = unit(minus(target, root));
  const wanted = length(minus(target, root));
  const span = Math.min(Math.max(wanted, 4), upperLength + lowerLength);
  const toMiddle = (upperLength ** 2 - lowerLength ** 2 + span ** 2) / (2 * span);
  const outward = unit(across(bend, heading));
  const bulge = Math.sqrt(Math.max(0, upperLength ** 2 - toMiddle ** 2));
  const middle = along(along(root, heading, toMiddle), outward, bulge);
  const end = along(root, heading, span);
  const hinge = times(cross(heading, outward), BENDS_TOWARDS[kind]);
  return {
    root,
    middle,
    end,
    upper: axesAlong(minus(root, middle), hinge),
    lower: axesAlong(minus(middle, end), hinge),
    shortBy: Math.max(0, wanted - span),
  };
}

/** Aimed bones travel in arcs. Anything else takes its hand or foot in a straight line. */
export function placeLimb(socket: Socket, from: Limb, to: Limb, share: number): PlacedLimb {
  if ('upper' in from && 'upper' in to && from.against === to.against) {
    const upper = mixHeadings(from.upper, to.upper, share);
    const lower = mixHeadings(from.lower, to.lower, share);
    return solve(socket, wish(socket, { against: from.against, upper, lower }));
  }
  const [start, finish] = [wish(socket, from), wish(socket, to)];
  const end = between(start.end, finish.end, share);
  return solve(socket, { end, bend: between(start.bend, finish.bend, share) });
}

export function placeFoot(side: number, shin: Axes, from: Limb, to: Limb, share: number): Axes {
  const axesOf = ({ foot, point = 0 }: Limb): Axes =>
    foot
      ? rotate(rotate(ROOM, 'up', -foot[1] * side), 'right', -foot[0])
      : rotate(shin, 'right', -point);
  const [start, finish] = [axesOf(from), axesOf(to)];
  return axesAlong(between(start.up, finish.up, share), between(start.right, finish.right, share));
}

/** From the hand to its fingertips. It has no length in a fist. */
export function placeFingers(side: number, from: Limb, to: Limb, share: number): Vector {
  const spanOf = ({ fingers: [x, y, out] = [0, 0, 0] }: Limb): Vector =>
    times(unit([x, y, out * side]), 11);
  return between(spanOf(from), spanOf(to), share);
}
