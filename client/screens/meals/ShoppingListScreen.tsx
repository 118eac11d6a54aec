import { useMemo, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { DisclaimerBanner } from '@/components/plans/DisclaimerBanner';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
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
  const aisles = useMemo(() => (read.data ? aislesOf(read.data.data) : []), [read.data]);

  function tick(food: string, checked: boolean): void {
    const foods = checked ? [...ticked, food] : ticked.filter((other) => other !== food);
    void dispatch(savePreferences({ basket: { planId, foods } }));
  }

  return (
    <Screen kind="page" isList title={t('shopping.title')} onBack={navigation.goBack}>
      <FlatList
        data={aisles}
        keyExtractor={({ aisle }) => aisle}
        initialNumToRender={1}
        contentContainerStyle={screenStyles.content}
        ListHeaderComponent={read.isError ? <ReadFailure of={read} /> : <DisclaimerBanner />}
        renderItem={({ item: { aisle, items } }) => (
          <Card title={aisle}>
            <View>
              {items.map(({ food, amount }) => (
                <CheckRow
                  key={food}
                  label={`${food}: ${amount}`}
                  checked={ticked.includes(food)}
                  onChange={(checked) => tick(food, checked)}
                />
              ))}
            </View>
          </Card>
        )}
      />
    </Screen>
  );
}
