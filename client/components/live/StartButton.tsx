import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import type { WholeSheet } from '@/lib/database/sheets';
import type { Workout } from '@/lib/database/workouts';
import { t } from '@/lib/i18n';
import { workoutName } from '@/lib/workoutText';
import { loadOpenWorkout, startWorkout } from '@/store/workouts';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

/** Starts the sheet, or asks what to do with the workout that is already in progress. */
export function StartButton({ sheet }: { sheet: WholeSheet }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const [open, setOpen] = useState<Workout | null>(null);

  function resume(): void {
    setOpen(null);
    navigation.navigate('LiveWorkout');
  }

  async function start(): Promise<void> {
    setOpen(null);
    await dispatch(startWorkout(sheet));
    resume();
  }

  async function askOrStart(): Promise<void> {
    const inProgress = await dispatch(loadOpenWorkout());
    if (inProgress) setOpen(inProgress);
    else await start();
  }

  return (
    <>
      {failure && <Banner tone="error" text={t('common.changeFailed')} />}
      <Button
        icon="play"
        label={t('live.start')}
        busy={busy}
        disabled={sheet.items.length === 0}
        onPress={() => void run(askOrStart)}
      />
      {open && (
        <Overlay placement="center" title={t('live.inProgress')} onDismiss={() => setOpen(null)}>
          <Text color="muted">{t('live.oneAtATime', { name: workoutName(open) })}</Text>
          <Button label={t('live.resume')} onPress={resume} />
          <Button
            kind="plainDanger"
            label={t('live.discardAndStart')}
            onPress={() => void run(start)}
          />
          <Button kind="plain" label={t('common.cancel')} onPress={() => setOpen(null)} />
        </Overlay>
      )}
    </>
  );
}
