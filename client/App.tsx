import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RenderGuard } from './components/app/RenderGuard';
import { KeyboardProvider } from './components/ui/KeyboardFrame';
import { palettes } from './constants/theme';
import { PaletteContext } from './hooks/usePalette';
import { Root } from './navigation/Root';
import type { AppStore } from './store/store';

export function App({ store }: { store: AppStore }): ReactElement {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <RenderGuard>
          <Provider store={store}>
            <KeyboardProvider>
              <Root />
            </KeyboardProvider>
          </Provider>
        </RenderGuard>
      </SafeAreaProvider>
    </PaletteContext>
  );
}
