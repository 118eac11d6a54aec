import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { enterCode, newEmail, secondPhone, signInAtOnboarding, signUp } from './support/accounts';
import { drive, expect, test } from './support/app';
import { inEveryLook } from './support/looks';
import { sidewaysPhoto, storedPhotos } from './support/photos';
import { startServer } from './support/server';

async function recordSomething(app) {
  await app.onboard({ 'Height (cm)': '175' });
  await app.tap('Log weight');
  await app.attach(await sidewaysPhoto(app.page));
  await app.sees('Remove photo');
  await app.fill({ Weight: '80', Note: 'A private note' });
  await app.save();
  await app.setGoal('76', '2036-01-01');
}

/** Every byte that the page's origin has stored, as text. */
function storedText(page) {
  return page.evaluate(async () => {
    const read = async (handle) =>
      handle.kind === 'file'
        ? (await handle.getFile()).text()
        : (await Promise.all((await Array.fromAsync(handle.values())).map(read))).join();
    return (await read(await navigator.storage.getDirectory())) + Object.keys(localStorage);
  });
}

test('acceptance 11: a second device gets the entries, goals and photos', async ({
  app,
  browser,
  server,
}) => {
  await recordSomething(app);
  const other = await secondPhone(browser, server, await signUp(app, server));
  await other.sees('4.0 kg to lose');
  await other.tab('Progress');
  await other.sees('A private note', '26.1');
  await expect(other.page.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  expect(await storedPhotos(other.page)).toMatchObject([{ width: 800, height: 1600 }]);

  await other.page.context().setOffline(true);
  await other.log('79');
  await other.tab('Settings');
  await other.sees('Waiting for connection', '1 change to upload');
  await other.page.context().setOffline(false);
  await other.sees(/^Backed up/);
  await app.page.reload();
  await app.sees('3.0 kg to lose');
  await other.page.close();
});

test('acceptance 12: deleting the account erases both sides and tells other phones', async ({
  app,
  page,
  browser,
  server,
}) => {
  await recordSomething(app);
  const email = await signUp(app, server);
  const other = await secondPhone(browser, server, email);
  await other.sees('4.0 kg to lose');
  expect(await storedText(page)).toContain('A private note');

  await app.tap('Delete account');
  await app.sees(
    `The account ${email}`,
    '1 weight entry',
    '1 photo',
    '1 goal',
    'immediate and final',
  );
  const download = page.waitForEvent('download');
  await app.tap(/Download my data/);
  const names = Object.keys(unzipSync(readFileSync(await (await download).path())));
  expect(names).toEqual(['records.json', expect.stringMatching(/^photos\/.*jpg$/), 'weights.csv']);

  await app.fill({ 'Type DELETE to confirm': 'delete' });
  await expect(app.button('Delete account')).toBeDisabled();
  await page.context().setOffline(true);
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.sees('You are offline');
  await expect(app.button('Delete account')).toBeDisabled();
  await page.context().setOffline(false);

  await page.route('**/account', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await app.tap('Delete account');
  await app.sees('Nothing on this device was erased', '1 weight entry');
  await app.tap('Retry');
  await app.sees('Before you start', 'have been deleted');
  expect(await storedText(page)).not.toMatch(/A private note|example\.com|JFIF|session-token/);

  await signInAtOnboarding(app, server, email);
  await app.sees('Unknown user');
  await other.page.reload();
  await other.sees('Your account was deleted', '4.0 kg to lose');
  await other.tap('Erase this device');
  await other.tap('Delete all data');
  await other.tap('Delete');
  await other.sees('erased from this device');
  await other.page.close();

  await app.tap('Create a new, empty account');
  await app.tap('Continue');
  await app.sees('Log your first weight');
});

test('a deletion whose reply is lost finishes at the next launch', async ({
  app,
  page,
  server,
}) => {
  await app.seed({ entries: [[0, 80]] });
  await signUp(app, server);
  await page.route('**/account', (route) => route.fetch().then(() => route.abort()));
  await app.tap('Delete account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.tap('Delete account');
  await app.sees('did not answer');
  await page.reload();
  await app.sees('have been deleted');
});

test('a weigh-in whose photo does not fit says what to do, and that works', async ({ page }) => {
  const server = await startServer({ USER_PHOTOS_MB: '0.001' });
  const app = drive(page, server.url);
  try {
    await recordSomething(app);
    await app.tab('Settings');
    await app.tap('Create account');
    await enterCode(app, server, newEmail(), 'Create account');
    await app.tap('Upload');
    await app.sees('Partly backed up', 'To back up this weigh-in, remove its photo');
    await app.tab('Home');
    await app.sees('Some of your data is not backed up');
    await app.tap('See why');
    await app.sees('Partly backed up');
    await app.tab('Progress');
    await app.tap(/A private note/);
    await app.tap('Remove photo');
    await app.save();
    await app.tab('Settings');
    await app.sees(/^Backed up/);
    await app.tab('Home');
    await expect(page.getByText('Some of your data is not backed up')).toHaveCount(0);
  } finally {
    await server.stop();
  }
});

test('a phone that lost its token signs in again without retyping the address', async ({
  app,
  page,
  server,
}) => {
  await app.seed({ entries: [[0, 80]] });
  const email = await signUp(app, server);
  await page.evaluate(() => localStorage.removeItem('session-token'));
  await page.reload();
  await app.tap('Sign in again');
  await app.fill({ Code: await server.codeFrom(email, () => app.tap('Send code')) });
  await app.tap('Sign in');
  await app.tab('Settings');
  await app.sees(/^Backed up/);
});

inEveryLook('the account’s screens', async ({ app, server, stop }) => {
  const email = newEmail();
  await app.seed({
    entries: [
      [-1, 81],
      [0, 80],
    ],
    goals: [{ startKg: 81, targetKg: 76, start: -1, due: 90 }],
  });
  await app.tab('Settings');
  await stop('settings-local');
  await app.tap('Create account');
  await app.tap('Send code');
  await stop('sign-up');
  await app.fill({ Email: email });
  await app.tap('Send code');
  await app.fill({ Code: '000 000' });
  await app.tap('Create account');
  await app.sees('wrong or has expired');
  await stop('sign-up-code');
  await app.tap('Use another address');
  await enterCode(app, server, email, 'Create account');
  await app.sees('Upload what is on this device?');
  await stop('upload-question');
  await app.tap('Keep on this device only');
  await app.sees('3 records are kept on this device only', /^Backed up/);
  await app.button('Sign out').scrollIntoViewIfNeeded();
  await stop('settings-signed-in');
  await app.tap('Privacy');
  await stop('privacy');
  await app.tap('Back');
  await app.tap('Delete all data');
  await app.sees('2 weight entries');
  await stop('delete-data');
  await app.tap('Back');
  await app.tap('Delete account');
  await app.sees('2 weight entries');
  await stop('delete-account');
  await app.fill({ 'Type DELETE to confirm': 'DELETE' });
  await app.tap('Delete account');
  await app.sees('have been deleted');
  await stop('deleted');
});

inEveryLook('Home’s notices about the backup', async ({ app, server, stop }) => {
  const { page } = app;
  await app.seed({ entries: [[0, 80]] });
  await signUp(app, server);
  await page.route('**/sync/pull*', async (route) => {
    const reply = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, records: [{ type: 'fromALaterRelease' }] } });
  });
  await page.reload();
  await app.sees('Some of your data is not backed up');
  await stop('home-backup-trouble');
  await app.tap('See why');
  await app.sees('Update the app to keep syncing');
  await page.unrouteAll({ behavior: 'wait' });
  await page.evaluate(() => localStorage.removeItem('session-token'));
  await page.reload();
  await app.sees('You have been signed out');
  await stop('home-signed-out');
});
