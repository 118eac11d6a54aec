import type { Request, RequestHandler, Response } from 'express';

import { ownerOfToken } from '../services/accounts/tokens';
import type { Services } from '../services/services';

export function tokenOf(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Put it before a body parser, so that a stranger's body is never read. */
export function signedIn(services: Services): RequestHandler {
  return async (request, response, next) => {
    response.locals.userId = await ownerOfToken(services, tokenOf(request));
    next();
  };
}

export function userIdOf({ locals }: Response): string {
  if (typeof locals.userId !== 'string') throw new Error('This route lacks signedIn().');
  return locals.userId;
}
