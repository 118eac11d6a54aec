import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { GoalBar } from '@/components/goals/GoalBar';
import { GoalFigures } from '@/components/goals/GoalFigures';
import { GoalMenu } from '@/components/goals/GoalMenu';
import { GoalStatusLine } from '@/components/goals/GoalStatusLine';
import { MilestoneList } from '@/components/goals/MilestoneList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WeightChart } from '@/components/weight/WeightChart';
import { useGoal, useGoalStatus } from '@/hooks/useGoals';
import { useHistory, useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { headlineOf } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { goalChartSpec } from '@shared/goals/chartSpec';
import type { Goal, Saved } from '@shared/records/types';

function GoalDetail({ goal }: { goal: Saved<Goal> }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  const history = useHistory();
  const status = useGoalStatus(goal.data);
  const spec = useMemo(() => goalChartSpec(goal.data, status, today), [goal, status, today]);
  return (
    <Screen
      kind="page"
      title={t('goal.title')}
      onBack={navigation.goBack}
      headerAction={
        <>
          <Button
            kind="plain"
            compact
            label={t('common.edit')}
            onPress={() => navigation.navigate('GoalEditor', { goalId: goal.id })}
          />
          <GoalMenu goal={goal} />
        </>
      }
    >
      <Card>
        <Text variant="display">{headlineOf(goal.data, status, unit)}</Text>
        <GoalBar goal={goal.data} status={status} />
        {goal.data.active || status.result ? (
          <GoalStatusLine goal={goal} status={status} />
        ) : (
          <Text variant="small" color="muted">
            {t('goal.notActive')}
          </Text>
        )}
      </Card>
      <Card>
        <WeightChart history={history} spec={spec} targetKg={goal.data.targetKg} />
      </Card>
      <GoalFigures goal={goal.data} status={status} />
      {status.milestones.length > 0 && <MilestoneList milestones={status.milestones} />}
    </Screen>
  );
}

export function GoalDetailScreen({
  route,
  navigation,
}: RouteProps<'GoalDetail'>): ReactElement | null {
  const goal = useGoal(route.params.goalId);
  useEffect(() => {
    if (!goal) navigation.goBack();
  }, [goal, navigation]);
  return goal ? <GoalDetail goal={goal} /> : null;
}
