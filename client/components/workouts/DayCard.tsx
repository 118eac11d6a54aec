import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useUnit } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { doseDetails, doseText, exerciseName, type PlannedItem } from '@/lib/workoutText';

import { ExerciseRow } from '../exercises/ExerciseRow';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { DayHeading } from './DayHeading';

interface Props extends ComponentProps<typeof DayHeading> {
  items: readonly PlannedItem[];
  onSwap?(itemIndex: number): void;
}

/** A workout and its exercises, each of which opens its steps. */
export function DayCard({ onSwap, ...day }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const unit = useUnit();
  return (
    <Card>
      <DayHeading {...day} />
      {day.items.map((item, index) => (
        <Row key={index} gap="xs" style={styles.item}>
          <ExerciseRow
            exerciseId={item.exerciseId}
            figure={doseText(item)}
            details={doseDetails(item, unit)}
            onPress={() => navigation.navigate('Exercise', { exerciseId: item.exerciseId })}
          />
          {onSwap && (
            <IconButton
              icon="repeat"
              label={t('split.swap', { name: exerciseName(item.exerciseId) })}
              onPress={() => onSwap(index)}
            />
          )}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  item: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.border },
}));
