import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { apiAddress } from './api/address';
import { createHttp } from './api/http';
import { connect } from './database/connection';
import { openDatabase } from './database/open';
import { timeOrderedId } from './database/recordId';
import { alerts } from './device/alerts';
import { photoFolder } from './device/photoFolder';
import { scratch } from './device/scratch';
import { tokenStore } from './device/tokenStore';
import type { Services } from './services';

export function deviceServices(): Services {
  return {
    database: connect(openDatabase),
    photos: photoFolder,
    keyValues: AsyncStorage,
    tokens: tokenStore,
    scratch,
    alerts,
    http: createHttp(apiAddress()),
    newId: () => timeOrderedId(Date.now(), randomUUID()),
    now: () => Date.now(),
  };
}
