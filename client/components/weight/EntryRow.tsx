import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import type { SavedEntry } from '@/lib/database/weightEntries';
import { formatNearDay, formatTime, formatWeight } from '@/lib/format';
import { wallClockAt, type Day } from '@shared/days';
import { weighInOf } from '@shared/weight/history';
import type { Unit } from '@shared/weight/units';

import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { EntryThumbnail } from './EntryThumbnail';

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
      {(entry.photoFile ?? photoRemoteKey) && <EntryThumbnail entry={entry} />}
      <Stack grow>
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
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});
