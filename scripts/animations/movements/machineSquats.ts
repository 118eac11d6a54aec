import { type Pose, reach } from '../figure/pose';
import { barbell } from '../kit/equipment/barbells';
import { HANDS_BY_SHOULDER_PADS, handsBySeat } from '../kit/equipment/machineParts';
import { smithMachine } from '../kit/equipment/racks';
import { hackSquat, legPress } from '../kit/equipment/squatMachines';
import { planted } from '../kit/feet';
import { BAR_ON_BACK } from '../kit/hands';
import { allWith } from '../kit/sequences';
import type { Movements } from '../movement';
import { cos, sin } from '../vector';

const PRESS_SLOPE = 40;
const PRESS_HIPS = 42;

/** The ankles are this far from the hips, up the slope of the rails. */
function pressing(away: number): Pose {
  const ankle = [away * cos(PRESS_SLOPE), PRESS_HIPS + 6 + away * sin(PRESS_SLOPE), 16] as const;
  return {
    at: [0, PRESS_HIPS],
    lean: -56,
    nod: 10,
    arms: handsBySeat(PRESS_HIPS),
    legs: { ...reach(ankle, [-1, 1, 0.2]), foot: [-90 - PRESS_SLOPE, 0] },
  };
}

const HACK_RECLINE = 35;

/** The carriage is this far down its rails. */
function hacking(down: number): Pose {
  return {
    at: [-40 + down * sin(HACK_RECLINE), 74 - down * cos(HACK_RECLINE)],
    lean: -HACK_RECLINE,
    arms: HANDS_BY_SHOULDER_PADS,
    legs: { ...reach([30, 28, 16], [0.5, 1, 0.25]), foot: [-25, 0] },
  };
}

export const MACHINE_SQUATS: Movements = {
  'smith-machine-squat': {
    poses: allWith({ pin: 'shoulders', arms: BAR_ON_BACK, legs: planted(16, 18, { turn: 16 }) }, [
      { at: [0, 140.5], lean: 2 },
      { at: [-2, 94], lean: 22, nod: -10 },
    ]),
    props: [smithMachine(-8.8, 82, 200), barbell()],
    view: [55, 10],
  },
  'leg-press': {
    poses: [pressing(79), pressing(52)],
    props: [legPress(pressing(79))],
    view: [-12, 14],
  },
  'hack-squat': {
    poses: [hacking(0), hacking(38)],
    props: [hackSquat(hacking(0))],
    view: [28, 12],
  },
};
