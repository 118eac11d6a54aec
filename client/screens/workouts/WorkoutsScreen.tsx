import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ResumeCard } from '@/components/live/ResumeCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { DayHeading } from '@/components/workouts/DayHeading';
import { useSheets } from '@/hooks/useSheets';
import type { WholeSheet } from '@/lib/database/sheets';
import { t } from '@/lib/i18n';
import { sheetHeading } from '@/lib/workoutText';
import { WEEKDAYS } from '@shared/splits/split';

/** By weekday, then by name. */
function inWeekOrder(a: WholeSheet, b: WholeSheet): number {
  const position = ({ data }: WholeSheet): number =>
    WEEKDAYS.findIndex((day) => day === data.dayLabel) + 1 || WEEKDAYS.length + 1;
  return position(a) - position(b) || a.data.name.localeCompare(b.data.name);
}

export function WorkoutsScreen(): ReactElement {
  const navigation = useNavigation();
  const read = useSheets();
  return (
    <Screen
      kind="tab"
      isList
      title={t('tabs.Workouts')}
      headerAction={
        <Button
          kind="plain"
          compact
          icon="search"
          label={t('library.open')}
          onPress={() => navigation.navigate('Library')}
        />
      }
      footer={
        <Row wrap>
          <Button
            kind="outlined"
            compact
            label={t('sheet.new')}
            onPress={() => navigation.navigate('SheetEditor')}
            style={styles.action}
          />
          <Button
            compact
            label={t('split.title')}
            onPress={() => navigation.navigate('SplitQuestions')}
            style={styles.action}
          />
        </Row>
      }
    >
      <FlatList
        data={read.data && [...read.data].sort(inWeekOrder)}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={<ResumeCard />}
        ListFooterComponent={
          <LinkCard
            icon="clock"
            label={t('past.title')}
            onPress={() => navigation.navigate('PastWorkouts')}
          />
        }
        ListEmptyComponent={
          read.data ? (
            <EmptyState
              art="dumbbell"
              title={t('sheet.emptyTitle')}
              message={t('sheet.emptyMessage')}
            />
          ) : (
            <ReadFailure of={read} />
          )
        }
        renderItem={({ item: sheet }) => (
          <Card edged onPress={() => navigation.navigate('Sheet', { sheetId: sheet.id })}>
            <DayHeading {...sheetHeading(sheet)} />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
