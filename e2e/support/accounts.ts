import { randomUUID } from 'node:crypto';

import { drive } from './app';
import { PHONE } from './browser';

export const newEmail = () => `sam.${randomUUID().slice(0, 8)}@example.com`;

/** Fills in the open sign-in form, as far as its last button. */
export async function enterCode(app, server, email, button) {
  await app.fill({ Email: ` ${email.toUpperCase()} ` });
  await app.fill({ Code: await server.codeFrom(email, () => app.tap('Send code')) });
  await app.tap(button);
}

/** Creates an account from Settings, and uploads what is on the device. */
export async function signUp(app, server, email = newEmail()) {
  await app.tab('Settings');
  await app.tap('Create account');
  await enterCode(app, server, email, 'Create account');
  await app.tap('Upload');
  await app.sees(/^Backed up/);
  return email;
}

export async function signInAtOnboarding(app, server, email) {
  await app.tap('I understand');
  await app.tap('I already have an account');
  await enterCode(app, server, email, 'Sign in');
}

/** A second browser profile, signed in to the account. */
export async function secondPhone(browser, server, email) {
  const phone = drive(await browser.newPage({ viewport: PHONE }), server.url);
  await phone.page.goto(server.url);
  await signInAtOnboarding(phone, server, email);
  return phone;
}
