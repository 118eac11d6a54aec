import cors from 'cors';
import express, { type Express } from 'express';

import { WEB_APP_FOLDER } from './installation';
import { answerError, noSuchRoute } from './middleware/errors';
import { privateReplies, securityHeaders } from './middleware/headers';
import { logRequests } from './middleware/requestLog';
import { accountRoutes } from './routes/account';
import { aiRoutes } from './routes/ai';
import { authRoutes } from './routes/auth';
import { pageRoutes } from './routes/pages';
import { photoRoutes } from './routes/photos';
import { syncRoutes } from './routes/sync';
import { webApp } from './routes/webApp';
import type { Services } from './services/services';

export function createApp(services: Services): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', services.settings.TRUST_PROXY);
  if (services.settings.LOG_REQUESTS) app.use(logRequests);
  app.use(securityHeaders(services.settings), privateReplies);
  // Any origin may call: a request proves itself with a bearer token, never with a cookie.
  app.use(cors({ exposedHeaders: 'Retry-After', maxAge: 7200 }));

  app.get('/health', (_request, response) =>
    response.json({ status: 'ok', model: services.engine.state() }),
  );
  app.use('/sync', syncRoutes(services));
  app.use('/photos', photoRoutes(services));
  app.use('/auth', authRoutes(services));
  app.use('/ai', aiRoutes(services));
  app.use(accountRoutes(services), pageRoutes(services));
  app.get('/{*file}', webApp(WEB_APP_FOLDER));
  app.use(noSuchRoute, answerError);
  return app;
}
