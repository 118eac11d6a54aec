import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useActiveGoal } from '@/hooks/useGoals';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { markCelebrated } from '@/store/goals';

import type { StackRoutes } from './routes';

/** Screens on which nothing is being typed, so that a celebration interrupts nothing. */
const RESTING_ROUTES: readonly (keyof StackRoutes | undefined)[] = ['Tabs', 'Goals', 'GoalDetail'];

export function CelebrationTrigger({ topRoute }: { topRoute?: keyof StackRoutes }): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const goal = useActiveGoal();
  const celebrated = useAppSelector((state) => state.preferences.celebratedGoalIds);
  const catchingUp = useAppSelector((state) => state.account.owner?.catchingUp);
  const goalId =
    !catchingUp && goal?.data.achievedAt && !celebrated.includes(goal.id) ? goal.id : null;

  useEffect(() => {
    if (goalId === null || !RESTING_ROUTES.includes(topRoute)) return;
    // At launch the navigator is ready only after its children's effects have run.
    const timer = setTimeout(() => {
      void dispatch(markCelebrated(goalId));
      navigation.navigate('Celebration', { goalId });
    });
    return () => clearTimeout(timer);
  }, [dispatch, goalId, navigation, topRoute]);
  return null;
}
