import { AI_DISCLAIMER } from '../../plans/disclaimer';

export const item = (exerciseId, order = 0, changes = {}) => ({
  exerciseId,
  order,
  sets: 3,
  reps: 10,
  loadKg: 0,
  restSec: 45,
  ...changes,
});

const sheet = (name, dayLabel, ids) => ({
  name,
  dayLabel,
  items: ids.map((id, order) => item(id, order)),
});

export const request = {
  goal: 'general_fitness',
  location: 'home',
  daysPerWeek: 2,
  minutesPerSession: 30,
  experience: 'beginner',
  injuries: '',
};

/** A valid week for `request`, written without the planner. */
export const validSheets = () => [
  sheet('A', 'Monday', ['bodyweight-squat', 'prone-row', 'knee-push-up', 'glute-bridge', 'crunch']),
  sheet('B', 'Thursday', [
    'bodyweight-good-morning',
    'wall-elbow-row',
    'incline-push-up',
    'sit-to-stand',
    'reverse-crunch',
  ]),
];

/** A reply with only the fields that the API promises. */
export const plainReply = (sheets = validSheets()) => ({
  sheets,
  madeWith: 'planner',
  understood: [],
  notUnderstood: [],
  cautions: [],
  disclaimer: AI_DISCLAIMER,
});
