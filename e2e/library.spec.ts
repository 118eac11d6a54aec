import { expect, test } from './support/app';

async function openPushUp(app) {
  await app.onboard();
  await app.tab('Workouts');
  await app.tap('New sheet');
  await app.tap('Add exercise');
  await app.fill({ Search: 'up push' });
  await app.tap('Steps for Push-Up');
  return app.page.getByRole('img', { name: 'Animation: Push-Up' }).locator('video');
}

const stateOf = (video) =>
  video.evaluate(({ paused, loop, muted, currentTime, videoWidth }) => ({
    paused,
    loop,
    muted,
    started: currentTime > 0 && videoWidth > 0,
  }));

test('an exercise plays its own clip in a silent loop, which can be paused', async ({ app }) => {
  const video = await openPushUp(app);
  await expect(video).toHaveAttribute('src', /\/push-up\.\w+\.mp4$/);
  await expect
    .poll(() => stateOf(video))
    .toEqual({ paused: false, loop: true, muted: true, started: true });
  await app.tap('Pause the animation');
  await expect.poll(() => stateOf(video)).toMatchObject({ paused: true });
});

test('with reduced motion, a clip waits to be played', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const video = await openPushUp(app);
  expect(await stateOf(video)).toMatchObject({ paused: true, started: false });
  await app.tap('Play the animation');
  await expect.poll(() => stateOf(video)).toMatchObject({ paused: false, started: true });
});

test('a clip can be paused and closed while it is still loading', async ({ app, page }) => {
  await page.route('**/*.mp4', () => {});
  const video = await openPushUp(app);
  await app.tap('Pause the animation');
  expect(await stateOf(video)).toMatchObject({ paused: true, started: false });
  await app.tap('Play the animation');
  await app.tap('Close');
  await expect(video).toHaveCount(0);
});

test('a clip that cannot be fetched says so, and can be tried again', async ({ app, page }) => {
  await page.route('**/*.mp4', (route) => route.abort());
  const video = await openPushUp(app);
  await app.sees('The animation could not be loaded', 'Steps');
  await page.unroute('**/*.mp4');
  await app.tap('Try again');
  await expect.poll(() => stateOf(video)).toMatchObject({ paused: false, started: true });
});
