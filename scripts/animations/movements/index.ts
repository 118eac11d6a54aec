import type { Movements } from '../movement';
import { BODYWEIGHT_ROWS } from './bodyweightRows';
import { CALF_RAISES } from './calfRaises';
import { CURLS } from './curls';
import { ERGOMETERS } from './ergometers';
import { FLOOR_INTERVALS } from './floorIntervals';
import { FLOWS } from './flows';
import { FLYS } from './flys';
import { GLUTES } from './glutes';
import { GRIP } from './grip';
import { HAMSTRING_BRIDGES } from './hamstringBridges';
import { HANDSTANDS } from './handstands';
import { HINGES } from './hinges';
import { HIP_DRIVES } from './hipDrives';
import { HIP_STRETCHES } from './hipStretches';
import { INNER_THIGHS } from './innerThighs';
import { INTERVALS } from './intervals';
import { KNEE_EXTENSIONS } from './kneeExtensions';
import { LEG_CURLS } from './legCurls';
import { LEG_RAISES } from './legRaises';
import { LEG_STRETCHES } from './legStretches';
import { LOWER_BACK } from './lowerBack';
import { LUNGES } from './lunges';
import { MACHINE_SQUATS } from './machineSquats';
import { OUTER_HIPS } from './outerHips';
import { OVERHEAD_PRESSES } from './overheadPresses';
import { PLANKS } from './planks';
import { PRESSES } from './presses';
import { PULLDOWNS } from './pulldowns';
import { PULL_UPS } from './pullUps';
import { PUSH_UPS } from './pushUps';
import { ROWS } from './rows';
import { SHOULDERS } from './shoulders';
import { SIDE_CORE } from './sideCore';
import { SPINE_STRETCHES } from './spineStretches';
import { SQUAT_JUMPS } from './squatJumps';
import { SQUATS } from './squats';
import { STANDING_CORE } from './standingCore';
import { STEADY_CARDIO } from './steadyCardio';
import { TRICEPS } from './triceps';
import { TRUNK_FLEXION } from './trunkFlexion';
import { UPPER_BACK } from './upperBack';
import { UPPER_STRETCHES } from './upperStretches';

export const MOVEMENTS_BY_AREA: Record<string, Movements> = {
  bodyweightRows: BODYWEIGHT_ROWS,
  calfRaises: CALF_RAISES,
  curls: CURLS,
  ergometers: ERGOMETERS,
  floorIntervals: FLOOR_INTERVALS,
  flows: FLOWS,
  flys: FLYS,
  glutes: GLUTES,
  grip: GRIP,
  hamstringBridges: HAMSTRING_BRIDGES,
  handstands: HANDSTANDS,
  hinges: HINGES,
  hipDrives: HIP_DRIVES,
  hipStretches: HIP_STRETCHES,
  innerThighs: INNER_THIGHS,
  intervals: INTERVALS,
  kneeExtensions: KNEE_EXTENSIONS,
  legCurls: LEG_CURLS,
  legRaises: LEG_RAISES,
  legStretches: LEG_STRETCHES,
  lowerBack: LOWER_BACK,
  lunges: LUNGES,
  machineSquats: MACHINE_SQUATS,
  outerHips: OUTER_HIPS,
  overheadPresses: OVERHEAD_PRESSES,
  planks: PLANKS,
  presses: PRESSES,
  pulldowns: PULLDOWNS,
  pullUps: PULL_UPS,
  pushUps: PUSH_UPS,
  rows: ROWS,
  shoulders: SHOULDERS,
  sideCore: SIDE_CORE,
  spineStretches: SPINE_STRETCHES,
  squatJumps: SQUAT_JUMPS,
  squats: SQUATS,
  standingCore: STANDING_CORE,
  steadyCardio: STEADY_CARDIO,
  triceps: TRICEPS,
  trunkFlexion: TRUNK_FLEXION,
  upperBack: UPPER_BACK,
  upperStretches: UPPER_STRETCHES,
};
