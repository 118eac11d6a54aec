import { useState, type ReactElement } from 'react';

import type { Generation } from '@/hooks/useGeneration';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { dayKcal, macrosText, type PlanDay } from '@/lib/mealText';
import { reviseMealPlan } from '@/store/mealPlans';
import { toastShown } from '@/store/toastsSlice';

import { Button, type ButtonProps } from '../ui/Button';
import { Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { MealCard } from './MealCard';

interface Props {
  planId: string;
  menu: PlanDay;
  /** Null for a plan that lacks what the server needs to change it. */
  generation: Generation | null;
}

export function MenuDay({ planId, menu, generation }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [revised, setRevised] = useState<number>();
  const { day, meals, macros } = menu;

  function control(mealIndex?: number): Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'> | null {
    if (!generation) return null;
    return {
      busy: generation.busy && revised === mealIndex,
      disabled: !generation.online,
      onPress() {
        if (generation.busy) return;
        setRevised(mealIndex);
        generation.start(async (signal) => {
          await dispatch(reviseMealPlan(planId, { day, mealIndex }, signal));
          dispatch(toastShown(t(mealIndex === undefined ? 'meal.redone' : 'meal.swapped')));
        });
      },
    };
  }

  const redo = control();
  return (
    <>
      <Stack accessible>
        <Text variant="subheading">{t('meal.dayTotal', { day, kcal: dayKcal(menu) })}</Text>
        {macros && (
          <Text variant="small" color="muted">
            {macrosText(macros)}
          </Text>
        )}
      </Stack>
      {meals.map((meal, index) => (
        <MealCard key={`${day} ${index}`} meal={meal} swap={control(index)} />
      ))}
      {redo && <Button kind="outlined" icon="refresh-cw" label={t('meal.redo')} {...redo} />}
    </>
  );
}
