import { cycle, type Limb, mirrored, type Pose } from '../figure/pose';
import { cos } from '../vector';

/** The same stance with the arms in each position in turn. */
export function withArms(stance: Pose, ...positions: Limb[]): Pose[] {
  return positions.map((arms) => ({ ...stance, arms }));
}

/** The same stance with the right arm in each position in turn. */
export function withRightArm(stance: Pose, ...positions: Limb[]): Pose[] {
  return positions.map((rightArm) => ({ ...stance, rightArm }));
}

/** Adds the same entries, such as a grip, to every pose. */
export function allWith(shared: Partial<Pose>, poses: readonly Pose[]): Pose[] {
  return poses.map((pose) => ({ ...pose, ...shared }));
}

export function held(pose: Pose): Pose {
  return { ...pose, hold: 1.5 };
}

export function passing(pose: Pose): Pose {
  return { ...pose, passing: true };
}

/** Goes through the poses and back the same way, at the same pace, turning round at rest. */
export function andBack(poses: readonly Pose[]): Pose[] {
  const last = poses.length - 1;
  const arriving = (pose: Pose, index: number): Pose => ({
    ...pose,
    seconds: poses[index + 1]?.seconds,
  });
  const out = poses.map((pose, index): Pose => {
    if (index === 0) return { ...arriving(pose, 0), passing: false };
    return index === last ? { ...pose, passing: false } : pose;
  });
  return [...out, ...poses.map(arriving).slice(1, last).reverse()];
}

/** From the set-up into the last pose, which is held, and back. */
export function stretch(setUp: Pose, ...way: Pose[]): Pose[] {
  const last = way.length - 1;
  return andBack([
    { hold: 0.3, ...setUp },
    ...paced(0.85, way).map((pose, index) => (index === last ? { hold: 1.5, ...pose } : pose)),
  ]);
}

/** A quick movement is shown twice, so that the player restarts its clip less often. */
export function twice(poses: readonly Pose[]): Pose[] {
  return [...poses, ...poses];
}

/** Gives the figure time to get to the first of these poses from whatever came before. */
export function enteredIn(seconds: number, poses: readonly Pose[]): Pose[] {
  return poses.map((pose, index) => (index === 0 ? { ...pose, seconds, passing: false } : pose));
}

/** Sets one pace for the poses that have none of their own. */
export function paced(seconds: number, poses: readonly Pose[]): Pose[] {
  return poses.map((pose) => ({ seconds, ...pose }));
}

/** Goes from the rest to each side in turn. */
export function alternating(rest: Pose, side: Pose, seconds: number): Pose[] {
  return paced(seconds, [rest, side, rest, mirrored(side)]);
}

/** The pose of a `traced` repetition that is farthest from its start. */
export const TRACED_PEAK = 12;

/** A repetition worked out all along its way, from 0 to 1 and back, so that a hand keeps its hold. */
export function traced(poseAt: (share: number) => Pose): Pose[] {
  return cycle(2.4, (degrees) => poseAt((1 - cos(degrees)) / 2));
}
