import type { RequestHandler } from 'express';
import precompressed from 'express-static-gzip';

/** Serves the browser build. Every file but the page and its icon has a hash in its name. */
export function webApp(folder: string): RequestHandler {
  return precompressed(folder, {
    serveStatic: {
      setHeaders(response, path) {
        const isHashed = /[.-][0-9a-f]{32}\./.test(path);
        response.setHeader('Cache-Control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      },
    },
  });
}
