import { useState } from 'react';

import { numberMessage } from '@/lib/format';
import { t } from '@/lib/i18n';
import { savePreferences } from '@/store/preferences';
import type { MealAnswers } from '@/store/preferencesSlice';
import { directionOf } from '@shared/goals/course';
import { goalStatus } from '@shared/goals/status';
import { CALORIES_RULE, parseCalories, suggestCalories } from '@shared/meals/calories';
import { MAX_FREE_TEXT_LENGTH, type MealPlanRequest } from '@shared/meals/request';

import { useFields, type Fields } from './useFields';
import { useActiveGoal } from './useGoals';
import { useAppDispatch, useAppSelector, useHistory, useUnit } from './useStore';
import { useToday } from './useToday';

/** The pace assumed for a goal whose date has passed. */
const OVERDUE_KG_PER_WEEK = 0.25;

interface MealFields extends Fields<MealAnswers> {
  suggestion: ReturnType<typeof suggestCalories>;
  /** What was typed, or else the suggestion. */
  calories: string;
  errors: { calories?: string; freeText?: string };
  /** Remembers the answers and returns the request, or null after showing what is wrong. */
  submit(): MealPlanRequest | null;
}

export function useMealFields(): MealFields {
  const dispatch = useAppDispatch();
  const history = useHistory();
  const today = useToday();
  const unit = useUnit();
  const goal = useActiveGoal()?.data;
  const profile = useAppSelector((state) => state.records.profile?.data);
  const fields = useFields(useAppSelector((state) => state.preferences.mealAnswers));
  const [submitted, setSubmitted] = useState(false);
  const { values } = fields;

  const status = goal && goalStatus(goal, history, today, unit);
  const underWay = goal && status && status.kind !== 'hold' && status.remaining > 0;
  const suggestion = suggestCalories({
    profile: profile ?? { heightCm: null, birthYear: null, sex: null },
    weightKg: history.at(-1)?.kg,
    activity: values.activity,
    today,
    goal: underWay
      ? {
          targetKg: goal.targetKg,
          kgPerWeek: status.neededKgPerWeek ?? directionOf(goal) * OVERDUE_KG_PER_WEEK,
        }
      : null,
  });
  const calories =
    values.typedCalories ?? (typeof suggestion === 'string' ? '' : String(suggestion.calories));
  const parsed = parseCalories(calories);
  const freeText = values.freeText.trim();
  const tooLong = freeText.length > MAX_FREE_TEXT_LENGTH;

  return {
    ...fields,
    suggestion,
    calories,
    errors: {
      calories:
        submitted && !parsed.ok ? numberMessage(parsed.problem, CALORIES_RULE, 'kcal') : undefined,
      freeText: tooLong ? t('plan.tooLong', { max: MAX_FREE_TEXT_LENGTH }) : undefined,
    },
    submit() {
      setSubmitted(true);
      if (!parsed.ok || tooLong) return null;
      void dispatch(savePreferences({ mealAnswers: values }));
      const restrictions = freeText ? [...values.presets, freeText] : values.presets;
      return { calories: parsed.value, restrictions, budget: values.budget };
    },
  };
}
