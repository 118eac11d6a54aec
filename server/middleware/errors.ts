import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';

import { logFailure } from '../services/log';
import { Refusal } from '../services/refusal';
import { routeOf } from './requestLog';

/** Express's own messages can quote the body, so they are replaced. */
function asRefusal(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  const { status = 500, limit } = Object(error) as { status?: number; limit?: number };
  if (status === 413) {
    return new Refusal(
      'too_large',
      `body: Too large${limit ? `, the limit is ${limit} bytes` : ''}`,
    );
  }
  if (status === 415) return new Refusal('unsupported_type', 'body: Unsupported encoding');
  if (status < 500) {
    const part = error instanceof URIError ? 'path' : 'body';
    return new Refusal('invalid_request', `${part}: Could not be read`);
  }
  logFailure(routeOf(request), error);
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

/** Sets the status and headers for any error, and returns what may be said about it. */
export function refuse(error: unknown, response: Response): Refusal {
  const refusal = asRefusal(error, response.req);
  response.status(refusal.status);
  if (refusal.retryAfterSeconds) response.setHeader('Retry-After', refusal.retryAfterSeconds);
  if (refusal.status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
  return refusal;
}

export const noSuchRoute: RequestHandler = () => {
  throw new Refusal('not_found', 'No such route.');
};

export const answerError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error);
  const { code, message } = refuse(error, response);
  response.json({ error: { code, message } });
};
