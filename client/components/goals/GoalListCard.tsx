import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useGoalStatus } from '@/hooks/useGoals';
import { useUnit } from '@/hooks/useStore';
import { headlineOf, neededRateText, resultText, timeLeftText } from '@/lib/goalText';
import type { Goal, Saved } from '@shared/records/types';

import { Card } from '../ui/Card';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GoalBar } from './GoalBar';
import { GoalMenu } from './GoalMenu';

export function GoalListCard({ goal }: { goal: Saved<Goal> }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const status = useGoalStatus(goal.data);
  const details = [
    timeLeftText(status),
    status.neededKgPerWeek !== null && neededRateText(status.neededKgPerWeek, unit),
    status.result && resultText(status.result, unit),
  ];
  return (
    <Card edged>
      <Row top>
        <Touchable
          role="button"
          onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
          style={styles.summary}
        >
          <Text variant="heading">{headlineOf(goal.data, status, unit)}</Text>
          <Text variant="small" color="muted">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Touchable>
        <GoalMenu goal={goal} />
      </Row>
      {!status.result && <GoalBar goal={goal.data} status={status} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1, gap: space.xs } });
