import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSetRows } from '@/hooks/useSetRows';
import { useUnit } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { exerciseName, setText } from '@/lib/workoutText';
import { exerciseById } from '@shared/exercises';
import type { Saved, SetLog } from '@shared/records/types';

import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { SetHeadings, SetRow } from './SetRow';

const PICTURE = 64;

interface Props {
  exerciseId: string;
  /** "Exercise 2 of 5". */
  position: string;
  sets: readonly Saved<SetLog>[];
  lastTime: readonly SetLog[];
}

export function CurrentExercise({ exerciseId, position, sets, lastTime }: Props): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const rows = useSetRows(sets);
  const exercise = exerciseById(exerciseId);
  const name = exerciseName(exerciseId);
  const active = rows.find(({ done }) => !done);
  return (
    <Card atOnce>
      <Row gap="md">
        <ExerciseThumbnail exerciseId={exerciseId} size={PICTURE} />
        <Stack grow>
          <Text variant="caption" color="accentText">
            {exercise?.perSide ? `${position} · ${t('dose.perSide')}` : position}
          </Text>
          <Text variant="heading" level={2}>
            {name}
          </Text>
        </Stack>
        <IconButton
          icon="info"
          label={t('library.steps', { name })}
          onPress={() => navigation.navigate('Exercise', { exerciseId })}
        />
      </Row>
      <Stack>
        <SetHeadings measure={exercise?.measure ?? 'reps'} />
        {rows.map((row) => {
          const last = lastTime.find(
            (set) => set.exerciseId === exerciseId && set.setIndex === row.number - 1,
          );
          return (
            <SetRow
              key={row.id}
              row={row}
              previous={last && setText(last, unit)}
              active={row === active}
            />
          );
        })}
      </Stack>
    </Card>
  );
}
