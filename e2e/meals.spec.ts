import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { secondPhone, signUp } from './support/accounts';
import { expect, test } from './support/app';
import { inEveryLook } from './support/looks';
import { printedPages } from './support/pdf';

const FREE_TEXT = 'Other: allergies, dislikes, wishes';

async function openForm(app) {
  await app.seed({ entries: [[0, 80]], goals: [{ startKg: 80, targetKg: 76, start: 0, due: 56 }] });
  await app.tab('Meals');
  await app.tap('New meal plan');
}

async function generate(app, fields = {}) {
  await app.fill(fields);
  await app.tap('Generate');
  await app.sees('Export PDF');
}

const dishes = (page) => page.getByRole('heading', { level: 2 }).allTextContents();

test('acceptance 9: a vegetarian week, and a PDF with the disclaimer on every page', async ({
  app,
  page,
}) => {
  await openForm(app);
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await generate(app, { 'Daily calories': '2,000', [FREE_TEXT]: 'no peanuts. <i>zorblax</i>' });
  await app.sees(
    AI_DISCLAIMER,
    'What we understood',
    'What we did not understand',
    'rule-based planner',
  );
  for (let day = 1; day <= 7; day++) {
    await app.choose(`Day ${day}`);
    await app.sees(new RegExp(`Day ${day}: (1,9[6-9]|2,0[0-3])\\d kcal`));
  }
  for (const pages of await printedPages(app)) {
    expect(pages.filter((text) => !text.includes(AI_DISCLAIMER))).toEqual([]);
    expect(pages[0]).toContain('<i>zorblax</i>');
    expect(pages.at(-1)).toContain('Shopping list');
  }
});

test('the largest plan still prints with one footer a page', async ({ app }) => {
  await openForm(app);
  await generate(app, {
    'Daily calories': '4500',
    [FREE_TEXT]: 'NO ZORBLAX WHATEVER, '.repeat(23),
  });
  for (const pages of await printedPages(app)) {
    expect(pages.map((text) => /Page \d+ of \d+/.exec(text)?.[0])).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    );
  }
});

test('acceptance 10: offline, Generate is disabled, and saved plans and logging work', async ({
  app,
  page,
}) => {
  await openForm(app);
  await generate(app);
  await page.reload();
  await app.sees('Latest');
  await page.context().setOffline(true);
  await app.tab('Meals');
  await app.tap(/kcal a day/);
  await app.sees('Day 1:');
  await app.tap('Back');
  await app.tap('New meal plan');
  await expect(app.button('Generate')).toBeDisabled();
  await app.sees('You are offline');
  await app.tap('Close');
  await app.tab('Home');
  await app.log('79.5');
  await app.sees('79.5 kg');
});

test('a failure or a cancel keeps the answers and saves nothing', async ({ app, page }) => {
  await openForm(app);
  await app.fill({ [FREE_TEXT]: 'no mushrooms' });
  for (const [reply, cause] of [
    [{ json: {} }, 'no usable plan'],
    [
      { json: { days: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, meals: [] })) } },
      'no usable plan',
    ],
    [
      { status: 422, json: { error: { code: 'no_plan', message: 'Nothing safe fits.' } } },
      'Nothing safe fits.',
    ],
    [{ status: 500 }, 'server had a problem'],
  ]) {
    await page.route('**/ai/meal-plan', (route) => route.fulfill(reply), { times: 1 });
    await app.tap('Generate');
    await app.sees('Could not generate, try again', cause);
  }
  await page.route('**/ai/meal-plan', () => {});
  await app.tap('Generate');
  await app.tap('Cancel');
  await expect(app.field(FREE_TEXT)).toHaveValue('no mushrooms');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.reload();
  await app.tab('Meals');
  await app.sees('Plan a week of meals');
  await app.tap('New meal plan');
  await expect(app.field(FREE_TEXT)).toHaveValue('no mushrooms');
});

test('a plan can be changed, reported, synced and deleted', async ({
  app,
  page,
  browser,
  server,
}) => {
  await openForm(app);
  await expect(app.field('Daily calories')).toHaveValue('1700');
  await generate(app, { [FREE_TEXT]: 'I am diabetic' });
  const before = await dishes(page);
  await app.button('Swap').first().click();
  await app.sees('Meal swapped');
  await expect.poll(() => dishes(page)).not.toEqual(before);
  await app.tap('Redo this day');
  await app.sees('Day redone');

  await app.tap('Report this plan');
  await app.choose('It is a poor plan');
  const report = page.waitForRequest('**/ai/reports');
  await app.tap('Send report');
  await app.sees('Report sent');
  expect((await report).postData()).not.toMatch(/diabet/i);
  const changed = await dishes(page);
  await app.tap('Back');

  const other = await secondPhone(browser, server, await signUp(app, server));
  await other.tab('Meals');
  await other.tap(/1,700 kcal a day/);
  await expect.poll(() => dishes(other.page)).toEqual(changed);
  await other.tap('Delete plan');
  await other.tap('Delete');
  await other.sees('Plan a week of meals');
  await other.page.close();
});

inEveryLook('the meal plan’s screens', async ({ app, page, stop }) => {
  await openForm(app);
  await stop('meal-form');
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await app.tap('No nuts');
  await app.choose('Low');
  await stop('meal-form-end');
  await page.route('**/ai/meal-plan', () => {}, { times: 1 });
  await app.tap('Generate');
  await stop('generating');
  await app.tap('Cancel');
  await generate(app, { [FREE_TEXT]: 'No nuts. No zorblax' });
  await stop('meal-plan');
  const rows = await page
    .getByRole('radio', { name: /^Day/ })
    .evaluateAll((days) => days.map((day) => day.offsetTop));
  expect(rows).toEqual(Array(7).fill(rows[0]));
  await app.button('Method').first().click();
  await app.text('Day 1:').evaluate((element) => element.scrollIntoView());
  await stop('meal-day');
  await app.tap('Shopping list');
  await page.getByRole('checkbox').first().click();
  await stop('shopping');
  await app.tap('Back');
  await app.tap('Report this plan');
  await stop('report');
  await app.tap('Close');
  await app.tap('Back');
  await stop('meals');
});
