import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { space } from '@/constants/theme';
import { useGoalStatus } from '@/hooks/useGoals';
import { useUnit } from '@/hooks/useStore';
import { formatDay, formatWeight } from '@/lib/format';
import { headlineOf, milestoneDayText, neededRateText, timeLeftText } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import { dayOfDate } from '@shared/days';
import type { Goal, Saved } from '@shared/records/types';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Stat, StatGrid } from '../ui/Stat';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GoalBar } from './GoalBar';
import { GoalStatusLine } from './GoalStatusLine';

export function ActiveGoalCard({ goal }: { goal: Saved<Goal> }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const status = useGoalStatus(goal.data);
  const next = status.milestones.find(({ basis }) => basis !== 'reached');
  return (
    <Card style={{ gap: space.lg }}>
      <Touchable
        role="button"
        accessibilityHint={t('goal.openHint')}
        onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      >
        <Stack>
          <Row spread>
            <Text variant="section" color="muted">
              {status.result ? timeLeftText(status) : t('goal.yours')}
            </Text>
            <Icon name="chevron-right" color="muted" />
          </Row>
          <Text variant="display">{headlineOf(goal.data, status, unit)}</Text>
        </Stack>
      </Touchable>
      <GoalBar goal={goal.data} status={status} />
      {!status.result && (
        <StatGrid>
          <Stat
            label={t(status.kind === 'hold' ? 'goal.until' : 'goal.by', {
              day: formatDay(dayOfDate(goal.data.targetDate)),
            })}
            value={timeLeftText(status)}
            detail={
              status.neededKgPerWeek === null
                ? undefined
                : neededRateText(status.neededKgPerWeek, unit)
            }
          />
          {next && (
            <Stat
              label={t('milestone.next')}
              value={formatWeight(next.kg, unit)}
              detail={next.day === null ? undefined : milestoneDayText(next)}
            />
          )}
          {status.kind === 'hold' && status.averageKg !== null && (
            <Stat label={t('chart.average')} value={formatWeight(status.averageKg, unit)} />
          )}
        </StatGrid>
      )}
      <GoalStatusLine goal={goal} status={status} />
    </Card>
  );
}
