import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { sheetFacts } from '@/lib/workoutText';
import type { Dose } from '@shared/splits/length';

import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  letter: string;
  name: string;
  /** The line above the name, such as the weekday. */
  kicker: string | null;
  items: readonly Dose[];
}

export function DayHeading({ letter, name, kicker, items }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      <View aria-hidden style={styles.tile}>
        <Text variant="heading" color="onFill" allowFontScaling={false}>
          {letter}
        </Text>
      </View>
      <Stack grow style={styles.words}>
        {kicker && (
          <Text variant="section" color="accentText">
            {kicker}
          </Text>
        )}
        <Text variant="heading">{name}</Text>
        <Text variant="caption" color="muted">
          {sheetFacts(items)}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.accentFill,
  },
  words: { gap: 0 },
}));
