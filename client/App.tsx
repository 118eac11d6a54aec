import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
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
  const [queryClient] = useState(
    // Most queries read this device, so they must run offline too.
    () => new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } }),
  );
  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <RenderGuard>
          <Provider store={store}>
            <QueryClientProvider client={queryClient}>
              <KeyboardProvider>
                <Root />
              </KeyboardProvider>
            </QueryClientProvider>
          </Provider>
        </RenderGuard>
      </SafeAreaProvider>
    </PaletteContext>
  );
}
