import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useBacklog } from '@/hooks/useBackup';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatNearDay, formatTime } from '@/lib/format';
import { t } from '@/lib/i18n';
import { signOut } from '@/store/account/session';
import type { Thunk } from '@/store/store';
import { sendAgain } from '@/store/sync/sync';
import { syncWanted } from '@/store/sync/syncSlice';
import { localDayAt, localOffsetAt, wallClockAt, type Day } from '@shared/days';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Confirm } from '../ui/Confirm';
import { IconTile } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

const REJECTIONS_LISTED = 3;

function lastSyncText(lastSyncAt: string, today: Day): string {
  const at = Date.parse(lastSyncAt);
  const time = formatTime(wallClockAt(at, localOffsetAt(at)).time);
  return t('backup.last', { day: formatNearDay(localDayAt(at), today), time });
}

/** The signed-in account and the state of its backup. */
export function BackupCard(): ReactElement {
  const dispatch = useAppDispatch();
  const today = useToday();
  const owner = useAppSelector((state) => state.account.owner);
  const { outcome, running } = useAppSelector((state) => state.sync);
  const { pending = 0, local = 0, rejected = [] } = useBacklog() ?? {};
  const { failure, run } = useAction();
  const [confirming, setConfirming] = useState(false);
  const act = (thunk: Thunk): void => void run(() => dispatch(thunk));

  const healthy = outcome === null || outcome === 'synced';
  const settled = outcome === 'synced' && !running && pending === 0;
  const status = healthy
    ? settled
      ? rejected.length
        ? 'partly'
        : 'synced'
      : 'running'
    : outcome;
  const details = [
    pending > 0 && t('backup.pending', { count: pending }),
    owner?.lastSyncAt && lastSyncText(owner.lastSyncAt, today),
  ];
  const reasons = [
    ...new Set(rejected.map(({ type, rejection }) => `${t(`recordType.${type}`)}: ${rejection}`)),
  ].slice(0, REJECTIONS_LISTED);

  return (
    <Card>
      <Row gap="md">
        <IconTile name={healthy ? 'cloud' : 'cloud-off'} />
        <Stack grow>
          <Text variant="subheading" aria-live="polite">
            {t(`backup.${status}`)}
          </Text>
          <Text variant="small" color="muted">
            {[owner?.email, ...details].filter(Boolean).join('\n')}
          </Text>
        </Stack>
      </Row>
      {owner?.deletion === 'asked' && <Banner text={t('backup.deleting')} />}
      {rejected.length > 0 && (
        <Banner
          tone="error"
          text={[t('backup.rejected', { count: rejected.length }), ...reasons].join('\n\n')}
          action={{ label: t('common.tryAgain'), onPress: () => act(sendAgain('rejected')) }}
        />
      )}
      {local > 0 && (
        <Banner
          icon="smartphone"
          text={t('backup.local', { count: local })}
          action={{ label: t('backup.uploadLocal'), onPress: () => act(sendAgain('local')) }}
        />
      )}
      {failure && <Banner tone="error" text={t('common.changeFailed')} />}
      <Row wrap spread>
        <Button
          kind="outlined"
          compact
          icon="refresh-cw"
          label={t('backup.syncNow')}
          onPress={() => dispatch(syncWanted())}
        />
        <Button
          kind="plain"
          compact
          label={t('backup.signOut')}
          onPress={() => (pending > 0 ? setConfirming(true) : act(signOut()))}
        />
      </Row>
      {confirming && (
        <Confirm
          title={t('backup.signOutTitle')}
          message={t('backup.signOutMessage', { count: pending })}
          confirmLabel={t('backup.signOutAnyway')}
          onConfirm={() => act(signOut())}
          onClose={() => setConfirming(false)}
        />
      )}
    </Card>
  );
}
