import { createRequire } from 'node:module';

import { Router } from 'express';

import { PRIVACY_NOTICE } from '@shared/accounts/privacy';

import type { Services } from '../../services/services';
import { deleteAccountPage } from './deleteAccount';
import { html, type Page, sendPage } from './layout';

const HEADING_FONT = createRequire(__filename).resolve(
  '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
);

const privacyPage: Page = {
  title: 'Privacy',
  body: html`${PRIVACY_NOTICE.map(
    ({ title, text }) =>
      html`<section>
        <h2>${title}</h2>
        <p>${text}</p>
      </section>`,
  )}`,
};

export function pageRoutes(services: Services): Router {
  return (
    Router({ strict: true })
      .use(deleteAccountPage(services))
      .get('/privacy', (_request, response) => sendPage(response, privacyPage))
      // The pages link relatively, to work under a proxy's prefix, and a final slash would break that.
      .get('/privacy/', (_request, response) => response.redirect('../privacy'))
      .get('/delete-account/', (_request, response) => response.redirect('../delete-account'))
      .get('/heading-font.ttf', (_request, response) => {
        response
          .set('Cache-Control', 'max-age=86400')
          .sendFile(HEADING_FONT, { dotfiles: 'allow' });
      })
  );
}
