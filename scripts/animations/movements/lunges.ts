import { mirrored, type Pose, reach } from '../figure/pose';
import { barbell } from '../kit/equipment/barbells';
import { lowBench } from '../kit/equipment/benches';
import { box, chair } from '../kit/equipment/furniture';
import { dumbbells } from '../kit/equipment/handWeights';
import { lifted, planted, trailing } from '../kit/feet';
import { ARMS_DOWN, BAR_ON_BACK, HANDS_AT_CHEST, HANDS_ON_HIPS } from '../kit/hands';
import { allWith, andBack } from '../kit/sequences';
import { lungeBottom, STANDING } from '../kit/stances';
import type { Movements } from '../movement';

const ON_HIPS = { arms: HANDS_ON_HIPS };
const CARRYING = { arms: ARMS_DOWN };
const DUMBBELLS = dumbbells([1, 0, 0]);

/** The top of a lunge, with the right ankle at `front`. */
function lungeTop(front: number): Pose {
  return {
    ...lungeBottom(front),
    at: [front - 41, 80],
    lean: 3,
    leftLeg: trailing(front - 98, 42),
  };
}

const REVERSE_LUNGE = andBack([
  { ...STANDING, hold: 0.15 },
  {
    ...STANDING,
    at: [-13, 89],
    lean: 8,
    leftLeg: lifted(-45, 24, 40),
    seconds: 0.4,
    passing: true,
  },
  { ...lungeTop(0), at: [-36, 77], lean: 8, seconds: 0.3, passing: true },
  { ...lungeBottom(0), seconds: 0.6 },
]);

const FORWARD_LUNGE = andBack([
  { ...STANDING, hold: 0.15 },
  { ...STANDING, at: [16, 90], rightLeg: lifted(42, 28, 0), seconds: 0.4, passing: true },
  { ...lungeTop(98), at: [53, 78], seconds: 0.35, passing: true },
  { ...lungeBottom(98), seconds: 0.6 },
]);

/** The hips stay on the spot, as if the camera walked alongside. */
const WALKING_STEP: Pose[] = [
  { ...lungeTop(44), at: [0, 78], seconds: 0.4, passing: true },
  { ...lungeBottom(40), seconds: 0.5 },
  {
    at: [0, 78],
    lean: 12,
    rightLeg: planted(20),
    leftLeg: lifted(-62, 26, 70),
    seconds: 0.45,
    passing: true,
  },
  {
    at: [0, 91],
    lean: 3,
    rightLeg: planted(-8),
    leftLeg: lifted(4, 28),
    seconds: 0.35,
    passing: true,
  },
];
const WALKING_LUNGE = [...WALKING_STEP, ...WALKING_STEP.map(mirrored)];

const CHAIR_BEHIND = chair(-108);

function rearFootRaised(lean: number): Pose[] {
  const leftLeg = { ...reach([-86, 51, 9], [0.4, -1, 0]), foot: [155, 0] as const };
  return allWith({ rightLeg: planted(0), leftLeg }, [
    { at: [-22, 88], lean: 8 },
    { at: [-35, 52], lean, nod: -lean / 2 },
  ]);
}

/** The right foot stays on a step of this height, whose near edge is at 28. */
function stepUp(height: number): Pose[] {
  return andBack(
    allWith({ rightLeg: planted(40, 11, { on: height }) }, [
      { at: [7, 91.5], lean: 10, leftLeg: planted(0), hold: 0.15 },
      {
        at: [22, height + 68],
        lean: 22,
        leftLeg: lifted(2, height - 8, 40),
        seconds: 0.55,
        passing: true,
      },
      {
        at: [36, height + 88],
        lean: 8,
        leftLeg: lifted(14, height + 18, 25),
        seconds: 0.35,
        passing: true,
      },
      {
        at: [40, height + 92.8],
        leftLeg: planted(40, 11, { on: height }),
        seconds: 0.35,
        hold: 0.15,
      },
    ]),
  );
}

export const LUNGES: Movements = {
  'reverse-lunge': {
    poses: allWith({ arms: HANDS_AT_CHEST }, REVERSE_LUNGE),
    view: [24, 10],
    still: 3,
  },
  'forward-lunge': { poses: allWith(ON_HIPS, FORWARD_LUNGE), still: 3 },
  'walking-lunge': { poses: allWith(ON_HIPS, WALKING_LUNGE), view: [20, 10], still: 5 },
  'split-squat': { poses: allWith(ON_HIPS, [lungeTop(0), lungeBottom(0)]), view: [16, 10] },
  'bulgarian-split-squat': {
    poses: allWith(ON_HIPS, rearFootRaised(12)),
    props: [CHAIR_BEHIND],
    view: [24, 10],
  },
  'step-up': {
    poses: allWith(ON_HIPS, stepUp(32)),
    props: [lowBench(46, 32)],
    view: [22, 12],
    still: 0,
    side: 'right',
  },
  'dumbbell-reverse-lunge': {
    poses: allWith(CARRYING, REVERSE_LUNGE),
    props: [DUMBBELLS],
    still: 3,
  },
  'dumbbell-walking-lunge': {
    poses: allWith(CARRYING, WALKING_LUNGE),
    props: [DUMBBELLS],
    view: [24, 10],
    still: 5,
  },
  'dumbbell-bulgarian-split-squat': {
    poses: allWith(CARRYING, rearFootRaised(22)),
    props: [CHAIR_BEHIND, DUMBBELLS],
    view: [28, 12],
  },
  'dumbbell-step-up': {
    poses: allWith(CARRYING, stepUp(45)),
    props: [box(28, 70, 45), DUMBBELLS],
    view: [22, 12],
    still: 0,
    side: 'right',
  },
  'barbell-reverse-lunge': {
    poses: allWith({ arms: BAR_ON_BACK }, REVERSE_LUNGE),
    props: [barbell()],
    view: [40, 10],
    still: 3,
  },
};
