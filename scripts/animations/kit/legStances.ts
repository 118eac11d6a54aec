import { aim, BUILD, carry, type Limb, type Pose, reach } from '../figure/pose';
import { minus, ROOM, rotate, type Vector, within } from '../vector';
import { planted } from './stances';

export const ARMS_DOWN = aim([0, 11]);
export const ARMS_FORWARD = aim([86, 2]);
/** The hands are in front of the shoulders, over the elbows. */
export const HANDS_AT_SHOULDERS = carry([15, 2, 26], [0.3, -1, 0.1]);

export const SQUAT_TOP: Pose = { at: [0, 92], lean: 4, legs: planted(0, 19, { turn: 20 }) };
export const SQUAT_BOTTOM: Pose = { ...SQUAT_TOP, at: [-21, 44], lean: 40, nod: -20 };
/** A load in front of the body lets it sit deeper and more upright. */
export const UPRIGHT_SQUAT: Pose = { ...SQUAT_TOP, at: [-17, 39], lean: 24, nod: -12 };

/** The right foot is under the middle of the body, and the left leg is free. */
export const ON_RIGHT_LEG: Pose = { at: [0, 92.4], rightLeg: planted(0, 4) };

/** A foot in the air, with its ankle at this point and its toes down by `pitch`. */
export function lifted(forward: number, up: number, pitch = 20, out = 11): Limb {
  return { ...reach([forward, up, out], [1, 0, 0.1]), foot: [pitch, 6] };
}

/** Only the toes are supported, so that a negative `heel` sinks below the step. */
export function onStepEdge(forward: number, height: number, heel: number): Limb {
  const toe: Vector = [forward + 3, height + 3, 11];
  const ankle = minus(toe, within(rotate(ROOM, 'right', -heel), BUILD.toe));
  return { ...reach(ankle, [1, 0.3, 0]), foot: [heel, 0] };
}

/** The back foot of a stride, on its toes. */
export function trailing(forward: number, heel: number): Limb {
  return planted(forward, 10, { heel, turn: 0, knee: [1, -0.6, 0] });
}

/** Both knees at right angles, with the right ankle at `front`. */
export function lungeBottom(front: number): Pose {
  return {
    at: [front - 40, 52],
    lean: 6,
    rightLeg: planted(front),
    leftLeg: trailing(front - 98, 64),
  };
}

/** Adds the same entries, such as a grip, to every pose. */
export function allWith(shared: Partial<Pose>, poses: readonly Pose[]): Pose[] {
  return poses.map((pose) => ({ ...pose, ...shared }));
}

/** Goes through the poses, and comes back the same way at the same pace. */
export function outAndBack(poses: readonly Pose[]): Pose[] {
  const returning = poses
    .slice(0, -1)
    .map((pose, index) => ({ ...pose, seconds: poses[index + 1]?.seconds }));
  return [...returning.slice(0, 1), ...poses.slice(1), ...returning.slice(1).reverse()];
}
