import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';
import { exerciseName } from '@/lib/workoutText';
import { exerciseById } from '@shared/exercises';

import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { MuscleTag } from './MuscleTag';

interface Props {
  exerciseId: string;
  /** Set at the right edge, such as "4 × 8". */
  figure?: string;
  details: string;
  onPress(): void;
}

export function ExerciseRow({ exerciseId, figure, details, onPress }: Props): ReactElement {
  const exercise = exerciseById(exerciseId);
  return (
    <Touchable role="button" onPress={() => onPress()} style={styles.row}>
      <ExerciseThumbnail exerciseId={exerciseId} size={size.thumbnail} />
      <Stack grow>
        <Row top spread>
          <Text variant="label">{exerciseName(exerciseId)}</Text>
          {figure && (
            <Text variant="label" style={styles.figure}>
              {figure}
            </Text>
          )}
        </Row>
        <Row wrap gap="xs" style={styles.details}>
          {exercise && <MuscleTag muscleGroup={exercise.muscleGroup} />}
          <Text variant="caption" color="muted">
            {details}
          </Text>
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  figure: { flexShrink: 0 },
  details: { columnGap: space.sm },
});
