import { useState, type ReactElement } from 'react';

import { DataSummary } from '@/components/account/DataSummary';
import { DownloadData } from '@/components/account/DownloadData';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { OptionCards } from '@/components/ui/OptionCards';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useBacklog } from '@/hooks/useBackup';
import { useOnline } from '@/hooks/useOnline';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { failureText } from '@/lib/failureText';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { deleteDeviceAndBackup, deleteDeviceData } from '@/store/account/deletion';

export function DeleteDataScreen({ navigation }: RouteProps<'DeleteData'>): ReactElement {
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector((state) => state.account.token !== null);
  const online = useOnline();
  const { pending = 0, local = 0, rejected = [] } = useBacklog() ?? {};
  const { busy, failure, run } = useAction();
  const [choice, setChoice] = useState<'device' | 'backup'>('device');
  const [confirming, setConfirming] = useState(false);

  const scope = signedIn ? choice : 'local';
  const onlyHere = pending + local + rejected.length;
  const blocked = scope === 'backup' && !online;
  const erase = (): void =>
    void run(() => dispatch(scope === 'backup' ? deleteDeviceAndBackup() : deleteDeviceData()));

  return (
    <Screen
      kind="page"
      title={t('deleteData.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {failure && (
            <Banner tone="error" text={`${t('deleteData.failed')} ${failureText(failure)}`} />
          )}
          {blocked && <Banner icon="wifi-off" text={t('deleteData.offline')} />}
          <Button
            kind="danger"
            label={t('deleteData.title')}
            disabled={blocked}
            busy={busy}
            onPress={() => setConfirming(true)}
          />
        </>
      }
    >
      {signedIn ? (
        <OptionCards
          label={t('deleteData.scope')}
          options={(['device', 'backup'] as const).map((value) => ({
            value,
            icon: value === 'device' ? 'smartphone' : 'cloud-off',
            title: t(`deleteData.${value}.title`),
            hint: t(`deleteData.${value}.message`),
          }))}
          value={choice}
          onChange={setChoice}
        />
      ) : (
        <Text>{t('deleteData.local.message')}</Text>
      )}
      {scope === 'device' && onlyHere > 0 && (
        <Banner icon="alert-triangle" text={t('deleteData.onlyHere', { count: onlyHere })} />
      )}
      <DataSummary />
      <DownloadData />
      {confirming && (
        <Confirm
          destructive
          title={t(`deleteData.${scope}.question`)}
          message={t(`deleteData.${scope}.message`)}
          confirmLabel={t('common.delete')}
          onConfirm={erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
