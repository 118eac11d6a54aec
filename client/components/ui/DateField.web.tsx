import type { ReactElement } from 'react';

import { radius, size, space, typeScale } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { dateOfDay } from '@shared/days';

import type { DateFieldProps } from './DateField';
import { Field } from './Field';

export function DateField(props: DateFieldProps): ReactElement {
  const { mode, value, onChange, firstDay, lastDay, ...field } = props;
  const palette = usePalette();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        min={firstDay === undefined ? undefined : dateOfDay(firstDay)}
        max={lastDay === undefined ? undefined : dateOfDay(lastDay)}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: size.input,
          padding: `0 ${space.sm}px 0 ${space.md}px`,
          border: `1px solid ${field.error ? palette.error : palette.outline}`,
          borderRadius: radius.control,
          outlineColor: palette.accent,
          background: palette.card,
          color: palette.text,
          colorScheme: palette.dark ? 'dark' : 'light',
          font: `${typeScale.body.fontSize}px system-ui, sans-serif`,
        }}
      />
    </Field>
  );
}
