import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { PRIVACY_NOTICE } from '@shared/accounts/privacy';

export function PrivacyScreen({ navigation }: RouteProps<'Privacy'>): ReactElement {
  return (
    <Screen kind="page" title={t('settings.privacy')} onBack={navigation.goBack}>
      {PRIVACY_NOTICE.map(({ title, text }) => (
        <Card key={title} edged title={title}>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
