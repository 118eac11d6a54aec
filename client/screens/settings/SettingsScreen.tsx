import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupCard } from '@/components/account/BackupCard';
import { DownloadData } from '@/components/account/DownloadData';
import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { SignInInvitation } from '@/components/account/SignInInvitation';
import { PunctualAlerts } from '@/components/live/PunctualAlerts';
import { ProfileSettings } from '@/components/profile/ProfileSettings';
import { SectionLabel } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen } from '@/components/ui/Screen';
import { ImportHistory } from '@/components/weight/ImportHistory';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const signedIn = useAppSelector((state) => state.account.token !== null);
  return (
    <Screen kind="tab" title={t('tabs.Settings')}>
      <SectionLabel>{t('settings.you')}</SectionLabel>
      <ProfileSettings />
      <PunctualAlerts />
      <SectionLabel>{t('settings.account')}</SectionLabel>
      <SignedOutNotice />
      {signedIn ? <BackupCard /> : <SignInInvitation />}
      <SectionLabel>{t('settings.data')}</SectionLabel>
      <ImportHistory />
      <DownloadData />
      <LinkCard
        icon="trash-2"
        destructive
        label={t('deleteData.title')}
        onPress={() => navigation.navigate('DeleteData')}
      />
      {signedIn && (
        <LinkCard
          icon="user-x"
          destructive
          label={t('deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
      <SectionLabel>{t('settings.about')}</SectionLabel>
      <LinkCard
        icon="shield"
        label={t('disclaimer.title')}
        onPress={() => navigation.navigate('DisclaimerText')}
      />
      <LinkCard
        icon="lock"
        label={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
