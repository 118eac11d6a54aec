import { useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { DisclaimerBanner } from '@/components/plans/DisclaimerBanner';
import { CheckRow } from '@/components/ui/CheckRow';
import { SectionLabel } from '@/components/ui/layout';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { useMealPlan } from '@/hooks/useMealPlan';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { aislesOf } from '@/lib/mealText';
import type { RouteProps } from '@/navigation/routes';
import { savePreferences } from '@/store/preferences';

export function ShoppingListScreen({
  route,
  navigation,
}: RouteProps<'ShoppingList'>): ReactElement {
  const { planId } = route.params;
  const dispatch = useAppDispatch();
  const read = useMealPlan(planId);
  const basket = useAppSelector((state) => state.preferences.basket);
  const ticked = basket.planId === planId ? basket.foods : [];
  const sections = useMemo(
    () =>
      (read.data ? aislesOf(read.data.data) : []).map(({ aisle, items }) => ({
        key: aisle,
        data: items,
      })),
    [read.data],
  );

  function tick(food: string, checked: boolean): void {
    const foods = checked ? [...ticked, food] : ticked.filter((other) => other !== food);
    void dispatch(savePreferences({ basket: { planId, foods } }));
  }

  return (
    <Screen kind="page" isList title={t('shopping.title')} onBack={navigation.goBack}>
      <SectionList
        sections={sections}
        extraData={basket}
        keyExtractor={({ food }) => food}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={[screenStyles.content, { gap: 0 }]}
        ListHeaderComponent={read.isError ? <ReadFailure of={read} /> : <DisclaimerBanner />}
        renderSectionHeader={({ section }) => <SectionLabel>{section.key}</SectionLabel>}
        renderItem={({ item: { food, amount } }) => (
          <CheckRow
            label={`${food}: ${amount}`}
            checked={ticked.includes(food)}
            onChange={(checked) => tick(food, checked)}
          />
        )}
      />
    </Screen>
  );
}
