import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CurrentExercise } from '@/components/live/CurrentExercise';
import { RestBar } from '@/components/live/RestBar';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Row } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { GeneratedNotice } from '@/components/workouts/GeneratedNotice';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useLastTime, useOpenWorkout } from '@/hooks/useWorkouts';
import type { Workout } from '@/lib/database/workouts';
import { t } from '@/lib/i18n';
import { setsByExercise, workoutName } from '@/lib/workoutText';
import type { RouteProps } from '@/navigation/routes';
import { toastShown } from '@/store/toastsSlice';
import { closeWorkout } from '@/store/workouts';

function LiveWorkout({ workout, onBack }: { workout: Workout; onBack(): void }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const dispatch = useAppDispatch();
  const { busy, failure, run } = useAction();
  const [asking, setAsking] = useState(false);
  const exercises = setsByExercise(workout);
  const lastTime = useLastTime(exercises.map(({ exerciseId }) => exerciseId));
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      exercises.findIndex(({ sets }) => sets.some(({ data }) => !data.done)),
    ),
  );

  const current = exercises[index];
  const done = workout.sets.filter(({ data }) => data.done).length;
  const left = workout.sets.length - done;
  const hasNext = index < exercises.length - 1;
  const ending = done > 0 ? 'finished' : 'abandoned';
  const close = (): void =>
    void run(async () => {
      await dispatch(closeWorkout(ending));
      dispatch(toastShown(t(`live.${ending}.toast`)));
    });

  return (
    <Screen
      kind="form"
      title={workoutName(workout)}
      onBack={onBack}
      footer={
        <>
          <RestBar />
          {failure && <Banner tone="error" text={t('common.changeFailed')} />}
          <Row>
            {index > 0 && (
              <IconButton
                icon="chevron-left"
                label={t('live.previousExercise')}
                onPress={() => setIndex(index - 1)}
              />
            )}
            <Button
              kind={hasNext ? 'outlined' : 'filled'}
              label={t('live.finish')}
              busy={busy}
              onPress={left > 0 || done === 0 ? () => setAsking(true) : close}
              style={styles.action}
            />
            {hasNext && (
              <Button
                label={t('common.next')}
                onPress={() => setIndex(index + 1)}
                style={styles.action}
              />
            )}
          </Row>
        </>
      }
    >
      <ProgressBar label={t('live.progress')} fraction={done / (workout.sets.length || 1)} />
      <GeneratedNotice sheet={workout.data.sheet} />
      {current && (
        <CurrentExercise
          key={index}
          {...current}
          position={t('live.position', { number: index + 1, total: exercises.length })}
          lastTime={lastTime ?? []}
        />
      )}
      {asking && (
        <Confirm
          destructive={ending === 'abandoned'}
          title={t(`live.${ending}.question`)}
          message={
            ending === 'finished' ? t('live.setsLeft', { count: left }) : t('live.nothingDone')
          }
          confirmLabel={t(`live.${ending}.confirm`)}
          cancelLabel={t('live.keepGoing')}
          onConfirm={close}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

export function LiveWorkoutScreen({ navigation }: RouteProps<'LiveWorkout'>): ReactElement {
  const workout = useOpenWorkout();
  const isOver = !workout;
  useEffect(() => {
    if (isOver) navigation.popTo('Tabs');
  }, [isOver, navigation]);
  return workout ? (
    <LiveWorkout workout={workout} onBack={navigation.goBack} />
  ) : (
    <Screen kind="page">{null}</Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
