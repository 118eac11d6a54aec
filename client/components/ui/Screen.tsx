import type { ReactElement, ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';

import { IconButton } from './Button';
import { KeyboardFrame } from './KeyboardFrame';
import { Stagger } from './Stagger';
import { Text } from './Text';

export interface ScreenProps {
  /** A tab sits above the tab bar, a page is pushed over it, and a form holds text fields. */
  kind: 'tab' | 'page' | 'form';
  title?: string;
  onBack?(): void;
  /** Makes the screen a modal, with a close button. */
  onClose?(): void;
  headerAction?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** The children bring their own scrolling list, laid out with `screenStyles.content`. */
  isList?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { kind, title, onBack, onClose, headerAction, footer, isList, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An iOS modal is a sheet that starts below the status bar.
  const paddingTop = onClose && Platform.OS === 'ios' ? 0 : insets.top;
  const bottomInset = kind === 'tab' ? 0 : insets.bottom;
  const hasButton = Boolean(onBack ?? onClose);

  const footerBar = footer ? (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.footerContent}>{footer}</View>
    </View>
  ) : null;
  const content = (
    <View style={[screenStyles.content, !footer && { marginBottom: bottomInset }]}>
      <Stagger>{children}</Stagger>
    </View>
  );

  return (
    <View
      style={[styles.screen, { paddingTop }, isList && !footer && { paddingBottom: bottomInset }]}
    >
      {(title ?? hasButton) && (
        <View style={[styles.header, hasButton ? styles.headerWithButton : styles.tabHeader]}>
          {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
          {onClose && <IconButton icon="x" label={t('common.close')} onPress={onClose} />}
          {title && (
            <Text
              variant={hasButton ? 'heading' : 'title'}
              level={1}
              style={hasButton && styles.title}
            >
              {title}
            </Text>
          )}
          {headerAction}
        </View>
      )}
      {kind === 'form' ? (
        <KeyboardFrame footer={footerBar}>{content}</KeyboardFrame>
      ) : (
        <>
          {isList ? (
            children
          ) : (
            // A keyboard user must be able to reach the area to scroll it.
            <ScrollView
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              contentContainerStyle={styles.fill}
            >
              {content}
            </ScrollView>
          )}
          {footerBar}
        </>
      )}
    </View>
  );
}

const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;

export const screenStyles = StyleSheet.create({
  content: { ...column, flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.sm },
});

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.canvas },
  fill: { flexGrow: 1 },
  header: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  headerWithButton: { paddingLeft: space.xs },
  title: { flex: 1 },
  // In large text, a tab's action moves under its title.
  tabHeader: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'space-between' },
  footer: { backgroundColor: palette.canvas },
  footerContent: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
