import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './app';
import { enlargeText } from './largeText';

const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], input')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .map((element) => element.textContent),
  );

/**
 * Runs a walk through some screens at both widths, light and dark. At each stop, axe must find
 * nothing serious and no text may run off the side, in large text either.
 * SCREENSHOTS=folder keeps a picture of each.
 */
export function inEveryLook(title, walk) {
  for (const [width, height] of [
    [390, 844],
    [320, 640],
  ]) {
    for (const colorScheme of ['light', 'dark']) {
      test(`${title}, ${width} wide, ${colorScheme}`, async ({ app, page, server }) => {
        test.slow();
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        async function keepPicture(name) {
          const folder = process.env.SCREENSHOTS;
          if (folder) await page.screenshot({ path: `${folder}/${name}.png` });
        }
        async function stop(name) {
          await expect(page.getByRole('status')).toBeEmpty();
          await keepPicture(`${width}-${colorScheme}/${name}`);
          const { violations } = await new AxeBuilder({ page }).analyze();
          const serious = violations.filter(({ impact }) =>
            ['serious', 'critical'].includes(impact),
          );
          expect
            .soft(
              serious.flatMap(({ id, nodes }) =>
                nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
              ),
              name,
            )
            .toEqual([]);
          expect.soft(await clippedText(page), name).toEqual([]);

          if (colorScheme === 'dark') return;
          const restore = await enlargeText(page, 1.5);
          await keepPicture(`${width}-large-text/${name}`);
          expect.soft(await clippedText(page), `${name} in large text`).toEqual([]);
          await restore();
        }
        await walk({ app, page, server, stop });
      });
    }
  }
}
