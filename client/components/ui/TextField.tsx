import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';

import { fonts, radius, size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';

type InputProps = Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onSubmitEditing'
  | 'onBlur'
  | 'inputMode'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'selectTextOnFocus'
  | 'placeholder'
  | 'multiline'
>;

interface Props extends FieldProps, InputProps {
  /** A unit shown at the end of the field. */
  suffix?: string;
  /** Sets the value large, for the one figure that a form is about. */
  prominent?: boolean;
  ref?: Ref<NativeInput>;
}

export function TextField(props: Props): ReactElement {
  const { label, hint, error, style, suffix, prominent, ...input } = props;
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          autoComplete="off"
          {...input}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={suffix}
          error={Boolean(error)}
          textColor={palette.text}
          placeholderTextColor={palette.muted}
          outlineColor={palette.outline}
          activeOutlineColor={palette.accent}
          theme={{ roundness: radius.control, colors: { error: palette.error } }}
          dense={!input.multiline}
          contentStyle={[prominent && styles.prominentText, input.multiline && styles.multiline]}
          style={[{ backgroundColor: palette.card }, prominent ? styles.prominent : styles.input]}
        />
        {suffix && (
          <View style={styles.suffix} aria-hidden>
            <Text variant="subheading" color="muted">
              {suffix}
            </Text>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.input, justifyContent: 'center' },
  prominent: { height: 64, fontSize: 32 },
  prominentText: { fontFamily: fonts.bold },
  multiline: { minHeight: 72, paddingTop: space.md, paddingBottom: space.md },
  suffix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.lg,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
