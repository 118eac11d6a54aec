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
