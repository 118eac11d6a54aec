import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { t } from '@/lib/i18n';

import { LinkCard } from '../ui/LinkCard';

const ANDROID_14 = 34;

/** From Android 14, an alert may come minutes late until the user allows exact alarms. */
export function PunctualAlerts(): ReactElement | null {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_14) return null;
  return (
    <LinkCard
      icon="bell"
      label={t('rest.punctual')}
      value={t('rest.punctualHow')}
      onPress={() => void Linking.openSettings()}
    />
  );
}
