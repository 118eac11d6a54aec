import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { size, space } from '@/constants/theme';
import type { ItemErrors, ItemField, TypedItem } from '@/hooks/useSheetFields';
import { useUnit } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { exerciseName } from '@/lib/workoutText';
import { exerciseById } from '@shared/exercises';

import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface Props {
  items: TypedItem[];
  item: TypedItem;
  errors?: ItemErrors;
  onChange(items: TypedItem[]): void;
}

/** One exercise in the sheet editor, with the controls that move or remove it. */
export function ItemEditor({ items, item, errors, onChange }: Props): ReactElement {
  const unit = useUnit();
  const name = exerciseName(item.exerciseId);
  const index = items.indexOf(item);
  const others = items.filter((other) => other !== item);
  const placeAt = (position: number, placed = item): void =>
    onChange([...others.slice(0, position), placed, ...others.slice(position)]);
  const labels: [ItemField, string][] = [
    ['sets', t('sheet.sets')],
    ['reps', t(`sheet.${exerciseById(item.exerciseId)?.measure ?? 'reps'}`)],
    ['loadKg', t('sheet.load', { unit })],
    ['restSec', t('sheet.rest')],
  ];

  return (
    <Card edged>
      <Row wrap gap="xs">
        <ExerciseThumbnail exerciseId={item.exerciseId} size={size.thumbnail} />
        <Text variant="subheading" level={2} style={styles.name}>
          {name}
        </Text>
        <Row gap="xs" style={styles.controls}>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              label={t('sheet.moveUp', { name })}
              onPress={() => placeAt(index - 1)}
            />
          )}
          {index < others.length && (
            <IconButton
              icon="arrow-down"
              label={t('sheet.moveDown', { name })}
              onPress={() => placeAt(index + 1)}
            />
          )}
          <IconButton
            icon="trash-2"
            label={t('sheet.remove', { name })}
            onPress={() => onChange(others)}
          />
        </Row>
      </Row>
      <Row wrap top>
        {labels.map(([field, label]) => (
          <TextField
            key={field}
            label={label}
            selectTextOnFocus
            inputMode={field === 'loadKg' ? 'decimal' : 'numeric'}
            value={item[field]}
            onChangeText={(text) => placeAt(index, { ...item, [field]: text })}
            error={errors?.[field]}
            style={styles.field}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the controls drop below the name, rather than break its words.
  name: { flexGrow: 1, flexBasis: 104, marginLeft: space.sm },
  controls: { marginLeft: 'auto' },
  field: { flexGrow: 1, flexBasis: '40%' },
});
