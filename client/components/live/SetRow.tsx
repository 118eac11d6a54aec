import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { radius, size, space, typeScale } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import type { SetRowState } from '@/hooks/useSetRows';
import { useUnit } from '@/hooks/useStore';
import { haptics } from '@/lib/device/haptics';
import { t } from '@/lib/i18n';
import type { Measure } from '@shared/exercises/exercise';

import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The smallest pair of plates. */
const LOAD_STEP = { kg: 2.5, lb: 5 };
const FIELDS = ['load', 'reps'] as const;
const LARGEST_TEXT = 1.3;

function stepped(text: string, by: number, least: number): string {
  const value = (Number(text.replace(',', '.')) || 0) + by;
  return String(Math.max(least, Math.round(value * 100) / 100));
}

export function SetHeadings({ measure }: { measure: Measure }): ReactElement {
  const styles = useStyles();
  const columns = [
    [t('live.set'), styles.number],
    [t('live.previous'), styles.previous],
    [useUnit(), styles.column],
    [t(`live.${measure}`), styles.column],
  ] as const;
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      {columns.map(([text, style]) => (
        <Text
          key={text}
          variant="section"
          color="muted"
          centered
          allowFontScaling={false}
          style={style}
        >
          {text}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  row: SetRowState;
  /** Last time's values, such as "10 × 40". */
  previous: string | undefined;
  active: boolean;
}

export function SetRow({ row, previous, active }: Props): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const { number, done } = row;
  return (
    <Stack style={[styles.row, active && styles.active]}>
      <Row gap="xs">
        <Text variant="label" centered maxFontSizeMultiplier={LARGEST_TEXT} style={styles.number}>
          {number}
        </Text>
        <Text
          variant="caption"
          color="muted"
          centered
          accessibilityHint={t('live.lastTime')}
          style={styles.previous}
        >
          {previous ?? '–'}
        </Text>
        {FIELDS.map((field) => (
          <TextInput
            key={field}
            aria-label={t(`live.${field}Of`, { number, unit })}
            readOnly={done}
            selectTextOnFocus
            maxFontSizeMultiplier={LARGEST_TEXT}
            inputMode={field === 'load' ? 'decimal' : 'numeric'}
            value={row[field]}
            onChangeText={(text) => row.type(field, text)}
            style={[styles.column, styles.input, !done && styles.editable]}
          />
        ))}
        <Touchable
          role="checkbox"
          aria-checked={done}
          aria-label={t('live.doneOf', { number })}
          onPress={() => {
            haptics.select();
            row.toggle();
          }}
          style={[styles.tick, done ? styles.ticked : styles.editable]}
        >
          <Icon name="check" color={done ? 'onDone' : 'outline'} />
        </Touchable>
      </Row>
      {active && (
        <Row spread wrap>
          {FIELDS.map((field) => {
            const [by, least] = field === 'load' ? [LOAD_STEP[unit], 0] : [1, 1];
            const step = (sign: number): void =>
              row.type(field, stepped(row[field], sign * by, least));
            return (
              <View key={field} style={styles.stepper}>
                <IconButton icon="minus" label={t(`live.${field}Less`)} onPress={() => step(-1)} />
                <Text variant="caption" color="muted" aria-hidden>
                  {field === 'load' ? unit : '×'}
                </Text>
                <IconButton icon="plus" label={t(`live.${field}More`)} onPress={() => step(1)} />
              </View>
            );
          })}
        </Row>
      )}
      {row.error && <Banner tone="error" text={row.error} />}
    </Stack>
  );
}

const useStyles = paletteStyles((palette) => ({
  headings: {
    marginHorizontal: -space.sm,
    paddingLeft: space.xs,
    paddingRight: size.touch + space.sm,
  },
  row: { marginHorizontal: -space.sm, padding: space.xs, borderRadius: radius.control },
  active: { backgroundColor: palette.accentTint },
  number: { width: 30 },
  previous: { flex: 1.1 },
  column: { flex: 1, minWidth: 0 },
  input: {
    ...typeScale.label,
    height: size.touch,
    padding: 0,
    textAlign: 'center',
    color: palette.text,
  },
  editable: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  tick: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  ticked: { borderRadius: radius.control, backgroundColor: palette.done },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
}));
