import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { paletteStyles } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { toastExpired, type Toast } from '@/store/toastsSlice';

import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 2500;

function ToastView({ id, text }: Toast): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(() => dispatch(toastExpired(id)), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, id]);
  return (
    <View style={styles.toast}>
      <Icon name="check" size={16} color="done" />
      <Text variant="label" color="canvas">
        {text}
      </Text>
    </View>
  );
}

export function Toasts(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toasts = useAppSelector((state) => state.toasts);
  return (
    <View role="status" style={[styles.stack, { top: top + space.lg }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.text,
  },
}));
