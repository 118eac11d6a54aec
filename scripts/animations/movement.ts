import type { Equipment } from '@shared/exercises';

import type { View } from './drawing/camera';
import type { Solid } from './drawing/solids';
import type { Muscle } from './figure/body';
import type { JointName, Pose, Side } from './figure/pose';
import type { Skeleton } from './figure/skeleton';

/** Equipment or furniture. */
export interface Prop {
  /** What it counts as among an exercise's equipment. */
  is?: Equipment;
  /** The parts that stand still. The figure can rest on them. */
  fixed?: readonly Solid[];
  /** The parts that follow the figure. `time` runs from 0 to 1 through the loop. */
  moving?: (figure: Skeleton, time: number) => readonly Solid[];
  /** Parts that follow the figure and carry its weight, such as pedals. */
  bearing?: (figure: Skeleton) => readonly Solid[];
}

/** The picture takes in these joints, and `margin` centimetres around each. */
export interface CloseUp {
  joints: readonly JointName[];
  margin: number;
}

export interface Movement {
  /** The loop runs through these and back to the first. */
  poses: readonly Pose[];
  props?: readonly Prop[];
  view?: View;
  /** For a motion too small to read in a shot of the whole figure. */
  closeUp?: CloseUp;
  /** The pose that the thumbnail shows. It is the second unless given. */
  still?: number;
  /** Names the muscles in full amber, where the catalogue's group is too broad. */
  working?: readonly Muscle[];
  /** The only side whose muscles are amber, when the other is idle. */
  side?: Side;
}

/** By exercise id. */
export type Movements = Record<string, Movement>;
