import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';
import { ACTIVITY_FACTORS, type Activity, type CalorieSuggestion } from '@shared/meals/calories';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row, Stack } from '../ui/layout';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

const ACTIVITIES = Object.keys(ACTIVITY_FACTORS) as Activity[];

interface Props {
  suggestion: CalorieSuggestion;
  activity: Activity;
  onActivity(activity: Activity): void;
  /** Given while the field holds another figure. */
  onUse?(): void;
}

/** The sum behind the suggested calories. */
export function CalorieReasoning({ suggestion, activity, onActivity, onUse }: Props): ReactElement {
  const { resting, maintenance, adjustment, restraint, calories } = suggestion;
  const lines = [
    [t('calories.resting'), '', resting],
    [t('calories.activity'), '+', maintenance - resting],
    [t('calories.goal'), adjustment < 0 ? '−' : '+', Math.abs(adjustment)],
  ] as const;
  return (
    <Card title={t('calories.suggested', { kcal: calories })}>
      <Stack>
        {lines.map(
          ([label, sign, kcal]) =>
            kcal !== 0 && (
              <Row key={label} spread accessible>
                <Text variant="small" color="muted">
                  {label}
                </Text>
                <Text variant="small">{sign + t('meal.kcal', { kcal })}</Text>
              </Row>
            ),
        )}
        <Text variant="caption" color="muted">
          {t(`calories.${restraint ?? 'estimate'}`)}
        </Text>
      </Stack>
      <Text variant="label" aria-hidden>
        {t('calories.exercise')}
      </Text>
      <Segmented
        label={t('calories.exercise')}
        options={ACTIVITIES.map((value) => ({ value, label: t(`calories.${value}`) }))}
        value={activity}
        onChange={onActivity}
      />
      {onUse && <Button kind="outlined" compact label={t('calories.use')} onPress={onUse} />}
    </Card>
  );
}
