import { createApp } from './app';
import { listen } from './listen';
import { createBackground } from './services/background';
import { createCleanup } from './services/deletion/cleanup';
import { keyedHashWith } from './services/hashing';
import { startHousekeeping } from './services/housekeeping';
import { createEngine, type Engine, openModel } from './services/languageModel';
import { createMailer, type Mailer } from './services/mailer';
import { MEAL_QUESTIONS } from './services/mealPlans';
import type { PhotoStore } from './services/photos/photoStore';
import type { Services } from './services/services';
import { SPLIT_QUESTIONS } from './services/splits';
import type { Settings } from './settings';
import { openStores } from './stores';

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
  /** Finishes the requests and the housekeeping under way, then closes the stores. */
  stop(): Promise<void>;
}

export async function openServices(settings: Settings, overrides: Overrides): Promise<Services> {
  const { signingKey, photoStore: ownStore, ...database } = await openStores(settings);
  const photoStore = overrides.photoStore ?? ownStore;
  const background = createBackground();
  return {
    ...database,
    settings,
    photoStore,
    background,
    now: overrides.now ?? Date.now,
    mailer: overrides.mailer ?? createMailer(settings),
    keyedHash: keyedHashWith(signingKey),
    engine:
      overrides.engine ??
      createEngine(openModel(settings, [...MEAL_QUESTIONS, ...SPLIT_QUESTIONS])),
    cleanUp: createCleanup(database, photoStore, background),
  };
}

export async function closeServices({ background, engine, db }: Services): Promise<void> {
  await Promise.all([background.stop(), engine.close()]);
  await db.destroy();
}

/** Opens the stores, listens, and sets about whatever a crash left undone. */
export async function start(settings: Settings, overrides: Overrides = {}): Promise<Started> {
  const services = await openServices(settings, overrides);
  const { url, close } = await listen(createApp(services), settings);
  startHousekeeping(services);
  return { url, services, stop: () => close().then(() => closeServices(services)) };
}
