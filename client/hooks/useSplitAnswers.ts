import { useState } from 'react';

import { numberMessage } from '@/lib/format';
import { t } from '@/lib/i18n';
import { savePreferences } from '@/store/preferences';
import type { SplitAnswers } from '@/store/preferencesSlice';
import { kindOf, type GoalKind } from '@shared/goals/course';
import {
  equipmentAtHand,
  INJURIES_MAX_LENGTH,
  MINUTES_PER_SESSION,
  type SplitRequest,
  type TrainingGoal,
} from '@shared/splits/request';
import { parseTypedNumber } from '@shared/typedNumber';

import { useFields, type Fields } from './useFields';
import { useActiveGoal } from './useGoals';
import { useAppDispatch, useAppSelector } from './useStore';

const QUESTIONS = [
  'goal',
  'location',
  'equipment',
  'days',
  'minutes',
  'experience',
  'injuries',
] as const;
export type Question = (typeof QUESTIONS)[number];

const TRAINING_GOAL: Record<GoalKind, TrainingGoal> = {
  lose: 'lose_fat',
  gain: 'gain_muscle',
  hold: 'general_fitness',
};
const MINUTES_RULE = { ...MINUTES_PER_SESSION, decimals: 0 };

export interface SplitForm extends Fields<SplitAnswers> {
  question: Question;
  position: number;
  total: number;
  /** What is wrong with the answer to this question. */
  error?: string;
  back(): void;
  /** Remembers the answers and moves on. After the last question it returns the request instead. */
  next(): SplitRequest | null;
}

export function useSplitAnswers(): SplitForm {
  const dispatch = useAppDispatch();
  const remembered = useAppSelector((state) => state.preferences.splitAnswers);
  const active = useActiveGoal();
  // A weight goal that is new since the last answers speaks louder than they do.
  const fromGoal = active && !active.data.achievedAt && active.id !== remembered.weightGoalId;
  const fields = useFields<SplitAnswers>(
    fromGoal
      ? { ...remembered, goal: TRAINING_GOAL[kindOf(active.data)], weightGoalId: active.id }
      : remembered,
  );
  const [position, setPosition] = useState(0);
  const [refused, setRefused] = useState(false);
  const { values } = fields;

  const questions = QUESTIONS.filter((name) => name !== 'equipment' || values.location !== 'gym');
  const question = questions[position] ?? 'goal';
  const minutes = parseTypedNumber(values.minutes, MINUTES_RULE);
  const injuries = values.injuries.trim();
  const errors: Partial<Record<Question, string>> = {
    minutes: minutes.ok ? undefined : numberMessage(minutes.problem, MINUTES_RULE),
    injuries:
      injuries.length > INJURIES_MAX_LENGTH
        ? t('plan.tooLong', { max: INJURIES_MAX_LENGTH })
        : undefined,
  };

  return {
    ...fields,
    question,
    position,
    total: questions.length,
    error: refused ? errors[question] : undefined,
    back: () => setPosition(Math.max(0, position - 1)),
    next() {
      setRefused(errors[question] !== undefined);
      if (errors[question]) return null;
      void dispatch(savePreferences({ splitAnswers: values }));
      if (question !== 'injuries' || !minutes.ok) {
        setPosition(position + 1);
        return null;
      }
      const { goal, location, daysPerWeek, experience, equipment } = values;
      const request = {
        goal,
        location,
        daysPerWeek,
        experience,
        injuries,
        equipment,
        minutesPerSession: minutes.value,
      };
      return {
        ...request,
        equipment: location === 'gym' ? undefined : [...equipmentAtHand(request)],
      };
    },
  };
}
