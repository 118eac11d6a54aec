import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/layout';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUnit } from '@/hooks/useStore';
import { usePastWorkouts } from '@/hooks/useWorkouts';
import type { Workout } from '@/lib/database/workouts';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { exerciseName, setsByExercise, setText, workoutName } from '@/lib/workoutText';
import type { RouteProps } from '@/navigation/routes';
import { localDayAt } from '@shared/days';

function PastWorkout({ workout }: { workout: Workout }): ReactElement {
  const unit = useUnit();
  const done = { ...workout, sets: workout.sets.filter(({ data }) => data.done) };
  const day = formatDay(localDayAt(Date.parse(workout.data.startedAt)));
  return (
    <Card edged title={workoutName(workout)}>
      <Text variant="caption" color="muted">
        {t('past.facts', { day, count: done.sets.length, unit })}
      </Text>
      {setsByExercise(done).map(({ exerciseId, sets }, index) => (
        <Stack key={index} accessible>
          <Text variant="small">{exerciseName(exerciseId)}</Text>
          <Text variant="small" color="muted">
            {sets.map(({ data }) => setText(data, unit)).join(',  ')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

export function PastWorkoutsScreen({ navigation }: RouteProps<'PastWorkouts'>): ReactElement {
  const read = usePastWorkouts();
  return (
    <Screen kind="page" isList title={t('past.title')} onBack={navigation.goBack}>
      <FlatList
        data={read.data}
        initialNumToRender={4}
        onEndReached={() => void (read.hasNextPage && read.fetchNextPage({ cancelRefetch: false }))}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={
          read.data ? (
            <EmptyState
              art="dumbbell"
              title={t('past.emptyTitle')}
              message={t('past.emptyMessage')}
            />
          ) : null
        }
        ListFooterComponent={<ReadFailure of={read} />}
        renderItem={({ item }) => <PastWorkout workout={item} />}
      />
    </Screen>
  );
}
