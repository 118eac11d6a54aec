import type { Movements } from '../movement';
import { BODYWEIGHT_ROWS } from './bodyweightRows';
import { CURLS } from './curls';
import { GLUTES } from './glutes';
import { GRIP } from './grip';
import { HINGES } from './hinges';
import { INTERVALS } from './intervals';
import { LEG_STRETCHES } from './legStretches';
import { LEG_WORK } from './legWork';
import { LOWER_BACK } from './lowerBack';
import { LUNGES } from './lunges';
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
  presses: PRESSES,
  pushUps: PUSH_UPS,
  rows: ROWS,
  bodyweightRows: BODYWEIGHT_ROWS,
  pullUps: PULL_UPS,
  pulldowns: PULLDOWNS,
  upperBack: UPPER_BACK,
  shoulders: SHOULDERS,
  curls: CURLS,
  grip: GRIP,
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
  intervals: INTERVALS,
  legStretches: LEG_STRETCHES,
  spineStretches: SPINE_STRETCHES,
  upperStretches: UPPER_STRETCHES,
};
