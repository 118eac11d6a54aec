import { memo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Segmented } from '../ui/Segmented';

interface Props<Value> {
  title: string;
  /** The name of the choice that filters nothing out. */
  anyLabel: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  value: Value | null;
  onChange(value: Value | null): void;
}

function Filter<Value extends string>(props: Props<Value>): ReactElement {
  const { title, anyLabel, options, labelOf, value, onChange } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind={value ? 'filled' : 'outlined'}
        compact
        icon="chevron-down"
        label={value ? labelOf(value) : title}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={styles.button}
      />
      {open && (
        <Overlay placement="bottom" title={title} onDismiss={() => setOpen(false)}>
          <Segmented<Value | null>
            label={title}
            options={[
              { value: null, label: anyLabel },
              ...options.map((one) => ({ value: one, label: labelOf(one) })),
            ]}
            value={value}
            onChange={(chosen) => {
              onChange(chosen);
              setOpen(false);
            }}
          />
        </Overlay>
      )}
    </>
  );
}

// Typing in the search beside it changes none of its props.
export const FilterButton = memo(Filter) as typeof Filter;

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
