import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { createApp } from './app';
import { openSqlite } from './database/sqlite';
import { createCleanup } from './services/deletion/cleanup';
import { keyedHashFrom } from './services/hashing';
import { startHousekeeping } from './services/housekeeping';
import { createEngine, type Engine, openModel } from './services/languageModel';
import { createMailer, type Mailer } from './services/mailer';
import { MEAL_QUESTIONS } from './services/mealPlans';
import { SPLIT_QUESTIONS } from './services/splits';
import { folderStore, type PhotoStore } from './services/photos/photoStore';
import type { Services } from './services/services';
import type { Settings } from './settings';

/** What a test may replace. */
export interface Overrides {
  now?: () => number;
  mailer?: Mailer;
  photoStore?: PhotoStore;
  engine?: Engine;
}

export interface Started {
  url: string;
  services: Services;
  stop(): Promise<void>;
}

async function openServices(settings: Settings, overrides: Overrides): Promise<Services> {
  const inDataDir = (name: string): string => join(settings.DATA_DIR, name);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = await openSqlite(inDataDir('tracker.sqlite'));
  const photoStore = overrides.photoStore ?? folderStore(inDataDir('photos'));
  return {
    ...database,
    settings,
    photoStore,
    now: overrides.now ?? Date.now,
    mailer: overrides.mailer ?? createMailer(settings),
    keyedHash: keyedHashFrom(inDataDir('signing.key')),
    engine:
      overrides.engine ??
      createEngine(openModel(settings, [...MEAL_QUESTIONS, ...SPLIT_QUESTIONS])),
    cleanUp: createCleanup(database, photoStore),
  };
}

/** Opens the stores, finishes whatever a crash left undone, and listens. */
export async function start(settings: Settings, overrides: Overrides = {}): Promise<Started> {
  const services = await openServices(settings, overrides);
  const stopHousekeeping = await startHousekeeping(services);
  const server = createApp(services).listen(settings.PORT, settings.HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${settings.HOST}:${port}`,
    services,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await Promise.all([closed, stopHousekeeping(), services.engine.close()]);
      await services.db.destroy();
    },
  };
}
