import account from './account.json';
import common from './common.json';
import goals from './goals.json';
import meals from './meals.json';
import plans from './plans.json';
import profile from './profile.json';
import splits from './splits.json';
import weight from './weight.json';
import workouts from './workouts.json';

export const en = {
  ...common,
  ...profile,
  ...weight,
  ...goals,
  ...account,
  ...plans,
  ...meals,
  ...workouts,
  ...splits,
};
