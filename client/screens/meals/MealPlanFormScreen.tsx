import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CalorieReasoning } from '@/components/meals/CalorieReasoning';
import { FreeTextField } from '@/components/plans/FreeTextField';
import { Generating } from '@/components/plans/Generating';
import { GenerationNotice } from '@/components/plans/GenerationNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useGeneration } from '@/hooks/useGeneration';
import { useMealFields } from '@/hooks/useMealFields';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { generateMealPlan } from '@/store/mealPlans';
import { BUDGETS, MAX_FREE_TEXT_LENGTH, PRESET_RESTRICTIONS } from '@shared/meals/request';

export function MealPlanFormScreen({ navigation }: RouteProps<'MealPlanForm'>): ReactElement {
  const dispatch = useAppDispatch();
  const generation = useGeneration();
  const { values, setter, suggestion, calories, errors, submit } = useMealFields();
  useAndroidBack(generation.busy ? generation.cancel : null);

  function generate(): void {
    const request = submit();
    Keyboard.dismiss();
    if (!request) return;
    generation.start(async (signal) => {
      const planId = await dispatch(generateMealPlan(request, signal));
      if (!signal.aborted) navigation.replace('MealPlan', { planId });
    });
  }

  if (generation.busy) return <Generating kind="mealPlan" onCancel={generation.cancel} />;
  return (
    <Screen
      kind="form"
      title={t('meals.new')}
      onClose={navigation.goBack}
      footer={
        <>
          <GenerationNotice of={generation} />
          {errors.calories && <Banner tone="error" text={t('meals.checkCalories')} />}
          <Button
            icon="zap"
            label={t('plan.generate')}
            disabled={!generation.online}
            onPress={generate}
          />
        </>
      }
    >
      <TextField
        label={t('meals.calories')}
        prominent
        selectTextOnFocus
        inputMode="numeric"
        suffix="kcal"
        value={calories}
        onChangeText={setter('typedCalories')}
        hint={typeof suggestion === 'string' ? t(`calories.${suggestion}`) : undefined}
        error={errors.calories}
      />
      {typeof suggestion !== 'string' && (
        <CalorieReasoning
          suggestion={suggestion}
          activity={values.activity}
          onActivity={setter('activity')}
          onUse={
            calories === String(suggestion.calories)
              ? undefined
              : () => setter('typedCalories')(null)
          }
        />
      )}
      <Field label={t('meals.restrictions')}>
        <Chips
          label={t('meals.restrictions')}
          options={PRESET_RESTRICTIONS}
          labelOf={(preset) => t(`meals.${preset}`)}
          value={values.presets}
          onChange={setter('presets')}
        />
      </Field>
      <FreeTextField
        label={t('meals.freeText')}
        placeholder={t('meals.freeTextExample')}
        value={values.freeText}
        onChange={setter('freeText')}
        maxLength={MAX_FREE_TEXT_LENGTH}
        suggestions={t('meals.suggestions', { returnObjects: true })}
        error={errors.freeText}
      />
      <Field label={t('meals.budget')}>
        <Segmented
          label={t('meals.budget')}
          options={BUDGETS.map((value) => ({ value, label: t(`meals.${value}`) }))}
          value={values.budget}
          onChange={setter('budget')}
        />
      </Field>
      <Text variant="caption" color="muted">
        {t('meals.privacy')}
      </Text>
    </Screen>
  );
}
