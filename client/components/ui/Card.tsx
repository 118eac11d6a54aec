import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

import { InTurn } from './Stagger';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  /** Draws the amber left edge of a list card. */
  edged?: boolean;
  /** Skips the fade, for a card that the user is waiting to act on. */
  atOnce?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, edged, atOnce, onPress, style, children }: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, edged && styles.edged, style];
  const content = (
    <>
      {title && (
        <Text variant="subheading" level={2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  const card = onPress ? (
    <Touchable role="button" onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
  return atOnce ? card : <InTurn>{card}</InTurn>;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  edged: { borderLeftWidth: 3, borderLeftColor: palette.accent },
}));
