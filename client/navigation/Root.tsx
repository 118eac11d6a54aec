import montserratSemibold from '@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf';
import montserratBold from '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
import feather from '@react-native-vector-icons/feather/fonts/Feather.ttf';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, type ReactElement } from 'react';

import { Queries } from '@/components/app/Queries';
import { Recovery } from '@/components/app/Recovery';
import { RestAlarm } from '@/components/live/RestAlarm';
import { Toasts } from '@/components/ui/Toasts';
import { fonts } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

import { Screens } from './Screens';

const FONT_FILES = {
  [fonts.bold]: montserratBold,
  [fonts.semibold]: montserratSemibold,
  [fonts.icons]: feather,
};

/** Holds the splash screen until the records and the fonts are there. */
export function Root(): ReactElement | null {
  const palette = usePalette();
  const status = useAppSelector((state) => state.records.status);
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: {
        primary: palette.accentText,
        background: palette.canvas,
        card: palette.card,
        text: palette.text,
        border: palette.border,
        notification: palette.errorFill,
      },
    }),
    [palette],
  );

  if (status === 'loading' || !(fontsLoaded || fontFailure)) return null;
  if (status !== 'ready') return <Recovery problem={status} />;
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplash}
    >
      <Queries>
        <Screens />
      </Queries>
      <RestAlarm />
      <Toasts />
    </NavigationContainer>
  );
}
