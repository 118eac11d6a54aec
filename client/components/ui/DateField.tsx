import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { radius, size, space } from '@/constants/theme';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { formatDay, formatTime, localNoon, uses24HourClock } from '@/lib/format';
import { t } from '@/lib/i18n';
import { dayOfDate, type Day } from '@shared/days';

import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange(value: string): void;
  firstDay?: Day;
  lastDay?: Day;
}

function pickerValue({ mode, value, firstDay }: DateFieldProps): Date {
  // On a distant day, Hermes and the native picker can disagree about the zone's offset.
  if (mode === 'time') return new Date(`${format(new Date(), 'yyyy-MM-dd')}T${value}:00`);
  const day = value ? Math.max(dayOfDate(value), firstDay ?? -Infinity) : firstDay;
  return day === undefined ? new Date() : localNoon(day);
}

export function DateField(props: DateFieldProps): ReactElement {
  const { mode, value, onChange, firstDay, lastDay, ...field } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [sheetOpen, setSheetOpen] = useState(false);

  const choose = (date: Date): void =>
    onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  const picker = {
    mode,
    value: pickerValue(props),
    minimumDate: firstDay === undefined ? undefined : localNoon(firstDay),
    maximumDate: lastDay === undefined ? undefined : localNoon(lastDay),
    onValueChange: (_event: unknown, date: Date) => choose(date),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ ...picker, is24Hour: uses24HourClock });
    else setSheetOpen(true);
  }

  function accept(): void {
    // The wheels report only a change, and the user may want what they opened on.
    choose(picker.value);
    setSheetOpen(false);
  }

  const shown = value && (mode === 'date' ? formatDay(dayOfDate(value)) : formatTime(value));
  return (
    <Field {...field}>
      <Touchable
        role="button"
        aria-label={field.label}
        aria-valuetext={shown}
        onPress={open}
        style={[styles.box, field.error !== undefined && styles.invalid]}
      >
        <Text color={shown ? 'text' : 'muted'}>{shown || t('common.chooseDate')}</Text>
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={18} />
      </Touchable>
      {sheetOpen && (
        <Overlay placement="bottom" title={field.label} onDismiss={() => setSheetOpen(false)}>
          <DateTimePicker
            {...picker}
            display="spinner"
            themeVariant={palette.dark ? 'dark' : 'light'}
            style={styles.wheels}
          />
          <Button label={t('common.done')} onPress={accept} />
        </Overlay>
      )}
    </Field>
  );
}

const useStyles = paletteStyles((palette) => ({
  box: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.error },
  wheels: { alignSelf: 'center' },
}));
