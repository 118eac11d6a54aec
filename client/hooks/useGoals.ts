import { useMemo } from 'react';

import { activeGoalOf } from '@shared/goals/settle';
import { goalStatus, type GoalStatus } from '@shared/goals/status';
import type { Goal, Saved } from '@shared/records/types';

import { useAppSelector, useHistory, useUnit } from './useStore';
import { useToday } from './useToday';

export function useGoals(): readonly Saved<Goal>[] {
  return useAppSelector((state) => state.records.goals);
}

export function useGoal(id: string | undefined): Saved<Goal> | undefined {
  return useAppSelector((state) => state.records.goals.find((goal) => goal.id === id));
}

export function useActiveGoal(): Saved<Goal> | null {
  return useAppSelector((state) => activeGoalOf(state.records.goals));
}

export function useGoalStatus(goal: Goal): GoalStatus {
  const history = useHistory();
  const today = useToday();
  const unit = useUnit();
  return useMemo(() => goalStatus(goal, history, today, unit), [goal, history, today, unit]);
}
