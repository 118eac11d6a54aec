import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Settings } from '../settings';

/** The default for every reply. Static files replace it with their own caching. */
export const privateReplies: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** The policy is the browser app's. The server's own pages replace it with a stricter one. */
export function securityHeaders({ PUBLIC_URL, EXPO_PUBLIC_API_URL }: Settings): RequestHandler {
  const servers = [PUBLIC_URL, EXPO_PUBLIC_API_URL].flatMap(
    (url) => URL.parse(url ?? '')?.origin ?? [],
  );
  const ownFiles = ["'self'", 'blob:', 'data:'];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ownFiles,
        connectSrc: [...ownFiles, ...servers],
        // SQLite is WebAssembly, and React Native for Web writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The operator's other hosts are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
