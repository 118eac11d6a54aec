import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { formatNearDay, formatTime, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { wallClockAt, type Day } from '@shared/days';
import { weighInOf } from '@shared/weight/history';
import type { Unit } from '@shared/weight/units';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface Props {
  entry: SavedEntry;
  unit: Unit;
  today: Day;
}

export const EntryRow = memo(function EntryRow({ entry, unit, today }: Props): ReactElement {
  const navigation = useNavigation();
  const { day, time, kg } = weighInOf(entry.id, entry.data);
  const { note, utcOffsetMin, photoRemoteKey } = entry.data;
  return (
    <Card edged style={styles.row} onPress={() => navigation.navigate('LogWeight', { entry })}>
      <Row spread wrap gap="xs">
        <Text variant="subheading">{formatWeight(kg, unit)}</Text>
        <Text variant="small" color="muted">
          {`${formatNearDay(day, today)}, ${formatTime(wallClockAt(time, utcOffsetMin).time)}`}
        </Text>
      </Row>
      {note && (
        <Text variant="small" color="muted" numberOfLines={2}>
          {note}
        </Text>
      )}
      {(entry.photoFile ?? photoRemoteKey) && (
        <Row gap="xs">
          <Icon name="image" size={14} />
          <Text variant="caption" color="muted">
            {t('photo.label')}
          </Text>
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ row: { gap: space.xs, paddingVertical: space.md } });
