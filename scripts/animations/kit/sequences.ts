import type { Pose } from '../figure/pose';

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
