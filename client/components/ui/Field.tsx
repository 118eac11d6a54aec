import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Stack } from './layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, style, children } = props;
  useAnnouncement(error);
  return (
    <Stack style={style}>
      {/* The control carries the same name, and would be read twice. */}
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="small" color="error" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
