import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { claimStorage } from '../device/claimStorage';
import { withKeptStatements } from './keptStatements';
import type { Sql } from './sql';

export async function openDatabase(): Promise<Sql> {
  await claimStorage();
  const connection = await openDatabaseAsync('tracker.db');
  // The tab has the file to itself, and need not check before each statement whether it changed.
  // On a phone such a lock could outlive a reload of the app.
  if (Platform.OS === 'web') await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return withKeptStatements(connection);
}
