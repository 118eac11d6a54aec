import type { ReactElement } from 'react';

import { ExerciseAnimation } from '@/components/exercises/ExerciseAnimation';
import { MuscleTag } from '@/components/exercises/MuscleTag';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Stat, StatGrid } from '@/components/ui/Stat';
import { Steps } from '@/components/ui/Steps';
import { Text } from '@/components/ui/Text';
import { t } from '@/lib/i18n';
import { equipmentText, exerciseName } from '@/lib/workoutText';
import type { RouteProps } from '@/navigation/routes';
import { exerciseById } from '@shared/exercises';

export function ExerciseScreen({ route, navigation }: RouteProps<'Exercise'>): ReactElement {
  const { exerciseId } = route.params;
  const exercise = exerciseById(exerciseId);
  return (
    <Screen kind="page" title={exerciseName(exerciseId)} onClose={navigation.goBack}>
      {exercise ? (
        <>
          <ExerciseAnimation exercise={exercise} />
          <Card>
            <Row wrap>
              {[exercise.muscleGroup, ...exercise.secondaryMuscles].map((muscleGroup) => (
                <MuscleTag key={muscleGroup} muscleGroup={muscleGroup} />
              ))}
            </Row>
            <StatGrid>
              <Stat label={t('library.equipment')} value={equipmentText(exercise)} />
              <Stat label={t('exercise.level')} value={t(`answer.${exercise.level}.title`)} />
            </StatGrid>
          </Card>
          <Card title={t('exercise.steps')}>
            <Steps steps={exercise.steps} />
          </Card>
        </>
      ) : (
        <Text color="muted">{t('exercise.update')}</Text>
      )}
    </Screen>
  );
}
