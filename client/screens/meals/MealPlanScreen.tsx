import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MenuDay } from '@/components/meals/MenuDay';
import { GenerationNotice } from '@/components/plans/GenerationNotice';
import { PlanNotes } from '@/components/plans/PlanNotes';
import { ReportButton } from '@/components/plans/ReportButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Row } from '@/components/ui/layout';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useAction } from '@/hooks/useAction';
import { useGeneration } from '@/hooks/useGeneration';
import { useMealPlan } from '@/hooks/useMealPlan';
import { useAppDispatch } from '@/hooks/useStore';
import { sharePdf } from '@/lib/device/sharePdf';
import { t } from '@/lib/i18n';
import { mealPlanDocument } from '@/lib/pdf/mealPlanDocument';
import type { RouteProps } from '@/navigation/routes';
import { deleteMealPlan } from '@/store/mealPlans';
import { mealPlanSchema, type SavedMealPlan } from '@shared/meals/mealPlan';

/** The menu and the rules that it had to keep, without the user's own words or health. */
function reportable({
  calories,
  budget,
  days,
  madeWith,
  preferences,
}: SavedMealPlan): Record<string, unknown> {
  return {
    calories,
    budget,
    madeWith,
    diets: preferences?.diets,
    exclusions: preferences?.exclusions,
    days,
  };
}

export function MealPlanScreen({ route, navigation }: RouteProps<'MealPlan'>): ReactElement {
  const { planId } = route.params;
  const dispatch = useAppDispatch();
  const read = useMealPlan(planId);
  const generation = useGeneration();
  const exporting = useAction();
  const deleting = useAction();
  const [day, setDay] = useState(1);
  const plan = read.data?.data;
  const complete = useMemo(() => mealPlanSchema.safeParse(plan).data, [plan]);
  const menu = plan?.days[day - 1];

  useEffect(() => {
    if (read.data === null) navigation.popTo('Tabs');
  }, [navigation, read.data]);

  return (
    <Screen
      kind="page"
      title={plan ? t('meals.planTitle', { kcal: plan.calories }) : t('recordType.mealPlan')}
      onBack={navigation.goBack}
      footer={
        plan && (
          <>
            <GenerationNotice of={generation} />
            {exporting.failure && <Banner tone="error" text={t('meals.exportFailed')} />}
            {deleting.failure && <Banner tone="error" text={t('common.changeFailed')} />}
            <Row wrap>
              {complete && (
                <Button
                  kind="outlined"
                  compact
                  label={t('shopping.title')}
                  onPress={() => navigation.navigate('ShoppingList', { planId })}
                  style={styles.action}
                />
              )}
              <Button
                compact
                icon="share"
                label={t('meals.export')}
                busy={exporting.busy}
                onPress={() =>
                  void exporting.run(() => sharePdf(mealPlanDocument(plan), 'meal-plan.pdf'))
                }
                style={styles.action}
              />
            </Row>
          </>
        )
      }
    >
      <ReadFailure of={read} />
      {plan && menu && (
        <>
          <PlanNotes notes={plan} />
          <Segmented
            joined
            label={t('meal.days')}
            options={plan.days.map((_, index) => ({
              value: index + 1,
              label: t('meal.dayTab', { day: index + 1 }),
            }))}
            value={day}
            onChange={setDay}
          />
          <MenuDay planId={planId} menu={menu} generation={complete ? generation : null} />
          <ReportButton kind="mealPlan" plan={reportable(plan)} />
          <DeleteButton
            label={t('meals.delete')}
            question={t('meals.deleteQuestion')}
            consequence={t('meals.deleteConsequence')}
            onDelete={() => void deleting.run(() => dispatch(deleteMealPlan(planId)))}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
