import { useEffect, useState, type ReactElement } from 'react';

import { DataSummary } from '@/components/account/DataSummary';
import { DownloadData } from '@/components/account/DownloadData';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAction } from '@/hooks/useAction';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { isUnreachable } from '@/lib/api/apiError';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { deleteAccount } from '@/store/account/deletion';
import { syncWanted } from '@/store/sync/syncSlice';
import { DELETE_WORD } from '@shared/accounts/signIn';

export function DeleteAccountScreen({ navigation }: RouteProps<'DeleteAccount'>): ReactElement {
  const dispatch = useAppDispatch();
  const { owner, token } = useAppSelector((state) => state.account);
  const online = useOnline();
  const { busy, failure, run } = useAction();
  const [typed, setTyped] = useState('');
  // The counts then include what other devices have added.
  useEffect(() => void dispatch(syncWanted()), [dispatch]);

  const ready = online && token !== null && typed.trim() === DELETE_WORD;
  const remove = (): void => void (ready && run(() => dispatch(deleteAccount())));
  const problem =
    failure &&
    (isUnreachable(failure)
      ? t('deleteAccount.noAnswer')
      : `${t('deleteAccount.failed')} ${failureText(failure)}`);

  return (
    <Screen
      kind="form"
      title={t('deleteAccount.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {token === null ? (
            <Banner
              text={t(
                owner?.session === 'deleted'
                  ? 'deleteAccount.alreadyDeleted'
                  : 'deleteAccount.signedOut',
              )}
            />
          ) : problem ? (
            <Banner tone="error" text={problem} />
          ) : (
            !online && <Banner icon="wifi-off" text={t('deleteAccount.offline')} />
          )}
          <TextField
            label={t('deleteAccount.confirm', { word: DELETE_WORD })}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <Button
            kind="danger"
            label={t(failure ? 'deleteAccount.retry' : 'deleteAccount.title')}
            disabled={!ready}
            busy={busy}
            onPress={remove}
          />
        </>
      }
    >
      <Text>{t('deleteAccount.final')}</Text>
      <DataSummary email={owner?.email} />
      <Text variant="small" color="muted">
        {t('deleteAccount.otherPhones')}
      </Text>
      <DownloadData />
    </Screen>
  );
}
