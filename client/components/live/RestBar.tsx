import { useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { Rest } from '@/store/preferencesSlice';
import { extendRest, restFor } from '@/store/rest';

import { Button, IconButton } from '../ui/Button';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const STEP_SECONDS = 15;

function onEachTick(redraw: () => void): () => void {
  const timer = setInterval(redraw, 200);
  return () => clearInterval(timer);
}

function Countdown({ startedAt, endsAt }: Rest): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const left = useSyncExternalStore(onEachTick, () =>
    Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)),
  );
  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.line,
          { width: `${Math.min(100, (left * 100_000) / (endsAt - startedAt))}%` },
        ]}
      />
      <Row wrap gap="xs" style={styles.controls}>
        <Text variant="title" role="timer" accessibilityHint={t('rest.left')} style={styles.time}>
          {`${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`}
        </Text>
        <Row spread gap="xs" style={styles.buttons}>
          {[-STEP_SECONDS, STEP_SECONDS].map((seconds) => (
            <Button
              key={seconds}
              kind="plain"
              compact
              label={t(seconds < 0 ? 'rest.less' : 'rest.more', { seconds: STEP_SECONDS })}
              onPress={() => void dispatch(extendRest(seconds))}
              style={styles.step}
            />
          ))}
          <IconButton
            icon="skip-forward"
            label={t('rest.skip')}
            onPress={() => void dispatch(restFor(0))}
          />
        </Row>
      </Row>
    </View>
  );
}

export function RestBar(): ReactElement | null {
  const rest = useAppSelector((state) => state.preferences.rest);
  return rest && <Countdown {...rest} />;
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  line: { height: 4, backgroundColor: palette.accent },
  controls: { paddingLeft: space.md, paddingVertical: space.xs },
  time: { flexGrow: 1 },
  buttons: { flexGrow: 1 },
  step: { minWidth: size.touch, paddingHorizontal: space.xs },
}));
