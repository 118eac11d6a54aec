import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { deviceServices } from './lib/deviceServices';
import { launch } from './store/launch';
import { createStore } from './store/store';

void preventAutoHideAsync();

// The database opens while the interface is still loading.
const store = createStore(deviceServices());
void store.dispatch(launch());

registerRootComponent(() => createElement(App, { store }));
