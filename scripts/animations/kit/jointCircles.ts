import { cycle, type Pose } from '../figure/pose';
import { cos, sin } from '../vector';
import { planted } from './feet';
import { HANDS_ON_HIPS } from './hands';

/** Up, back, down and forward. */
export function shoulderRoll(seconds: number, pose: Pose): Pose[] {
  return cycle(seconds, (degrees) => ({
    ...pose,
    shrug: 2.5 + 5 * sin(degrees),
    hunch: 6 * cos(degrees),
    curl: 4 * cos(degrees),
  }));
}

/** The pelvis goes round while the head stays over the feet. */
export function hipCircle(seconds: number, feetOut: number): Pose[] {
  return cycle(seconds, (degrees) => ({
    at: [11 * cos(degrees), 90.5, 11 * sin(degrees)],
    lean: -12 * cos(degrees),
    tilt: -12 * sin(degrees),
    nod: 8 * cos(degrees),
    headTilt: 8 * sin(degrees),
    legs: planted(0, feetOut),
    arms: HANDS_ON_HIPS,
  }));
}

/** How a foot lies as its toes draw a circle around a pitch. */
export function circlingFoot(degrees: number, pitch: number): readonly [number, number] {
  return [pitch + 30 * cos(degrees), 34 * sin(degrees)];
}
