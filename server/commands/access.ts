import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createEngine, NO_MODEL } from '../services/languageModel';
import type { Services } from '../services/services';
import type { Settings } from '../settings';
import { closeServices, openServices } from '../start';
import { SQLITE_FILE } from '../stores';

/** Opening a mistyped folder would make an empty database there, and seem to succeed. */
export function databaseIn(folder: string): string {
  const file = join(folder, SQLITE_FILE);
  if (existsSync(file)) return file;
  throw new Error(`There is no database at ${file}.`);
}

export function checkDatabaseExists({ DATABASE_URL, DATA_DIR }: Settings): void {
  if (!DATABASE_URL) databaseIn(DATA_DIR);
}

/** The server's own services, without the listening, the housekeeping or the model. */
export async function withServices<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices(settings, { engine: createEngine(NO_MODEL) });
  return work(services).finally(() => closeServices(services));
}
