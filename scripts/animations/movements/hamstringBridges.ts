import type { View } from '../drawing/camera';
import { aim, type Limb, mirrored, type Pose, reach } from '../figure/pose';
import { ROLLING_BALL, STABILITY_BALL_RADIUS } from '../kit/equipment/balls';
import { chair } from '../kit/equipment/furniture';
import { straps } from '../kit/equipment/straps';
import { palm } from '../kit/hands';
import { allWith, andBack } from '../kit/sequences';
import type { Movements } from '../movement';

/** From low down, since the hamstrings face the floor. */
const FROM_THE_SIDE: View = [14, 5];

/** On the shoulders, with the trunk rising to the hips by some degrees. */
function bridge(rise: number): Pose {
  const arms = palm(9, 30, 0, [0, -0.2, 1]);
  return { pin: 'shoulders', at: [-50, 11.5], lean: -90 - rise, nod: rise * 1.25, arms };
}

function heelAt(forward: number, up: number, toesUp: number): Limb {
  return { ...reach([forward, up, 9], [-0.2, 1, 0]), foot: [-toesUp, 0] };
}

const HEELS_ON_SEAT = allWith({ legs: heelAt(69, 52, 75) }, [
  bridge(1),
  { ...bridge(27), hold: 0.3 },
]);
const SEAT = chair(83, -1);

const walkingHeel = (forward: number, up = 9): Limb => heelAt(forward, up, forward - 20);

/** The right heel steps out while the left one stays. The hips sink as the legs lengthen. */
function heelStep(from: number, to: number, left: number): Pose[] {
  const withRightAt = (right: number, up?: number): Pose => ({
    ...bridge(44 - (left + right) / 5.2),
    leftLeg: walkingHeel(left),
    rightLeg: walkingHeel(right, up),
    seconds: 0.2,
  });
  return [{ ...withRightAt((from + to) / 2, 16), passing: true }, withRightAt(to)];
}

export const HAMSTRING_BRIDGES: Movements = {
  'stability-ball-leg-curl': {
    poses: [
      { ...bridge(23), legs: heelAt(73, 66, 85), loose: [72, STABILITY_BALL_RADIUS, 0] },
      { ...bridge(40), legs: heelAt(30, 66, 5), loose: [38, STABILITY_BALL_RADIUS, 0] },
    ],
    props: [ROLLING_BALL],
    view: FROM_THE_SIDE,
  },
  'suspension-leg-curl': {
    poses: [
      { ...bridge(12), legs: heelAt(81, 38, 85) },
      { ...bridge(32), legs: heelAt(30, 42, 45) },
    ],
    props: [straps([62, 155, 0], ['leftHeel', 'rightHeel'])],
    view: FROM_THE_SIDE,
  },
  'hamstring-walkout': {
    poses: andBack([
      { ...bridge(29), legs: walkingHeel(40), hold: 0.2 },
      ...heelStep(40, 54, 40),
      ...heelStep(40, 67, 54).map(mirrored),
      ...heelStep(54, 79, 67),
      ...heelStep(67, 79, 79).map(mirrored),
    ]),
    view: FROM_THE_SIDE,
    still: 4,
  },
  'heel-elevated-hamstring-bridge': { poses: HEELS_ON_SEAT, props: [SEAT], view: FROM_THE_SIDE },
  'single-leg-hamstring-bridge': {
    poses: allWith({ leftLeg: aim(172, 160) }, HEELS_ON_SEAT),
    props: [SEAT],
    view: FROM_THE_SIDE,
    side: 'right',
  },
};
