import { randomInt } from 'node:crypto';

import type { RequestHandler, Response } from 'express';

import { DAY } from '../services/durations';
import { spendQuota } from '../services/quotas';
import type { Services } from '../services/services';
import { ipOf } from './input';

/** Routes that give the same name share one allowance. Put it before a body parser. */
export function dailyQuota(services: Services, name: string, limit: number): RequestHandler {
  return async (request, _response, next) => {
    await spendQuota(services, { name, limit, windowMs: DAY }, ipOf(request));
    next();
  };
}

export function withSeed<Input extends { seed?: number }>(input: Input): Input & { seed: number } {
  return { ...input, seed: input.seed ?? randomInt(2 ** 31) };
}

/** Fires when nobody is waiting for the reply any more. */
export function disconnection(response: Response): AbortSignal {
  const controller = new AbortController();
  if (response.closed) controller.abort();
  else response.once('close', () => controller.abort());
  return controller.signal;
}
