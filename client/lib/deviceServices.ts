import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { connect } from './database/connection';
import { openDatabase } from './database/open';
import { photoFolder } from './device/photoFolder';
import type { Services } from './services';

export function deviceServices(): Services {
  return {
    database: connect(openDatabase),
    photos: photoFolder,
    keyValues: AsyncStorage,
    newId: randomUUID,
    now: () => Date.now(),
  };
}
