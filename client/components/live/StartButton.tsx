import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'react-redux';

import { useAction } from '@/hooks/useAction';
import { usePreparedSave } from '@/hooks/usePreparedSave';
import { useAppDispatch } from '@/hooks/useStore';
import { useLastTime } from '@/hooks/useWorkouts';
import type { WholeSheet } from '@/lib/database/sheets';
import type { Workout } from '@/lib/database/workouts';
import { t } from '@/lib/i18n';
import { workoutName } from '@/lib/workoutText';
import type { State } from '@/store/store';
import { startWorkout } from '@/store/workouts';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

/** Starts the sheet, or asks what to do with the workout that is already in progress. */
export function StartButton({ sheet }: { sheet: WholeSheet }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const store = useStore<State>();
  const [open, setOpen] = useState<Workout | null>(null);
  usePreparedSave();
  // Read ahead, so that the workout opens with last time's values.
  const lastTime = useLastTime(sheet.items.map(({ data }) => data.exerciseId));

  function resume(): void {
    setOpen(null);
    navigation.navigate('LiveWorkout');
  }

  async function start(): Promise<void> {
    setOpen(null);
    await dispatch(startWorkout(sheet, lastTime));
    resume();
  }

  async function askOrStart(): Promise<void> {
    const inProgress = store.getState().records.openWorkouts[0];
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
