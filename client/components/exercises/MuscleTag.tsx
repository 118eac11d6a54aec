import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tagColors } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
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
  const [pale, deep] = tagColors[HUES[muscleGroup]];
  const [backgroundColor, color] = usePalette().dark ? [deep, pale] : [pale, deep];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      <Text variant="caption" style={{ color }}>
        {t(`muscle.${muscleGroup}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.control },
});
