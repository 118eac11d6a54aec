import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { onWakeUp } from './lib/device/wakeUps';
import { deviceServices } from './lib/deviceServices';
import { launch } from './store/launch';
import { createStore } from './store/store';
import { startAutoSync } from './store/sync/autoSync';
import { syncWanted } from './store/sync/syncSlice';

void preventAutoHideAsync();

// The browser app's security policy forbids the code that zod would otherwise generate. This
// is zod's way to be configured without being loaded, which the first screen need not wait for.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

// The database opens while the interface is still loading.
const store = createStore(deviceServices());
void store.dispatch(launch());
startAutoSync(store);
onWakeUp(() => store.dispatch(syncWanted()));

registerRootComponent(() => createElement(App, { store }));
