import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useCallback, useState, type ReactElement } from 'react';

import { ExerciseGrid } from '@/components/exercises/ExerciseGrid';
import { FilterButton } from '@/components/exercises/FilterButton';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { EQUIPMENT, MUSCLE_GROUPS, type Equipment, type MuscleGroup } from '@shared/exercises';
import { searchExercises } from '@shared/exercises/search';

const EQUIPMENT_CHOICES = ['none', ...EQUIPMENT] as const;
const muscleLabel = (one: MuscleGroup): string => t(`muscle.${one}`);
const equipmentLabel = (one: Equipment | 'none'): string => t(`equipment.${one}`);

function Library({ picking }: { picking: boolean }): ReactElement {
  const navigation = useNavigation<RouteProps<'Library'>['navigation']>();
  const [text, setText] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  const [equipment, setEquipment] = useState<Equipment | 'none' | null>(null);
  const found = searchExercises({ text, muscleGroup, equipment });
  const open = useCallback(
    (exerciseId: string) => navigation.navigate('Exercise', { exerciseId }),
    [navigation],
  );
  const pick = useCallback(
    (exerciseId: string) =>
      navigation.popTo('SheetEditor', { picked: { id: nanoid(), exerciseId } }, { merge: true }),
    [navigation],
  );

  return (
    <ExerciseGrid
      exercises={found}
      onOpen={open}
      onPick={picking ? pick : undefined}
      header={
        <Stack gap="sm">
          <TextField
            label={t('library.search')}
            inputMode="search"
            autoCorrect={false}
            value={text}
            onChangeText={setText}
          />
          <Row wrap>
            <FilterButton<MuscleGroup>
              title={t('library.muscle')}
              anyLabel={t('library.any')}
              options={MUSCLE_GROUPS}
              labelOf={muscleLabel}
              value={muscleGroup}
              onChange={setMuscleGroup}
            />
            <FilterButton<Equipment | 'none'>
              title={t('library.equipment')}
              anyLabel={t('library.any')}
              options={EQUIPMENT_CHOICES}
              labelOf={equipmentLabel}
              value={equipment}
              onChange={setEquipment}
            />
          </Row>
          <Text variant="caption" color="muted" aria-live="polite">
            {found.length > 0 ? t('library.count', { count: found.length }) : t('library.none')}
          </Text>
        </Stack>
      }
    />
  );
}

export function LibraryScreen({ route, navigation }: RouteProps<'Library'>): ReactElement {
  const picking = route.params?.picking ?? false;
  return (
    <Screen
      kind="page"
      isList
      title={t(picking ? 'sheet.add' : 'library.title')}
      onClose={navigation.goBack}
    >
      <Library picking={picking} />
    </Screen>
  );
}
