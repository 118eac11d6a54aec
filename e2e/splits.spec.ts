import { exercises } from '@shared/exercises';
import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { secondPhone, signUp } from './support/accounts';
import { expect, test } from './support/app';
import { inEveryLook } from './support/looks';

async function openQuestions(app) {
  await app.seed({
    entries: [[0, 80]],
    goals: [{ startKg: 80, targetKg: 84, start: 0, due: 200 }],
  });
  await app.tab('Workouts');
  await app.tap('Personalised plan');
}

/** Leaves each answer as it stands, but for the place and the injuries. */
async function answer(app, place, injuries = '') {
  await app.tap('Next');
  await app.choose(new RegExp(`^${place}`));
  for (let step = place === 'Gym' ? 1 : 0; step < 5; step++) await app.tap('Next');
  await app.fill({ Injuries: injuries });
}

const sheets = (app) => app.button(/AI plan/);

async function shownExercises(page) {
  const swaps = page.getByRole('button', { name: /^Swap / });
  await swaps.first().waitFor();
  const labels = await swaps.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  return labels.map((label) => exercises.find(({ name }) => label === `Swap ${name}`));
}

test('acceptance 8: three home sheets, saved once, that reach a second device', async ({
  app,
  page,
  browser,
  server,
}) => {
  await openQuestions(app);
  await expect(page.getByRole('radio', { name: /Gain muscle/ })).toBeChecked();
  await answer(app, 'Home', 'bad left knee');
  await app.tap('Generate');
  await app.sees(AI_DISCLAIMER, 'What was left out', 'Weekly sets by muscle', 'How to progress');
  const unfit = (await shownExercises(page)).filter(
    ({ locations, equipment, stresses }) =>
      !locations.includes('home') || equipment.length > 0 || stresses.includes('knee'),
  );
  expect(unfit).toEqual([]);
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await expect(sheets(app)).toHaveCount(3);

  const other = await secondPhone(browser, server, await signUp(app, server));
  await other.tab('Workouts');
  await expect(sheets(other)).toHaveCount(3);
  await sheets(other).first().click();
  await other.sees(AI_DISCLAIMER);
  await other.tap('Edit');
  await other.sees('Edit sheet', AI_DISCLAIMER);
  await other.tap('Close');
  await other.tap('Start');
  await other.sees('Exercise 1 of', AI_DISCLAIMER);
  await other.page.close();
});

test('swap and regenerate change the week, and a second save asks about the first', async ({
  app,
  page,
}) => {
  await openQuestions(app);
  await answer(app, 'Gym');
  await app.tap('Generate');
  const first = await shownExercises(page);
  await app
    .button(/^Swap /)
    .first()
    .click();
  await page.getByRole('dialog').getByRole('button').first().click();
  const swapped = await shownExercises(page);
  expect(swapped[0]).not.toBe(first[0]);
  expect(swapped.slice(1)).toEqual(first.slice(1));
  await app
    .button(new RegExp(`^${swapped[1].name}`))
    .first()
    .click();
  await app.sees(swapped[1].steps[0]);
  await app.tap('Close');
  await app.tap('Regenerate');
  await expect.poll(() => shownExercises(page)).not.toEqual(swapped);
  await app.save();

  for (const [choice, count] of [
    ['Keep both', 6],
    ['Replace', 3],
  ]) {
    await app.tap('Personalised plan');
    await answer(app, 'Gym', 'chest pain');
    await app.tap('Generate');
    await expect(page.getByRole('alert')).toContainText('doctor');
    await app.tap('Save');
    await app.tap(choice);
    await expect(sheets(app)).toHaveCount(count);
  }
  await sheets(app).first().click();
  await expect(page.getByRole('alert')).toContainText('doctor');
});

test('a split is reported without the user’s own words, and stays open', async ({ app, page }) => {
  await openQuestions(app);
  await answer(app, 'Gym', 'bad left knee since Lisbon');
  await app.tap('Generate');
  const shown = await shownExercises(page);
  await app.tap('Report this plan');
  await app.choose('It seems unsafe');
  const report = page.waitForRequest('**/ai/reports');
  await app.tap('Send report');
  await app.sees('Report sent', 'Your weekly split');
  const sent = (await report).postData();
  expect(sent).toContain(shown[0].id);
  expect(sent).not.toContain('Lisbon');
  expect(await shownExercises(page)).toEqual(shown);
});

test('a reply is cut down to what is valid, or refused with the answers kept', async ({
  app,
  page,
}) => {
  const item = (exerciseId) => ({
    exerciseId,
    order: 0,
    sets: 3,
    reps: 10,
    loadKg: 300,
    restSec: 60,
  });
  const gymOnly = exercises.find(({ locations }) => !locations.includes('home'));
  const atHome = exercises.find(({ equipment }) => equipment.length === 0);
  const replyWith = (...ids) =>
    page.route(
      '**/ai/workout-split',
      (route) =>
        route.fulfill({ json: { sheets: [{ name: 'A', dayLabel: null, items: ids.map(item) }] } }),
      { times: 1 },
    );
  await openQuestions(app);
  await answer(app, 'Home', 'sore wrist');
  await replyWith('no-such-exercise', gymOnly.id);
  await app.tap('Generate');
  await app.sees('Could not generate, try again');
  await expect(app.field('Injuries')).toHaveValue('sore wrist');

  await page.context().setOffline(true);
  await app.sees('You are offline');
  await expect(app.button('Generate')).toBeDisabled();
  await page.context().setOffline(false);

  await replyWith('no-such-exercise', gymOnly.id, atHome.id);
  await app.tap('Generate');
  expect(await shownExercises(page)).toEqual([atHome]);
  await expect(app.text('300 kg')).toHaveCount(0);
});

test('a sheet is built from the library, checked, reordered and deleted', async ({ app, page }) => {
  await app.onboard({}, 'lb');
  await app.tab('Workouts');
  await app.tap('New sheet');
  await app.tap('Save');
  await app.sees('name of 1 to 60', 'at least one exercise');
  await app.fill({ Name: 'Heavy day' });
  for (const search of ['BENCH barbell', 'plank']) {
    await app.tap('Add exercise');
    await app.fill({ Search: search });
    await app
      .button(search === 'plank' ? /^Plank/ : /^Barbell Bench Press/)
      .first()
      .click();
  }
  await app.field('Sets').first().fill('11');
  await app.tap('Save');
  await app.sees('Must be between 1 and 10.');
  await app.field('Sets').first().fill('5');
  await app.field('Load (lb)').first().fill('132,5');
  await app.tap('Move Plank up');
  await app.tap('Close');
  await app.tap('Keep editing');
  await app.save();

  await page.reload();
  await app.tab('Workouts');
  await app.tap(/Heavy day/);
  await expect(app.button(/×/)).toHaveText([
    /Plank3 × 30 s/,
    /Barbell Bench Press5 × 10.*132.5 lb/,
  ]);
  await expect(app.text(AI_DISCLAIMER)).toHaveCount(0);
  await app.tap('Delete sheet');
  await app.tap('Delete');
  await app.sees('No workout sheets yet');
});

inEveryLook('the workout screens', async ({ app, stop }) => {
  await openQuestions(app);
  await stop('question-goal');
  await app.tap('Next');
  await app.choose(/^Home/);
  await app.tap('Next');
  await app.page.getByRole('checkbox', { name: 'Dumbbells' }).click();
  await stop('question-equipment');
  await app.tap('Next');
  await stop('question-days');
  await app.tap('Next');
  await stop('question-minutes');
  await app.tap('Next');
  await app.tap('Next');
  await app.tap('Shoulder pain');
  await stop('question-injuries');
  await app.tap('Generate');
  await app.sees(/^Your weekly split/);
  await stop('split');
  await app.text('Monday').evaluate((element) => element.scrollIntoView());
  await stop('split-days');
  await app
    .button(/^Swap /)
    .first()
    .click();
  await stop('swap');
  await app.tap('Cancel');
  await app.text('Weekly sets by muscle').evaluate((element) => element.scrollIntoView());
  await stop('split-reasons');
  await app.save();
  await app.sees('3 sheets saved');
  await stop('workouts');
  await sheets(app).first().click();
  await stop('sheet');
  await app.tap('Edit');
  await stop('sheet-editor');
  await app.tap('Add exercise');
  await stop('library');
  await app.tap('Muscle');
  await stop('library-filter');
  await app.choose('Quads');
  await app
    .button(/^Steps for/)
    .first()
    .click();
  await stop('exercise');
});
