import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, tagColors } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';
import type { MuscleGroup } from '@shared/exercises/exercise';

import { Text } from '../ui/Text';

const HUES: Record<MuscleGroup, keyof typeof tagColors> = {
  chest: 'red',
  back: 'blue',
  lower_back: 'blue',
  shoulders: 'purple',
  biceps: 'orange',
  triceps: 'orange',
  forearms: 'orange',
  core: 'teal',
  glutes: 'green',
  quads: 'green',
  hamstrings: 'green',
  inner_thighs: 'green',
  calves: 'green',
  cardio: 'red',
  mobility: 'teal',
};

export function MuscleTag({ muscleGroup }: { muscleGroup: MuscleGroup }): ReactElement {
  const hues = useHues();
  return (
    <Text variant="caption" style={[styles.tag, hues[HUES[muscleGroup]]]}>
      {t(`muscle.${muscleGroup}`)}
    </Text>
  );
}

const useHues = paletteStyles(({ dark }) =>
  Object.fromEntries(
    Object.entries(tagColors).map(([hue, [pale, deep]]) => [
      hue,
      dark ? { backgroundColor: deep, color: pale } : { backgroundColor: pale, color: deep },
    ]),
  ),
);

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
