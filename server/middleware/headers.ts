import type { RequestHandler } from 'express';

/** The default for every reply. Static files replace it with their own caching. */
export const privateReplies: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};
