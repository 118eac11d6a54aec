import type { ReactElement } from 'react';

import { Chip } from '../ui/Chips';
import { Row, Stack } from '../ui/layout';
import { TextField } from '../ui/TextField';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
  maxLength: number;
  suggestions: readonly string[];
  error?: string;
}

/** A text box with a counter, and chips that add common answers to it. */
export function FreeTextField(props: Props): ReactElement {
  const { value, onChange, maxLength, suggestions, ...field } = props;
  const typed = value.trim();
  return (
    <Stack gap="sm">
      <TextField
        {...field}
        multiline
        value={value}
        onChangeText={onChange}
        hint={`${typed.length} / ${maxLength}`}
      />
      <Row wrap>
        {suggestions
          .filter((text) => !typed.includes(text))
          .map((text) => (
            // A new sentence, so that a "no" in the last one does not carry over.
            <Chip
              key={text}
              label={text}
              onPress={() => onChange(typed ? `${typed.replace(/[.,]$/, '')}. ${text}` : text)}
            />
          ))}
      </Row>
    </Stack>
  );
}
