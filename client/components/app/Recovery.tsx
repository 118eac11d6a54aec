import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import type { StorageProblem } from '@/lib/database/storageError';
import { t } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function Recovery({ problem }: { problem: StorageProblem | 'render' }): ReactElement {
  useEffect(() => hideSplash(), []);
  return (
    <Screen kind="page">
      <EmptyState
        art="mend"
        title={t(`recovery.${problem}.title`)}
        message={t(`recovery.${problem}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Screen>
  );
}
