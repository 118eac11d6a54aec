import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shown while the backup is not all here, so that a part of it is not taken for the whole. */
export function RestoreProgress(): ReactElement | null {
  const incomplete = useAppSelector(
    ({ account: { owner, token } }) => token !== null && (owner?.catchingUp || !owner?.restored),
  );
  const progress = useAppSelector(({ sync }) => sync.progress);
  const stalled = useAppSelector(({ sync }) =>
    sync.running || sync.outcome === 'synced' ? null : sync.outcome,
  );
  if (!incomplete) return null;
  return (
    <Card title={t('backup.restoring')}>
      <ProgressBar
        label={t('backup.restoring')}
        fraction={progress ? progress.done / progress.total : 0}
      />
      <Text variant="small" color="muted">
        {progress ? t('backup.restored', progress) : t(`backup.${stalled ?? 'running'}`)}
      </Text>
    </Card>
  );
}
