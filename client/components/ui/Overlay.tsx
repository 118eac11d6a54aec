import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, size, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';

import { Text } from './Text';

interface Props {
  placement: 'center' | 'bottom';
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A dialog or a bottom sheet. It is a native modal rendered inside its screen, because on iOS
 * anything drawn at the app's root would lie underneath a modal form.
 */
export function Overlay({ placement, title, onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isSheet = placement === 'bottom';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, isSheet ? { paddingTop: top } : styles.centered]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, isSheet && [styles.sheet, { paddingBottom: bottom }]]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.scrim,
  },
  centered: { justifyContent: 'center', padding: space.lg },
  panel: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  sheet: { maxWidth: size.column, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  content: { gap: space.md, padding: space.xl },
}));
