import { aim, carry, type Pose, reach } from '../figure/pose';
import { anchorPost, band } from '../kit/equipment/bands';
import { chockedBarbell } from '../kit/equipment/barbells';
import { cable } from '../kit/equipment/cables';
import { chairToHold, handOnChair, kneePad } from '../kit/equipment/furniture';
import { gluteHamBench, lyingCurlMachine, seatedCurlMachine } from '../kit/equipment/kneeMachines';
import { handsBySeat } from '../kit/equipment/machineParts';
import { ankleStraps } from '../kit/equipment/straps';
import { planted } from '../kit/feet';
import { PRONE } from '../kit/floorStances';
import { ARMS_CROSSED, palm } from '../kit/hands';
import { allWith, andBack } from '../kit/sequences';
import type { Movements } from '../movement';
import type { Vector } from '../vector';

const ON_CURL_BENCH: Pose = {
  at: [0, 72],
  lean: 98,
  nod: -22,
  legs: aim(-84, -88),
  arms: reach([68, 36, 21], [-1, -0.4, 0.8]),
};
const IN_SEAT: Pose = { at: [0, 68], lean: -16, arms: handsBySeat(68), legs: aim(90, 82) };
const FACE_DOWN: Pose = { ...PRONE, nod: -24, arms: reach([80, 4.5, 5], [0, -0.1, 1]) };
const BAND_ANCHOR: Vector = [-125, 12, 0];

const STANDING_CURL = allWith({ lean: 6, leftLeg: planted(0, 7) }, [
  { at: [0, 92.6], rightLeg: aim(6, -22) },
  { at: [0, 92.6], rightLeg: aim(0, -118), hold: 0.2 },
]);

/** Straight from the knees to the head, and this far forward. */
function falling(lean: number): Pose {
  const arms = { ...carry([26, -12, 22], [-0.3, -1, 0.3]), fingers: [0.5, 1, 0] as const };
  return { pin: 'rightKnee', at: [0, 9.5], lean, legs: { ...aim(-lean, -98), point: 30 }, arms };
}

const CATCHING = palm(92, 27);
const HELD_ANKLES = [-42, 100] as const;

function overCushion(lean: number, shin: number): Pose {
  const legs = { ...aim(-lean, shin), foot: [90, 0] as const };
  return { pin: 'rightAnkle', at: HELD_ANKLES, lean, legs, arms: ARMS_CROSSED, seconds: 0.7 };
}

export const LEG_CURLS: Movements = {
  'lying-leg-curl': {
    poses: [ON_CURL_BENCH, { ...ON_CURL_BENCH, legs: aim(-84, -198), hold: 0.2 }],
    props: [lyingCurlMachine(ON_CURL_BENCH)],
    view: [-16, 22],
  },
  'seated-leg-curl': {
    poses: [IN_SEAT, { ...IN_SEAT, legs: aim(90, -18), hold: 0.2 }],
    props: [seatedCurlMachine(IN_SEAT)],
    view: [12, 3],
  },
  'standing-cable-leg-curl': {
    poses: allWith({ arms: reach([58, 126, 17], [0, -1, 0.3]) }, STANDING_CURL),
    props: [cable([44, 12, 9], ['rightAnkle'], [60, 0]), ankleStraps(['right'])],
    view: [-24, 10],
    side: 'right',
  },
  'standing-hamstring-curl': {
    poses: allWith({ arms: handOnChair(42) }, STANDING_CURL),
    props: [chairToHold(42)],
    view: [-24, 10],
    side: 'right',
  },
  'band-leg-curl': {
    poses: [
      { ...FACE_DOWN, legs: { ...aim(-84, -98), point: 40 } },
      { ...FACE_DOWN, legs: { ...aim(-84, -200), point: 15 }, hold: 0.2 },
    ],
    props: [anchorPost(BAND_ANCHOR), band('leftAnkle', BAND_ANCHOR, 'rightAnkle'), ankleStraps()],
    view: [-14, 26],
  },
  'nordic-hamstring-curl': {
    poses: [
      { ...falling(0), hold: 0.2 },
      { ...falling(52), seconds: 1.6, passing: true },
      { ...falling(69), arms: CATCHING, seconds: 0.35, passing: true },
      { ...falling(79), arms: CATCHING, seconds: 0.35 },
      { ...falling(67), arms: CATCHING, seconds: 0.4, passing: true },
    ],
    props: [kneePad(-8), chockedBarbell(-38)],
    view: [-10, 34],
  },
  'glute-ham-raise': {
    poses: andBack([
      overCushion(4, -107),
      { ...overCushion(48, -101), passing: true },
      overCushion(88, -90),
    ]),
    props: [gluteHamBench(HELD_ANKLES)],
    view: [-14, 16],
  },
};
