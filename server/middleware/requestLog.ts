import type { Request, RequestHandler } from 'express';

import { log } from '../services/log';

/** The method and the route's pattern. The path itself can hold a key, a signature or anything. */
export function routeOf({ method, route, originalUrl }: Request): string {
  if (!route || String(route.path).includes('*')) return `${method} (no route)`;
  // Express has forgotten the router's base by the time an error is handled.
  const segments = originalUrl.replace(/\/?(\?.*)?$/, '').split('/');
  const base = segments.slice(0, 1 - String(route.path).split('/').length).join('/');
  return `${method} ${/^\/\w+$/.test(base) ? base : ''}${route.path}`;
}

export const logRequests: RequestHandler = (request, response, next) => {
  const start = performance.now();
  response.once('close', () => {
    const status = response.writableFinished ? response.statusCode : null;
    log.info(
      { route: routeOf(request), status, ms: Math.round(performance.now() - start) },
      'Request',
    );
  });
  next();
};
