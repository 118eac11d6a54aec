import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProfileSettings } from '@/components/profile/ProfileSettings';
import { SectionLabel } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen kind="tab" title={t('tabs.Settings')}>
      <SectionLabel>{t('settings.you')}</SectionLabel>
      <ProfileSettings />
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <LinkCard
        icon="shield"
        label={t('disclaimer.title')}
        onPress={() => navigation.navigate('DisclaimerText')}
      />
    </Screen>
  );
}
