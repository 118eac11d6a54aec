import { randomUUID } from 'node:crypto';

import { signUp } from '../server/testing/api';
import { expect, test } from './support/app';
import { inEveryLook } from './support/looks';

const codesFor = (server, email) =>
  [...server.output().matchAll(new RegExp(`${email}: (\\d+)`, 'g'))].map(([, code]) => code);

const newAccount = (server) =>
  signUp({ url: server.url, lastCode: (email) => codesFor(server, email).at(-1) });

async function askForCode(page, server, email) {
  const earlier = codesFor(server, email).length;
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect.poll(() => codesFor(server, email)).toHaveLength(earlier + 1);
  return codesFor(server, email).at(-1);
}

async function confirm(page, code, word) {
  await page.getByLabel('Code', { exact: true }).fill(code);
  await page.getByLabel('Type DELETE to confirm').fill(word);
  await page.getByRole('button', { name: 'Delete account' }).click();
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an account is deleted only with its code and the word', async ({ page, server }) => {
    const user = await newAccount(server);
    await page.goto(`${server.url}/delete-account`);
    const code = await askForCode(page, server, user.email);
    await confirm(page, code, 'delete');
    await expect(page.getByRole('alert')).toHaveText('Type DELETE in capitals.');
    await confirm(page, code === '000000' ? '111111' : '000000', 'DELETE');
    await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
    await user.pull().expect(200);

    await confirm(page, code, 'DELETE');
    await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
    expect((await user.pull()).body.error.code).toBe('account_deleted');
  });

  test('an address without an account is told so after the code', async ({ page, server }) => {
    await page.goto(`${server.url}/delete-account/`);
    await confirm(page, await askForCode(page, server, `${randomUUID()}@example.com`), 'DELETE');
    await expect(page.getByRole('heading')).toHaveText('There is nothing to delete');
  });
});

inEveryLook('the privacy and deletion pages', async ({ page, server, stop }) => {
  const { email } = await newAccount(server);
  async function stopAt(name, text) {
    await expect(page.getByText(text)).toBeVisible();
    await page.evaluate(() => document.fonts.ready);
    expect(await page.evaluate(() => document.body.scrollWidth <= innerWidth)).toBe(true);
    // Every stop waits for the app's toast region to empty, and these pages have none.
    await page.evaluate(() => document.body.insertAdjacentHTML('beforeend', '<p role="status">'));
    await stop(name);
  }
  await page.goto(`${server.url}/privacy`);
  await stopAt('page-privacy', 'Without an account');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await stopAt('page-delete-address', 'Immediate and final');
  const code = await askForCode(page, server, email);
  await confirm(page, code, 'yes');
  await stopAt('page-delete-confirm', 'in capitals');
  await confirm(page, code, 'DELETE');
  await stopAt('page-delete-done', 'has been deleted');
});
