import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';

export function StepDashes({ position, total }: { position: number; total: number }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.step', { step: position + 1, total })}
      style={styles.dashes}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dash, index <= position && styles.done]} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  dashes: { flexDirection: 'row', gap: space.xs, marginBottom: space.sm },
  dash: { flex: 1, height: 4, borderRadius: radius.round, backgroundColor: palette.border },
  done: { backgroundColor: palette.accent },
}));
