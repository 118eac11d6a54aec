import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stack } from '@/components/ui/layout';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLiveRead } from '@/hooks/useLiveRead';
import { useOnline } from '@/hooks/useOnline';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import { requestText } from '@/lib/mealText';
import { loadMealPlanSummaries } from '@/store/mealPlans';
import { localDayAt } from '@shared/days';

export function MealsScreen(): ReactElement {
  const navigation = useNavigation();
  const online = useOnline();
  const read = useLiveRead('mealPlans', ['mealPlan'], loadMealPlanSummaries);
  return (
    <Screen
      kind="tab"
      isList
      title={t('tabs.Meals')}
      footer={
        <>
          {!online && <Banner icon="wifi-off" text={t('plan.offline')} />}
          <Button
            icon="plus"
            label={t('meals.new')}
            onPress={() => navigation.navigate('MealPlanForm')}
          />
        </>
      }
    >
      <FlatList
        data={read.data}
        contentContainerStyle={screenStyles.content}
        ListEmptyComponent={
          read.data ? (
            <EmptyState
              art="bowl"
              title={t('meals.emptyTitle')}
              message={t('meals.emptyMessage')}
            />
          ) : (
            <ReadFailure of={read} />
          )
        }
        renderItem={({ item: { id, data } }) => (
          <Card edged onPress={() => navigation.navigate('MealPlan', { planId: id })}>
            <Stack>
              <Text variant="heading">{t('meals.planTitle', { kcal: data.calories })}</Text>
              <Text variant="small" color="muted" numberOfLines={2}>
                {requestText(data)}
              </Text>
              <Text variant="caption" color="muted">
                {t('meals.made', { day: formatDay(localDayAt(Date.parse(data.createdAt))) })}
              </Text>
            </Stack>
          </Card>
        )}
      />
    </Screen>
  );
}
