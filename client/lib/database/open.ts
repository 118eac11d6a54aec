import { openDatabaseAsync } from 'expo-sqlite';

import { claimStorage } from '../device/claimStorage';
import type { Sql } from './sql';

export async function openDatabase(): Promise<Sql> {
  await claimStorage();
  return openDatabaseAsync('tracker.db');
}
