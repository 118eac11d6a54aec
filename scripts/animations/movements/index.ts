import type { Movements } from '../movement';
import { CURLS } from './curls';
import { ERGOMETERS } from './ergometers';
import { FLOOR_INTERVALS } from './floorIntervals';
import { FLOWS } from './flows';
import { GLUTES } from './glutes';
import { HINGES } from './hinges';
import { HIP_STRETCHES } from './hipStretches';
import { INTERVALS } from './intervals';
import { LEG_STRETCHES } from './legStretches';
import { LEG_WORK } from './legWork';
import { LOWER_BACK } from './lowerBack';
import { LUNGES } from './lunges';
import { PLANKS } from './planks';
import { PRESSES } from './presses';
import { PULL_UPS } from './pullUps';
import { PUSH_UPS } from './pushUps';
import { ROWS } from './rows';
import { SHOULDERS } from './shoulders';
import { SIDE_CORE } from './sideCore';
import { SPINE_STRETCHES } from './spineStretches';
import { SQUATS } from './squats';
import { STEADY_CARDIO } from './steadyCardio';
import { TRICEPS } from './triceps';
import { TRUNK_FLEXION } from './trunkFlexion';
import { UPPER_BACK } from './upperBack';
import { UPPER_STRETCHES } from './upperStretches';

export const MOVEMENTS_BY_AREA: Record<string, Movements> = {
  presses: PRESSES,
  pushUps: PUSH_UPS,
  rows: ROWS,
  pullUps: PULL_UPS,
  upperBack: UPPER_BACK,
  shoulders: SHOULDERS,
  curls: CURLS,
  triceps: TRICEPS,
  squats: SQUATS,
  lunges: LUNGES,
  legWork: LEG_WORK,
  hinges: HINGES,
  glutes: GLUTES,
  planks: PLANKS,
  trunkFlexion: TRUNK_FLEXION,
  sideCore: SIDE_CORE,
  lowerBack: LOWER_BACK,
  steadyCardio: STEADY_CARDIO,
  ergometers: ERGOMETERS,
  intervals: INTERVALS,
  floorIntervals: FLOOR_INTERVALS,
  legStretches: LEG_STRETCHES,
  hipStretches: HIP_STRETCHES,
  spineStretches: SPINE_STRETCHES,
  upperStretches: UPPER_STRETCHES,
  flows: FLOWS,
};
