import { join } from 'node:path';

import express, { type Express } from 'express';

import { webApp } from './routes/webApp';

export function createApp(): Express {
  const app = express();
  app.disable('x-powered-by');
  app.get('/health', (_request, response) => response.json({ status: 'ok', model: 'off' }));
  app.use(webApp(join(__dirname, '../dist/web')));
  app.use((_request, response) => {
    response.status(404).json({ error: { code: 'not_found', message: 'No such route.' } });
  });
  return app;
}
