import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';

export function WorkoutsScreen(): ReactElement {
  return (
    <Screen kind="tab" title={t('tabs.Workouts')}>
      <EmptyState art="dumbbell" title={t('unbuilt.title')} message={t('unbuilt.workouts')} />
    </Screen>
  );
}
