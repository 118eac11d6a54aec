import { drive, expect, NOW, test } from './support/app';
import { sidewaysPhoto, storedPhotos } from './support/photos';
import { drifting } from './support/seed';

test('acceptance 1 to 3: a first launch, a first entry and its BMI', async ({ app, page }) => {
  await app.onboard({ 'Height (cm)': '175' });
  await app.log('80.0', { Note: 'Before <b>breakfast</b>' });
  await app.sees('80.0 kg');
  await page.reload();
  await app.tab('Progress');
  await app.sees('1 entry', 'Before <b>breakfast</b>', 'Need more entries', '26.1', 'Overweight');
});

for (const timezoneId of ['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('acceptance 4: the weekly rate and the forecast', async ({ app }) => {
      await app.onboard();
      await app.log('82', { Date: '2026-06-08', Time: '20:00' });
      await app.log('81');
      await app.setGoal('78', '2026-08-10');
      await app.tab('Progress');
      await app.sees('−1.0 kg/week', 'At this pace', '6 Jul', 'In 3 weeks', 'Target 78.0 kg');
      await expect(app.text('BMI')).toHaveCount(0);
    });
  });
}

test('acceptance 5: bad input is refused by its cause, and nothing is saved', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('Log weight');
  for (const [fields, message] of [
    [{ Weight: '500' }, 'Must be between 20 and 400 kg.'],
    [{ Weight: '80.25' }, 'one decimal place'],
    [{ Weight: '8e1' }, 'not a number'],
    [{ Weight: '80', Date: '2026-06-16' }, 'in the future'],
    [{ Date: '2026-06-15', Note: 'n'.repeat(501) }, 'up to 500 characters'],
  ]) {
    await app.fill(fields);
    await app.tap('Save');
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.field('Weight')).toHaveValue('80');
  await page.reload();
  await app.sees('Log your first weight');
});

test('logging takes two taps and starts from the last weight, in pounds too', async ({
  app,
  page,
}) => {
  await app.onboard({}, 'lb');
  await app.log('152,0');
  await page.context().setOffline(true);
  await app.tap('Log weight');
  await expect(app.field('Weight')).toBeFocused();
  await expect(app.field('Weight')).toHaveValue('152.0');
  await page.keyboard.type('150');
  await app.button('Save').dblclick();
  await app.sees('150.0 lb');
  await page.context().setOffline(false);
  await page.reload();
  await app.tab('Progress');
  await app.sees('2 entries', '150.0 lb', '152.0 lb');
  await app.tab('Settings');
  await app.choose('kg');
  await app.tab('Home');
  await app.sees('68.0 kg');
});

test('an entry stays on its day after travel', async ({ app, page }) => {
  const session = await page.context().newCDPSession(page);
  const travelTo = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  await travelTo('America/Los_Angeles');
  await app.onboard();
  await app.log('80', { Date: '2026-04-25', Time: '20:00' });
  await travelTo('Europe/Copenhagen');
  await page.reload();
  await app.tab('Progress');
  await app.sees('25 Apr, 20:00', 'No entries in this period');
});

test('a long list loads as it scrolls, and follows edits and deletes', async ({ app, page }) => {
  await app.seed({ entries: [[-200, 83, 'The very first'], ...drifting(90, 90, 82, 80)] });
  // A list draws more rows only once animations have ended, which they never do on a fixed clock.
  await page.clock.setSystemTime(NOW);
  await app.tab('Progress');
  await app.sees('91 entries');
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.text('The very first')).toBeVisible({ timeout: 300 });
  }).toPass();
  await app.tap(/The very first/);
  await app.fill({ Weight: '84.5' });
  await app.save();
  await app.tap(/84.5 kg/);
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.sees('90 entries');
  await expect(app.text('The very first')).toHaveCount(0);
});

test('a photo is stored upright, smaller and without its metadata, and goes with its entry', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap('Log weight');
  await app.attach({
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a picture'),
  });
  await app.sees('Could not get that photo');
  await app.attach(await sidewaysPhoto(page));
  await expect(page.getByRole('img', { name: 'Progress photo' })).toBeVisible();
  await app.fill({ Weight: '80' });
  await app.save();
  await page.reload();
  expect(await storedPhotos(page)).toEqual([{ width: 800, height: 1600, hasExif: false }]);

  await app.tab('Progress');
  await app.tap(/Photo/);
  await expect(page.getByRole('img', { name: 'Progress photo' })).toBeVisible();
  await app.tap('Delete entry');
  await app.tap('Delete');
  await app.sees('No entries yet');
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

test('a failed save says so and keeps what was typed', async ({ app, page }) => {
  await app.onboard();
  await app.tap('Log weight');
  await app.fill({ Weight: '80', Note: 'Keep me' });
  const working = await page.evaluateHandle(() => Worker.prototype.postMessage);
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('disk full');
    };
  });
  await app.tap('Save');
  await app.sees('Could not save');
  await expect(app.field('Note')).toHaveValue('Keep me');
  await working.evaluate((send) => (Worker.prototype.postMessage = send));
  await app.save();
  await app.sees('80.0 kg');
});

test('a second tab explains itself instead of showing an empty app', async ({
  app,
  context,
  server,
}) => {
  await app.onboard();
  await app.log('80');
  const second = drive(await context.newPage(), server.url);
  await second.page.goto(server.url);
  await second.sees('Already open in another tab');
  await app.page.close();
  await second.tap('Try again');
  await second.sees('80.0 kg');
});
