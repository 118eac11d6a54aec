import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useUnit } from '@/hooks/useStore';
import { formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { HOLD_BAND_KG } from '@shared/goals/status';

import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';

const MARKER = 20;

/** Where the 7-day average lies against the band, which takes the middle half of the track. */
export function HoldBand(props: { targetKg: number; averageKg: number | null }): ReactElement {
  const { targetKg, averageKg } = props;
  const styles = useStyles();
  const unit = useUnit();
  const percent = 50 + (25 * ((averageKg ?? targetKg) - targetKg)) / HOLD_BAND_KG;
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.track}>
        <View style={styles.band} />
        {averageKg !== null && (
          <View style={[styles.marker, { left: `${Math.min(97, Math.max(3, percent))}%` }]} />
        )}
      </View>
      <Text variant="caption" color="muted" centered>
        {t('goal.band', {
          low: formatWeight(targetKg - HOLD_BAND_KG, unit),
          high: formatWeight(targetKg + HOLD_BAND_KG, unit),
        })}
      </Text>
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    height: 12,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.border,
  },
  band: { flex: 1, marginHorizontal: '25%', backgroundColor: palette.done },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
}));
