import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function DisclaimerCards(): ReactElement {
  return (
    <>
      {(['notAdvice', 'suggestions', 'professional'] as const).map((part) => (
        <Card key={part} edged title={t(`disclaimer.${part}.title`)}>
          <Text variant="small" color="muted">
            {t(`disclaimer.${part}.text`)}
          </Text>
        </Card>
      ))}
    </>
  );
}
