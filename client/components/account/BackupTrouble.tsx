import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBacklog } from '@/hooks/useBackup';
import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

import { Banner } from '../ui/Banner';

/** Speaks up when the backup won't catch up by itself, since nobody watches Settings. */
export function BackupTrouble(): ReactElement | null {
  const navigation = useNavigation();
  const isOutdated = useAppSelector((state) => state.sync.outcome === 'outdated');
  const refused = useBacklog()?.rejected.length;
  if (!isOutdated && !refused) return null;
  return (
    <Banner
      icon="cloud-off"
      text={t('backup.trouble')}
      action={{
        label: t('backup.seeWhy'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
      }}
    />
  );
}
