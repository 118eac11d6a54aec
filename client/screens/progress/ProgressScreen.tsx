import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel, Stack } from '@/components/ui/layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { EntryRow } from '@/components/weight/EntryRow';
import { RangeChartCard } from '@/components/weight/RangeChartCard';
import { TrendCard } from '@/components/weight/TrendCard';
import { useEntries } from '@/hooks/useEntries';
import { useHistory, useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';

export function ProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  // This tab stays mounted behind Home, where redrawing its chart would hold up a save.
  const history = useDeferredValue(useHistory());
  const { entries, failed, loadMore, retry } = useEntries();
  const logWeight = { label: t('entry.log'), onPress: () => navigation.navigate('LogWeight') };
  const summary = useMemo(
    () => (
      <Stack gap="md">
        <RangeChartCard history={history} />
        <TrendCard history={history} />
        <LinkCard
          icon="columns"
          label={t('compare.title')}
          onPress={() => navigation.navigate('PhotoCompare')}
        />
        <SectionLabel>{t('progress.entries', { count: history.length })}</SectionLabel>
      </Stack>
    ),
    [history, navigation],
  );

  if (history.length === 0) {
    return (
      <Screen kind="tab" title={t('tabs.Progress')}>
        <EmptyState
          art="chart"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        >
          <Button icon="plus" {...logWeight} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      kind="tab"
      isList
      title={t('tabs.Progress')}
      headerAction={<Button kind="plain" compact icon="plus" {...logWeight} />}
    >
      <FlatList
        data={entries}
        renderItem={({ item }) => <EntryRow entry={item} unit={unit} today={today} />}
        initialNumToRender={2}
        windowSize={7}
        onEndReached={loadMore}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={summary}
        ListFooterComponent={
          failed ? (
            <Banner
              tone="error"
              text={t('progress.readFailed')}
              action={{ label: t('common.tryAgain'), onPress: retry }}
            />
          ) : null
        }
      />
    </Screen>
  );
}
