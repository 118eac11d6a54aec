import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { acknowledgeSignOut } from '@/store/account/session';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Says why the server signed this device out, until the user has answered. */
export function SignedOutNotice(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.account.owner?.session);
  const { failure, run } = useAction();
  if (session !== 'deleted' && session !== 'expired') return null;
  return (
    <Card edged title={t(`signedOut.${session}.title`)}>
      <Text variant="small" color="muted">
        {t(`signedOut.${session}.message`)}
      </Text>
      <Button
        kind="outlined"
        compact
        label={t(`signedOut.${session}.action`)}
        onPress={() =>
          session === 'deleted'
            ? navigation.navigate('DeleteData')
            : navigation.navigate('SignIn', { intent: 'sign_in' })
        }
      />
      <Button
        kind="plain"
        compact
        label={t(`signedOut.${session}.dismiss`)}
        onPress={() => void run(() => dispatch(acknowledgeSignOut()))}
      />
      {failure && <Banner tone="error" text={t('common.changeFailed')} />}
    </Card>
  );
}
