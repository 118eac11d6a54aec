import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/lib/i18n';
import { macrosText, mealFacts, type PlanMeal } from '@/lib/mealText';

import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/layout';
import { Steps } from '../ui/Steps';
import { Text } from '../ui/Text';

interface Props {
  meal: PlanMeal;
  swap: Pick<ButtonProps, 'onPress' | 'busy' | 'disabled'> | null;
}

export function MealCard({ meal, swap }: Props): ReactElement {
  const [showsMethod, setShowsMethod] = useState(false);
  return (
    <Card edged>
      <Stack>
        <Text variant="caption" color="accentText">
          {mealFacts(meal)}
        </Text>
        <Text variant="heading" level={2}>
          {meal.name}
        </Text>
        {meal.macros && (
          <Text variant="caption" color="muted">
            {macrosText(meal.macros)}
          </Text>
        )}
      </Stack>
      <Stack gap="sm">
        {meal.items.map(({ food, portion, kcal }, index) => (
          <Row key={index} top accessible>
            <View style={styles.food}>
              <Text variant="small">{food}</Text>
              <Text variant="caption" color="muted">
                {portion}
              </Text>
            </View>
            <Text variant="small" color="muted">
              {t('meal.kcal', { kcal })}
            </Text>
          </Row>
        ))}
      </Stack>
      {showsMethod && meal.method && <Steps steps={meal.method} />}
      <Row wrap>
        {meal.method && (
          <Button
            kind="outlined"
            compact
            icon={showsMethod ? 'chevron-up' : 'chevron-down'}
            label={t(showsMethod ? 'meal.hideMethod' : 'meal.method')}
            onPress={() => setShowsMethod(!showsMethod)}
            style={styles.action}
          />
        )}
        {swap && (
          <Button
            kind="outlined"
            compact
            icon="repeat"
            label={t('plan.swap')}
            {...swap}
            style={styles.action}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ food: { flex: 1 }, action: { flexGrow: 1 } });
