import { expect, test } from './support/app';

test('the script is sent compressed and cached, and the page is always checked', async ({
  app,
  page,
  server,
}) => {
  const [html, script] = await Promise.all([
    page.waitForResponse(`${server.url}/`),
    page.waitForResponse(/\/index-\w+\.js$/),
    app.onboard(),
  ]);
  expect(html.headers()).toMatchObject({ 'cache-control': 'no-cache' });
  expect(script.headers()).toMatchObject({
    'cache-control': 'max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
});

for (const offline of [false, true]) {
  test(`a goal is celebrated ${offline ? 'offline, without' : 'with'} confetti`, async ({
    app,
    context,
    page,
  }) => {
    await app.seed({
      entries: [[-1, 77]],
      goals: [{ startKg: 80, targetKg: 76, start: -30, due: 30 }],
    });
    await app.sees('1.0 kg to lose');
    await context.setOffline(offline);
    const asked = page.waitForEvent(offline ? 'requestfailed' : 'requestfinished', (request) =>
      request.url().includes('ConfettiBurst'),
    );
    await app.log('76');
    await asked;
    await expect(page.locator('[style*="rotate"]')).toHaveCount(offline ? 0 : 28);
    await app.sees('Goal achieved!');
    await app.tap('Done');
    await app.sees('76.0 kg');
  });
}
