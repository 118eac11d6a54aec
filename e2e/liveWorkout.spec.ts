import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { expect, NOW, test } from './support/app';
import { inEveryLook } from './support/looks';

const tick = (page, number) => page.getByRole('checkbox', { name: `Set ${number} done` });

async function startBenchDay(app) {
  await app.onboard();
  await app.tab('Workouts');
  await app.tap('New sheet');
  await app.fill({ Name: 'Bench day' });
  await app.tap('Add exercise');
  await app.fill({ Search: 'barbell bench press' });
  await app.tap(/^Barbell Bench Press/);
  await app.fill({ 'Load (kg)': '40' });
  await app.save();
  await app.tap(/Bench day.*exercise/);
  await app.tap('Start');
}

test('acceptance 7: a tick starts the rest, and the next workout shows last time', async ({
  app,
  page,
}) => {
  await startBenchDay(app);
  await tick(page, 1).click();
  await expect(page.getByRole('timer')).toHaveText('1:00');
  await app.tap('Finish');
  await app.tap('Finish and save');
  await app.tap(/Bench day.*exercise/);
  await app.tap('Start');
  await expect(app.text('10 × 40')).toHaveCount(1);
  await expect(app.text(AI_DISCLAIMER)).toHaveCount(0);
});

test('a reload in the middle of rest loses nothing', async ({ app, page }) => {
  await startBenchDay(app);
  await app.fill({ 'Set 1 load (kg)': '42,5', 'Set 1 reps': '0' });
  await tick(page, 1).click();
  await app.sees('Must be between 1 and 100');
  await app.fill({ 'Set 1 reps': '8', 'Set 3 reps': '6' });
  await tick(page, 1).click();
  await expect(tick(page, 1)).toBeChecked();

  await page.clock.setFixedTime(NOW + 25_000);
  await page.reload();
  await app.tab('Workouts');
  await app.tap(/Bench day.*exercise/);
  await app.tap('Start');
  await app.tap('Resume');
  await expect(page.getByRole('timer')).toHaveText('0:35');
  await expect(tick(page, 1)).toBeChecked();
  await expect(app.field('Set 3 load (kg)')).toHaveValue('42,5');
  await tick(page, 2).click();
  await tick(page, 3).click();
  await expect(tick(page, 3)).toBeChecked();
  await app.tap('Finish');

  await app.tap(/Bench day.*exercise/);
  await app.tap('Delete sheet');
  await app.tap('Delete');
  await app.tap('Past workouts');
  await app.sees('Bench day', '8 × 42.5, 10 × 42.5, 6 × 42.5');
});

inEveryLook('the live workout', async ({ app, page, stop }) => {
  await startBenchDay(app);
  await tick(page, 1).click();
  await stop('live');
  await app.tap('Finish');
  await app.tap('Finish and save');
  await app.sees('Workout saved');
  await app.tap('Past workouts');
  await stop('past-workouts');
});
