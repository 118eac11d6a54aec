import { test as base, expect } from '@playwright/test';

import { openSeeded } from './seed';
import { startServer } from './server';

export const NOW = Date.parse('2026-06-15T10:00:00Z');

/** The app in one page, driven by the names that a user sees. */
export function drive(page, url) {
  const app = {
    page,
    button: (name) => page.getByRole('button', { name, exact: typeof name === 'string' }),
    field: (name) => page.getByLabel(name, { exact: true }).filter({ visible: true }),
    // Tabs that are not in front stay in the page, hidden from assistive technology.
    text: (text) =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),
    tap: (name) => app.button(name).click(),
    tab: (name) => page.getByRole('tab', { name }).click(),
    choose: (name) => page.getByRole('radio', { name, exact: typeof name === 'string' }).click(),
    async sees(...texts) {
      for (const text of texts) await expect(app.text(text).first()).toBeVisible();
    },
    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(value);
    },
    async onboard(fields = {}, unit = 'kg') {
      await page.goto(url);
      await app.tap('I understand');
      await app.choose(unit);
      await app.fill(fields);
      await app.tap('Continue');
      await app.sees('Log your first weight');
    },
    async seed(seed) {
      await page.clock.setFixedTime(NOW);
      await openSeeded(page, url, { now: NOW, ...seed });
    },
    async save() {
      await app.tap('Save');
      await expect(app.button('Save')).toBeHidden();
    },
    async log(weight, fields = {}) {
      await app.tap('Log weight');
      await app.fill({ Weight: weight, ...fields });
      await app.save();
    },
    async attach(file) {
      const chooser = page.waitForEvent('filechooser');
      await app.tap('Library');
      await (await chooser).setFiles(file);
    },
    async setGoal(target, date) {
      await app.tap('Set a goal');
      await app.fill({ 'Target weight': target, 'Target date': date });
      await app.save();
    },
  };
  return app;
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from the pattern
    async ({}, provide) => {
      const server = await startServer({ RATE_LIMIT_SCALE: '100' });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, server }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    page.on('request', (request) => {
      const address = request.url();
      if (address.startsWith('http') && !address.startsWith(server.url)) errors.push(address);
    });
    await page.clock.setFixedTime(NOW);
    await provide(drive(page, server.url));
    expect(errors).toEqual([]);
  },
});

export { expect };
