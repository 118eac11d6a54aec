import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';

export function MealsScreen(): ReactElement {
  return (
    <Screen kind="tab" title={t('tabs.Meals')}>
      <EmptyState art="bowl" title={t('unbuilt.title')} message={t('unbuilt.meals')} />
    </Screen>
  );
}
