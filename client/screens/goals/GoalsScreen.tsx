import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { GoalListCard } from '@/components/goals/GoalListCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/layout';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { useGoals } from '@/hooks/useGoals';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { Goal } from '@shared/records/types';

const GROUPS = ['active', 'other', 'achieved'] as const;

function groupOf(goal: Goal): (typeof GROUPS)[number] {
  return goal.achievedAt ? 'achieved' : goal.active ? 'active' : 'other';
}

export function GoalsScreen({ navigation }: RouteProps<'Goals'>): ReactElement {
  const goals = [...useGoals()].sort((a, b) => b.data.startDate.localeCompare(a.data.startDate));
  const sections = GROUPS.map((key) => ({
    key,
    data: goals.filter((goal) => groupOf(goal.data) === key),
  })).filter(({ data }) => data.length > 0);
  return (
    <Screen
      kind="page"
      isList={goals.length > 0}
      title={t('goals.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label={t('goals.set')}
          onPress={() => navigation.navigate('GoalEditor')}
        />
      }
    >
      {goals.length > 0 ? (
        <SectionList
          sections={sections}
          windowSize={5}
          renderSectionHeader={({ section }) => (
            <SectionLabel>{t(`goals.${section.key}`)}</SectionLabel>
          )}
          renderItem={({ item }) => <GoalListCard goal={item} />}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={screenStyles.content}
        />
      ) : (
        <EmptyState art="flag" title={t('goals.emptyTitle')} message={t('home.goalInvitation')} />
      )}
    </Screen>
  );
}
