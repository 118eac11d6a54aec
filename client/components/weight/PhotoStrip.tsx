import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { radius, space } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { formatDay } from '@/lib/format';
import { weighInOf } from '@shared/weight/history';

import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { EntryThumbnail } from './EntryThumbnail';

interface Props {
  label: string;
  entries: readonly SavedEntry[];
  chosen: SavedEntry;
  onChoose(id: string): void;
}

export function PhotoStrip({ label, entries, chosen, onChoose }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Field label={label}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label={label}
        data={entries}
        extraData={chosen}
        initialNumToRender={6}
        windowSize={3}
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item === chosen}
            onPress={() => onChoose(item.id)}
            style={[styles.choice, item === chosen && styles.chosen]}
          >
            <EntryThumbnail entry={item} />
            <Text variant="caption">{formatDay(weighInOf(item.id, item.data).day)}</Text>
          </Touchable>
        )}
      />
    </Field>
  );
}

const useStyles = paletteStyles((palette) => ({
  choice: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: palette.canvas,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
