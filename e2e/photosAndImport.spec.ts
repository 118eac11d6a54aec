import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { expect, test } from './support/app';
import { inEveryLook } from './support/looks';
import { sidewaysPhoto } from './support/photos';

async function logWithPhoto(app, fields) {
  await app.tap('Log weight');
  await app.attach(await sidewaysPhoto(app.page));
  await app.sees('Remove photo');
  await app.fill(fields);
  await app.save();
}

async function importFile(app, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Import weight history');
  await (
    await chooser
  ).setFiles({ name: 'weights.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

const UNCLEAR = 'Date,Weight\n03/04/2026,180.0\n03/05/2026,oops\n03/06/2026,179.2';

test('acceptance 6: two photos side by side, with the difference', async ({ app, page }) => {
  await app.onboard();
  await logWithPhoto(app, { Weight: '82', Date: '2026-06-01' });
  await app.tab('Progress');
  await app.tap('Compare photos');
  await app.sees('Two photos are needed');
  await app.tap('Back');
  await logWithPhoto(app, { Weight: '80.5' });
  await app.tap('Compare photos');
  await app.sees('−1.5 kg in 14 days', '1 Jun', '15 Jun');
  const [before, after] = await Promise.all(
    ['Before', 'After'].map((name) => page.getByRole('img', { name }).boundingBox()),
  );
  expect([before.y === after.y, before.x + before.width <= after.x]).toEqual([true, true]);
});

test('an import asks what is unclear, previews, and adds nothing twice', async ({ app }) => {
  await app.onboard({}, 'lb');
  await app.tab('Settings');
  await importFile(app, 'Date,Steps\n2026-01-01,9000');
  await app.sees('No columns named Date and Weight');
  for (const finding of ['2 new entries', 'Nothing new to import']) {
    await importFile(app, UNCLEAR);
    await expect(app.button('Import')).toBeDisabled();
    await app.choose('lb');
    await app.choose('The month');
    await app.sees(finding, 'Row 3: the weight is not a number');
    await app.tap(finding === '2 new entries' ? 'Import' : 'Close');
  }
  await app.tab('Progress');
  await app.sees('2 entries', '179.2 lb', '6 Mar');
});

test('the app’s own download imports whole on an erased device', async ({ app, page }) => {
  await app.onboard({}, 'lb');
  await app.log('150.0', { Note: '=1+1, "really"', Time: '06:45' });
  await app.tab('Settings');
  const download = page.waitForEvent('download');
  await app.tap(/Download my data/);
  const csv = unzipSync(readFileSync(await (await download).path()))['weights.csv'];
  await app.tap('Delete all data');
  await app.tap('Delete all data');
  await app.tap('Delete');
  await app.sees('erased from this device');
  await app.onboard({}, 'lb');
  await app.tab('Settings');
  await importFile(app, csv);
  await app.tap('Import');
  await app.tab('Progress');
  await app.sees('150.0 lb', 'Today, 06:45', /^=1\+1, "really"$/);
});

inEveryLook('photo compare and import', async ({ app, stop }) => {
  await app.onboard();
  await logWithPhoto(app, { Weight: '82', Date: '2026-06-01' });
  await logWithPhoto(app, { Weight: '80.5' });
  await app.tab('Progress');
  await app.tap('Compare photos');
  await app.sees('in 14 days');
  await stop('compare');
  await app.tap('Back');
  await app.tab('Settings');
  await importFile(app, UNCLEAR);
  await app.choose('The day');
  await app.choose('lb');
  await stop('import');
});
