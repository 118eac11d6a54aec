import { nanoid } from '@reduxjs/toolkit';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExerciseRow } from '@/components/exercises/ExerciseRow';
import { FilterButton } from '@/components/exercises/FilterButton';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/layout';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';
import { equipmentText } from '@/lib/workoutText';
import type { RouteProps } from '@/navigation/routes';
import {
  EQUIPMENT,
  MUSCLE_GROUPS,
  type Equipment,
  type Exercise,
  type MuscleGroup,
} from '@shared/exercises';
import { searchExercises } from '@shared/exercises/search';

interface ResultProps extends Pick<RouteProps<'Library'>, 'navigation'> {
  exercise: Exercise;
  picking: boolean;
}

const Result = memo(function Result({ exercise, picking, navigation }: ResultProps): ReactElement {
  const exerciseId = exercise.id;
  const showSteps = (): void => navigation.navigate('Exercise', { exerciseId });
  const pick = (): void =>
    navigation.popTo('SheetEditor', { picked: { id: nanoid(), exerciseId } }, { merge: true });
  return (
    <Card>
      <Row>
        <ExerciseRow
          exerciseId={exerciseId}
          details={equipmentText(exercise)}
          onPress={picking ? pick : showSteps}
        />
        {picking && (
          <IconButton
            icon="info"
            label={t('library.steps', { name: exercise.name })}
            onPress={showSteps}
          />
        )}
      </Row>
    </Card>
  );
});

export function LibraryScreen({ route, navigation }: RouteProps<'Library'>): ReactElement {
  const picking = route.params?.picking ?? false;
  const { bottom } = useSafeAreaInsets();
  const [typed, setTyped] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const [equipment, setEquipment] = useState<Equipment | 'none' | null>(null);
  const text = useDeferredValue(typed);
  const found = useMemo(
    () => searchExercises({ text, muscleGroup, equipment }),
    [text, muscleGroup, equipment],
  );

  return (
    <Screen
      kind="page"
      isList
      title={t(picking ? 'sheet.add' : 'library.title')}
      onClose={navigation.goBack}
    >
      <FlatList
        data={found}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={screenStyles.content}
        ListFooterComponent={<Stack style={{ height: bottom }} />}
        ListHeaderComponent={
          <Stack gap="sm">
            <TextField
              label={t('library.search')}
              inputMode="search"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
            <Row wrap>
              <FilterButton<MuscleGroup>
                title={t('library.muscle')}
                anyLabel={t('library.any')}
                options={MUSCLE_GROUPS}
                labelOf={(one) => t(`muscle.${one}`)}
                value={muscleGroup}
                onChange={setMuscleGroup}
              />
              <FilterButton<Equipment | 'none'>
                title={t('library.equipment')}
                anyLabel={t('library.any')}
                options={['none', ...EQUIPMENT] as const}
                labelOf={(one) => t(`equipment.${one}`)}
                value={equipment}
                onChange={setEquipment}
              />
            </Row>
            <Text variant="caption" color="muted" aria-live="polite">
              {found.length > 0 ? t('library.count', { count: found.length }) : t('library.none')}
            </Text>
          </Stack>
        }
        renderItem={({ item }) => (
          <Result exercise={item} picking={picking} navigation={navigation} />
        )}
      />
    </Screen>
  );
}
