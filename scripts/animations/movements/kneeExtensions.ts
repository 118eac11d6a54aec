import { aim, type Pose, reach } from '../figure/pose';
import { chair, chairToHold, handOnChair } from '../kit/equipment/furniture';
import { legExtensionMachine } from '../kit/equipment/kneeMachines';
import { handsBySeat } from '../kit/equipment/machineParts';
import { planted, shinDown } from '../kit/feet';
import { KNEES_UP } from '../kit/floorStances';
import { ARMS_CROSSED, HANDS_ON_HIPS } from '../kit/hands';
import { movedRight } from '../kit/relocating';
import { allWith } from '../kit/sequences';
import { SEATED } from '../kit/stances';
import type { Movements } from '../movement';

const IN_MACHINE: Pose = { at: [0, 66], lean: -12, arms: handsBySeat(66), legs: aim(90, -2) };
const ON_CHAIR: Pose = { ...SEATED, arms: reach([6, 49, 23], [-1, 0, 0.3]), legs: planted(43, 10) };

function kneelingBack(degrees: number): Pose {
  const legs = shinDown(degrees);
  return {
    pin: 'rightKnee',
    at: [0, 5.5],
    lean: -degrees,
    nod: degrees / 3,
    legs,
    arms: ARMS_CROSSED,
  };
}

export const KNEE_EXTENSIONS: Movements = {
  'leg-extension': {
    poses: [IN_MACHINE, { ...IN_MACHINE, legs: aim(90, 85), hold: 0.2 }],
    props: [legExtensionMachine(IN_MACHINE)],
    view: [26, 16],
  },
  'seated-knee-extension': {
    poses: [
      { ...ON_CHAIR, rightLeg: aim(85, 0) },
      { ...ON_CHAIR, rightLeg: aim(88, 86), hold: 1 },
    ],
    props: [chair(5)],
    view: [28, 16],
    side: 'right',
  },
  'sissy-squat': {
    poses: allWith({ leftArm: handOnChair(16, 40), rightArm: HANDS_ON_HIPS }, [
      { at: [8, 99.5], legs: planted(0, 11, { heel: 35, knee: [1, 0, 0.1] }) },
      {
        at: [22, 70],
        lean: -38,
        nod: 20,
        legs: planted(0, 11, { heel: 55, knee: [1, 0, 0.1] }),
        seconds: 1.3,
      },
    ]),
    props: [movedRight(chairToHold(16), -54)],
    view: [20, 10],
  },
  'reverse-nordic-curl': {
    poses: [kneelingBack(0), { ...kneelingBack(42), seconds: 1.5 }],
    view: [25, 12],
  },
  'straight-leg-raise': {
    poses: [
      { ...KNEES_UP, rightLeg: aim(88) },
      { ...KNEES_UP, rightLeg: aim(136), hold: 0.2 },
    ],
    view: [14, 24],
    side: 'right',
  },
};
