import { Router } from 'express';
import * as z from 'zod';

import { codeSchema, emailSchema, intentSchema } from '@shared/accounts/signIn';

import { signedIn, tokenOf } from '../middleware/bearer';
import { checked, ipOf, jsonBody } from '../middleware/input';
import { sendCode } from '../services/accounts/codes';
import { signIn } from '../services/accounts/signIn';
import { revokeToken } from '../services/accounts/tokens';
import type { Services } from '../services/services';

const codeRequest = z.object({ email: emailSchema });
const verifyRequest = codeRequest.extend({ code: codeSchema, intent: intentSchema });

export function authRoutes(services: Services): Router {
  return Router()
    .post('/code', jsonBody(), async (request, response) => {
      await sendCode(services, checked(codeRequest, request.body).email, ipOf(request));
      response.sendStatus(204);
    })
    .post('/verify', jsonBody(), async (request, response) => {
      const { email, code, intent } = checked(verifyRequest, request.body);
      response.json(await signIn(services, { email, code, ip: ipOf(request) }, intent));
    })
    .post('/signout', signedIn(services), async (request, response) => {
      await revokeToken(services, tokenOf(request));
      response.sendStatus(204);
    });
}
