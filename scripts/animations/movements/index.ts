import type { Movements } from '../movement';
import { BODYWEIGHT_ROWS } from './bodyweightRows';
import { CURLS } from './curls';
import { FLYS } from './flys';
import { GLUTES } from './glutes';
import { GRIP } from './grip';
import { HANDSTANDS } from './handstands';
import { HINGES } from './hinges';
import { INTERVALS } from './intervals';
import { LEG_STRETCHES } from './legStretches';
import { LEG_WORK } from './legWork';
import { LOWER_BACK } from './lowerBack';
import { LUNGES } from './lunges';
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
import { SQUATS } from './squats';
import { STEADY_CARDIO } from './steadyCardio';
import { TRICEPS } from './triceps';
import { TRUNK_FLEXION } from './trunkFlexion';
import { UPPER_BACK } from './upperBack';
import { UPPER_STRETCHES } from './upperStretches';

export const MOVEMENTS_BY_AREA: Record<string, Movements> = {
  bodyweightRows: BODYWEIGHT_ROWS,
  curls: CURLS,
  flys: FLYS,
  glutes: GLUTES,
  grip: GRIP,
  handstands: HANDSTANDS,
  hinges: HINGES,
  intervals: INTERVALS,
  legStretches: LEG_STRETCHES,
  legWork: LEG_WORK,
  lowerBack: LOWER_BACK,
  lunges: LUNGES,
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
  squats: SQUATS,
  steadyCardio: STEADY_CARDIO,
  triceps: TRICEPS,
  trunkFlexion: TRUNK_FLEXION,
  upperBack: UPPER_BACK,
  upperStretches: UPPER_STRETCHES,
};
