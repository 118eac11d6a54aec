import { type Limb, type Pose, swing } from '../figure/pose';
import { cos, sin } from '../vector';
import { planted } from './feet';

type Footfall = readonly [forward: number, lift: number, heel: number];

/** One stride on the spot, as a camera that keeps pace would see it. */
export interface Gait {
  seconds: number;
  /** The right foot at eight even moments from its landing. The left is four behind. */
  feet: readonly Footfall[];
  /** The height of the hips at the four moments of each step. */
  hips: readonly number[];
  lean: number;
  /** Degrees by which the arms swing each way, and by which the elbows bend; or a steady grip. */
  arms: readonly [swing: number, bend: number] | Limb;
  /** Both feet leave the ground. */
  flies?: boolean;
}

export interface Ground {
  height: number;
  /** Degrees uphill. */
  incline: number;
}

export const heightOf = ({ height, incline }: Ground, forward: number): number =>
  height + (forward * sin(incline)) / cos(incline);

export function stride(gait: Gait, ground: Ground = { height: 0, incline: 0 }): Pose[] {
  const { seconds, feet, hips, lean, arms, flies } = gait;
  const leg = (moment: number): Limb => {
    const [forward, lift, heel] = feet[moment % feet.length] ?? [0, 0, 0];
    return planted(forward, 9, {
      on: heightOf(ground, forward) + lift,
      heel: heel - ground.incline,
      turn: 2,
      knee: [1, heel > 45 ? -0.6 : 0.3, 0],
    });
  };
  const arm = (ahead: number): Limb => {
    if ('against' in arms) return arms;
    const upper = arms[0] * (ahead - 0.1) + lean / 2;
    return swing([upper, 9], [upper + arms[1] + 5 + 15 * ahead, -4]);
  };
  return feet.map((_, moment) => {
    // An arm is furthest back when the knee on its side is furthest forward.
    const leftAhead = cos(45 * (moment - (flies ? 6.3 : 7)));
    const twist = 'against' in arms ? 0 : -7 * leftAhead;
    return {
      at: [0, ground.height + (hips[moment % hips.length] ?? 0)],
      lean,
      nod: -lean * 0.6,
      twist,
      headTurn: -twist,
      rightLeg: leg(moment),
      leftLeg: leg(moment + feet.length / 2),
      rightArm: arm(-leftAhead),
      leftArm: arm(leftAhead),
      seconds: seconds / feet.length,
      passing: true,
      airborne: flies,
    };
  });
}

// prettier-ignore
export const WALK: Gait = {
  seconds: 1.1,
  feet: [[30, 0, -18], [14, 0, 0], [-2, 0, 0], [-18, 0, 6], [-34, 0, 28], [-44, 1, 58], [-14, 5, 30], [20, 3, 0]],
  hips: [88.5, 90.5, 92.5, 91.5],
  lean: 3,
  arms: [20, 22],
};

// prettier-ignore
export const RUN: Gait = {
  seconds: 0.75,
  feet: [[16, 0, 0], [-8, 0, 4], [-36, 0, 42], [-58, 12, 72], [-54, 22, 88], [-28, 22, 70], [8, 16, 30], [24, 7, 0]],
  hips: [89.5, 87, 91, 94],
  lean: 7,
  arms: [32, 88],
  flies: true,
};

// prettier-ignore
export const SPRINT: Gait = {
  seconds: 0.625,
  feet: [[12, 0, 18], [-30, 0, 35], [-72, 16, 85], [-70, 44, 120], [-36, 50, 125], [8, 40, 60], [38, 34, 15], [36, 12, 8]],
  hips: [90, 88, 94, 95],
  lean: 15,
  arms: [62, 85],
  flies: true,
};

/** Running without travelling, where the free foot rises to `peak`. */
export function onTheSpot(peak: Footfall, halfway: Footfall, armSwing: number): Gait {
  return {
    seconds: 0.75,
    feet: [[0, 0, 22], [0, 0, 8], [0, 0, 22], [0, 4, 36], halfway, peak, peak, halfway],
    hips: [95, 91.5, 95, 100],
    lean: 3,
    arms: [armSwing, 90],
    flies: true,
  };
}
