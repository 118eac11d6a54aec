import { expect } from './support/app';
import { inEveryLook } from './support/looks';
import { drifting } from './support/seed';

inEveryLook('a new user’s screens', async ({ app, page, server, stop }) => {
  await page.goto(server.url);
  await app.sees('Before you start');
  await stop('disclaimer');
  await app.tap('I understand');
  await app.fill({ 'Height (cm)': '175' });
  await stop('about-you');
  await app.tap('Continue');
  await app.sees('Log your first weight');
  await stop('home-empty');
  await app.tab('Progress');
  await stop('progress-empty');
  await app.tab('Settings');
  await stop('settings');
  await app.tab('Home');
  await app.tap('Goals');
  await stop('goals-empty');
  await app.tap('Set a goal');
  await app.tap('Save');
  await stop('goal-editor-errors');
  await app.fill({ "Today's weight": '80', 'Target weight': '76', 'Target date': '2026-06-29' });
  await page.getByRole('button', { name: /safer date/ }).scrollIntoViewIfNeeded();
  await stop('goal-editor-caution');
  await app.save();
  await app.tap('Back');
  await app.tab('Progress');
  await stop('progress-one');
});

inEveryLook('a regular’s screens', async ({ app, page, stop }) => {
  await app.seed({
    entries: [
      ...drifting(100, 100, 86.5, 80.1).slice(0, -1),
      [0, 80, 'After a long run by the river'],
    ],
    goals: [
      { startKg: 83.6, targetKg: 76, start: -56, due: 70 },
      { startKg: 83.6, targetKg: 72, start: -56, due: 200, active: false },
    ],
  });
  await app.sees('4.0 kg to lose');
  await stop('home');
  await app.tap(/to lose/);
  await expect(page.getByRole('img', { name: /^Chart/ })).toContainText('20 Apr');
  await stop('goal');
  await app.text('Target date').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await page.mouse.wheel(0, 200);
  await stop('goal-figures');
  await app.tap('Edit');
  await app.choose(/Steady/);
  await stop('goal-editor');
  await app.save();
  await app.tap('Back');
  await app.tap('Goals');
  await stop('goals');
  await app.tap(/Options for 72/);
  await stop('goal-menu');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tab('Progress');
  await app.choose('3M');
  await stop('progress');
  await app.tap(/long run/);
  await stop('entry-editor');
  await app.fill({ Weight: '75.9' });
  await app.tap('Save');
  await stop('typo');
  await app.tap('Yes, save it');
  await app.sees('Goal achieved!');
  await stop('celebration');
  await app.tap('Done');
  await app.tab('Home');
  await stop('home-achieved');
  await app.tap('Hold this weight');
  await app.save();
  await stop('home-hold');
});

inEveryLook('a day in pounds, offline', async ({ app, page, stop }) => {
  await app.onboard({ 'Height (cm)': '183' }, 'lb');
  await page.context().setOffline(true);
  await app.log('233,7');
  await app.setGoal('199.5', '2027-02-01');
  await app.sees('34.2 lb to lose');
  await stop('pounds-home');
  await app.tab('Progress');
  await app.tap('Compare photos');
  await stop('compare-empty');
  await app.tap('Back');
  await app.tab('Meals');
  await stop('meals-empty');
  await app.tab('Workouts');
  await app.sees('No workout sheets yet');
  await stop('workouts-empty');
  await app.tap('New sheet');
  await app.fill({ Name: 'Heavy pulls before work on a Monday morning' });
  await app.tap('Add exercise');
  await app.fill({ Search: 'deadlift barbell' });
  await stop('library-offline');
  await app.tap(/^Barbell Deadlift/);
  await app.fill({ 'Load (lb)': '317.5' });
  await app.save();
  await app.tap(/Heavy pulls.*exercise/);
  await app.tap('Start');
  await page.getByRole('checkbox', { name: 'Set 1 done' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toBeVisible();
  await app.tap('Finish');
  await app.tap('Finish and save');
  await app.tap(/Heavy pulls.*exercise/);
  await app.tap('Start');
  await app.sees('10 × 317.5');
  await stop('pounds-live');
});
