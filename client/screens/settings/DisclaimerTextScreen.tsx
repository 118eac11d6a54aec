import type { ReactElement } from 'react';

import { DisclaimerCards } from '@/components/profile/DisclaimerCards';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';

export function DisclaimerTextScreen({ navigation }: RouteProps<'DisclaimerText'>): ReactElement {
  return (
    <Screen kind="page" title={t('disclaimer.title')} onBack={navigation.goBack}>
      <DisclaimerCards />
    </Screen>
  );
}
