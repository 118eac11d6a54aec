import { expect, test } from './support/app';
import { drifting } from './support/seed';

test('the editor answers as you type, and Home follows each weigh-in', async ({ app, page }) => {
  await app.onboard({ 'Height (cm)': '175' });
  await app.tap('Set a goal');
  await app.fill({ "Today's weight": '80', 'Target weight': '76', 'Target date': '2026-06-15' });
  await app.sees('4.0 kg to lose', 'must be after today', '56.7–76.2 kg', '24.8');
  await app.fill({ 'Target date': '2026-06-29' });
  await app.sees('By 29 Jun', '14 days left', '2.0 kg a week needed', 'faster than');
  await app.tap(/Use a safer date/);
  await expect(app.text('faster than')).toHaveCount(0);
  await app.choose(/Steady/);
  await expect(app.field('Target date')).toHaveValue('2026-08-10');
  await app.save();
  await app.sees('4.0 kg to lose', '56 days left', '0.5 kg a week needed', '80.0 kg');
  await app.log('79');
  await app.sees('3.0 kg to lose', '78.0 kg');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25');
});

test('a typo is queried, celebrated once if confirmed, and undone by its correction', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.log('75');
  await app.setGoal('72', '2026-09-01');
  await app.tap('Log weight');
  await app.fill({ Weight: '59.4' });
  await app.tap('Save');
  await app.sees('Is that right?');
  await app.tap('Yes, save it');
  await app.sees('Goal achieved!', '−15.6 kg');
  await page.reload();
  await app.sees('72.0 kg reached');
  await app.tab('Progress');
  await app.tap(/59.4 kg/);
  await app.fill({ Weight: '74.4' });
  await app.save();
  await app.tab('Home');
  await app.sees('2.4 kg to lose');

  await app.log('72');
  await app.sees('Goal achieved!');
  await app.tap('Hold this weight');
  await app.save();
  await app.sees('Hold 72.0 kg', "You're holding");
  await app.tap('Goals');
  await app.sees('Achieved 15 Jun');
});

test('one goal is active at a time, and goals can be deleted', async ({ app }) => {
  await app.seed({ entries: [[0, 70]] });
  await app.setGoal('80', '2027-06-15');
  await app.sees('10.0 kg to gain');
  await app.tap('Goals');
  await app.setGoal('68', '2026-09-01');
  await app.tap(/Options for 80.0 kg/);
  await app.tap('Make active');
  await app.tap(/2.0 kg to lose/);
  await app.sees('This goal is not active');
  await app.tap(/Options for 68.0 kg/);
  await app.tap('Delete goal');
  await app.tap('Delete');
  await app.sees('Goal deleted');
  await expect(app.text('Other goals')).toHaveCount(0);
  await app.tap('Back');
  await app.sees('10.0 kg to gain');
});

test('an overdue goal offers a new date, and keeps its start unless restarted', async ({
  app,
  page,
}) => {
  await app.seed({
    entries: [[0, 78]],
    goals: [{ startKg: 80, targetKg: 76, start: -60, due: -3 }],
  });
  await app.sees('3 days overdue');
  await expect(app.text('a week needed')).toHaveCount(0);
  await app.tap('Pick a new date');
  await app.choose(/Steady/);
  await app.save();
  await app.sees('28 days left', 'Start 80.0 kg');
  await app.tap(/to lose/);
  await app.tap('Edit');
  await page.getByRole('checkbox', { name: /Restart from today/ }).click();
  await app.save();
  await app.sees('Start 78.0 kg', 'Planned for');
});

test('a plateau and a long silence each offer one action', async ({ app }) => {
  const goals = [{ startKg: 84, targetKg: 76, start: -60, due: 60 }];
  await app.seed({ goals, entries: drifting(30, 29, 81, 81) });
  await app.sees('held steady for three weeks', 'Review your pace');
  await app.seed({ goals, entries: [[-12, 81]] });
  await app.sees('last weigh-in was 12 days ago');
  await app.tap('Weigh in now');
  await expect(app.field('Weight')).toBeFocused();
});

test('someone who may be under 18 is cautioned and offered no pace', async ({ app, page }) => {
  await app.seed({ profile: { birthYear: 2010 }, entries: [[0, 60]] });
  await app.tap('Set a goal');
  await app.fill({ 'Target weight': '55', 'Target date': '2026-06-25' });
  await app.sees('You may be under 18', 'below a BMI of 18.5', "Adult categories don't apply");
  await expect(page.getByRole('radio')).toHaveCount(0);
  await expect(app.button(/safer date/)).toHaveCount(0);
  await app.save();
  await app.sees('5.0 kg to lose');
});

test('a target moved past the start offers a restart, and Space works the choices', async ({
  app,
  page,
}) => {
  await app.seed({
    entries: [[0, 83]],
    goals: [{ startKg: 80, targetKg: 76, start: -60, due: 60 }],
  });
  await app.tap(/to lose/);
  await app.tap('Edit');
  await app.fill({ 'Target weight': '81' });
  await app.sees('on the other side of your start of 80.0 kg');
  await app.tap('Restart from today');
  const restart = page.getByRole('checkbox', { name: /Restart from today/ });
  await restart.press('Space');
  await expect(restart).not.toBeChecked();
  await restart.press('Space');
  await page.getByRole('radio', { name: /Steady/ }).press('Space');
  await app.save();
  await app.sees('2.0 kg to lose', 'Start 83.0 kg', '28 days left');
});
