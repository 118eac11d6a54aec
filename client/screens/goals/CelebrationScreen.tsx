import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Confetti } from '@/components/goals/Confetti';
import { GoalBar } from '@/components/goals/GoalBar';
import { NextGoalOffer } from '@/components/goals/NextGoalOffer';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Stat, StatGrid } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useGoal, useGoalStatus } from '@/hooks/useGoals';
import { useUnit } from '@/hooks/useStore';
import { haptics } from '@/lib/device/haptics';
import { formatChange, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import type { Goal } from '@shared/records/types';

function Achievement({ goal }: { goal: Goal }): ReactElement {
  const unit = useUnit();
  const status = useGoalStatus(goal);
  const { change = 0, days = 0 } = status.result ?? {};
  return (
    <>
      <Text color="muted" centered>
        {t('celebration.message', { target: formatWeight(goal.targetKg, unit) })}
      </Text>
      <Card>
        <GoalBar goal={goal} status={status} />
        <StatGrid>
          <Stat label={t('celebration.change')} value={formatChange(change, unit)} />
          <Stat
            label={t('celebration.time')}
            value={t('days.days', { count: Math.max(1, days) })}
          />
        </StatGrid>
      </Card>
    </>
  );
}

export function CelebrationScreen({ route, navigation }: RouteProps<'Celebration'>): ReactElement {
  const goal = useGoal(route.params.goalId);
  useEffect(() => haptics.succeed(), []);
  return (
    <Screen
      kind="page"
      onClose={navigation.goBack}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.medal}>
        <Confetti />
        <IconTile name="award" size={96} />
      </View>
      <Text variant="display" level={1} centered>
        {t('celebration.title')}
      </Text>
      {goal && <Achievement goal={goal.data} />}
      <NextGoalOffer onChoose={(hold) => navigation.replace('GoalEditor', { hold })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ medal: { alignItems: 'center', paddingVertical: space.xl } });
