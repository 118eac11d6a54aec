import express, { type Response, Router } from 'express';
import * as z from 'zod';

import { CODE_LENGTH, codeSchema, DELETE_WORD, emailSchema } from '@shared/accounts/signIn';

import { refuse } from '../../middleware/errors';
import { ipOf } from '../../middleware/input';
import { sendCode } from '../../services/accounts/codes';
import { deleteAccountByCode } from '../../services/deletion/deleteAccount';
import type { Services } from '../../services/services';
import {
  addressPage,
  confirmationPage,
  deletedPage,
  noAccountPage,
  type Problems,
  type Typed,
} from './deleteAccountViews';
import { type Page, sendPage } from './layout';

const text = z.string().catch('');
const formSchema = z.object({ step: text, email: text, code: text, confirmation: text });

async function askForCode(services: Services, typed: Typed, response: Response): Promise<Page> {
  try {
    await sendCode(services, typed.email, ipOf(response.req));
    return confirmationPage(typed);
  } catch (error) {
    return addressPage(typed, { form: refuse(error, response).message });
  }
}

async function confirm(services: Services, typed: Typed, response: Response): Promise<Page> {
  const { email } = typed;
  const code = codeSchema.safeParse(typed.code).data;
  const problems: Problems = {};
  if (!code) problems.code = `Enter the ${CODE_LENGTH} digits from the e-mail.`;
  if (typed.confirmation.trim() !== DELETE_WORD) {
    problems.confirmation = `Type ${DELETE_WORD} in capitals.`;
  }
  if (!code || problems.confirmation) {
    response.status(400);
    return confirmationPage(typed, problems);
  }
  try {
    const existed = await deleteAccountByCode(services, { email, code, ip: ipOf(response.req) });
    return existed ? deletedPage(email) : noAccountPage(email);
  } catch (error) {
    const refusal = refuse(error, response);
    const place = refusal.code === 'invalid_code' ? 'code' : 'form';
    return confirmationPage(typed, { [place]: refusal.message });
  }
}

/** Deletion for someone without the app. It needs no JavaScript, and keeps no state between steps. */
export function deleteAccountPage(services: Services): Router {
  return Router({ strict: true })
    .get('/delete-account', (_request, response) => {
      sendPage(response, addressPage(formSchema.parse({})));
    })
    .post('/delete-account', express.urlencoded({ limit: '4kb' }), async (request, response) => {
      const { step, ...typed } = formSchema.parse(request.body ?? {});
      const email = emailSchema.safeParse(typed.email).data;
      if (!email) {
        const problems = { email: 'Enter an address such as name@example.com.' };
        return sendPage(response.status(400), addressPage(typed, problems));
      }
      const takeStep = step === 'confirm' ? confirm : askForCode;
      sendPage(response, await takeStep(services, { ...typed, email }, response));
    });
}
