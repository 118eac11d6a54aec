import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';
import { equipmentText } from '@/lib/workoutText';
import type { Exercise } from '@shared/exercises';

import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExerciseThumbnail } from './ExerciseThumbnail';
import { MuscleTag } from './MuscleTag';

/** Wider than this, too few cards would fit on a screen. */
const LARGEST_PICTURE = 148;

const Picture = memo(ExerciseThumbnail);

export interface ExerciseCardProps {
  exercise: Exercise;
  width: number;
  onOpen(exerciseId: string): void;
  /** Makes a tap choose the exercise, and gives its steps a button of their own. */
  onPick?(exerciseId: string): void;
}

export const ExerciseCard = memo(function ExerciseCard(props: ExerciseCardProps): ReactElement {
  const { exercise, width, onOpen, onPick } = props;
  const styles = useStyles();
  const { id, name, muscleGroup } = exercise;
  // The words answer a keystroke first. A picture has to be loaded anyway.
  const pictured = useDeferredValue(id);
  const card = (
    <Touchable
      role="button"
      onPress={() => (onPick ?? onOpen)(id)}
      style={[styles.card, { width }]}
    >
      <Picture exerciseId={pictured} size={Math.min(width - 2 * space.md, LARGEST_PICTURE)} />
      <Text variant="label" centered style={styles.name}>
        {name}
      </Text>
      <MuscleTag muscleGroup={muscleGroup} />
      <Text variant="caption" color="muted" centered>
        {equipmentText(exercise)}
      </Text>
    </Touchable>
  );
  if (!onPick) return card;
  return (
    <View style={styles.cell}>
      {card}
      <View style={styles.steps}>
        <IconButton icon="info" label={t('library.steps', { name })} onPress={() => onOpen(id)} />
      </View>
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  cell: { flexDirection: 'row' },
  card: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  name: { flexGrow: 1, maxWidth: '100%', marginTop: space.xs },
  steps: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radius.card,
    borderBottomLeftRadius: radius.card,
    backgroundColor: palette.card,
  },
}));
