import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function SignInInvitation(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <Text variant="small" color="muted">
        {t('backup.invitation')}
      </Text>
      {(['sign_up', 'sign_in'] as const).map((intent) => (
        <Button
          key={intent}
          kind={intent === 'sign_up' ? 'filled' : 'outlined'}
          compact
          label={t(`signIn.${intent}`)}
          onPress={() => navigation.navigate('SignIn', { intent })}
        />
      ))}
    </Card>
  );
}
