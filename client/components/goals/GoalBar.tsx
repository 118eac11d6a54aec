import type { ReactElement } from 'react';

import { useUnit } from '@/hooks/useStore';
import { formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { GoalStatus } from '@shared/goals/status';
import type { Goal } from '@shared/records/types';

import { Row, Stack } from '../ui/layout';
import { percentOf, ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { HoldBand } from './HoldBand';

/** The way from start to target, notched at each milestone. A hold goal has a band instead. */
export function GoalBar({ goal, status }: { goal: Goal; status: GoalStatus }): ReactElement {
  const unit = useUnit();
  if (status.kind === 'hold') {
    return <HoldBand targetKg={goal.targetKg} averageKg={status.averageKg} />;
  }
  const notches = status.milestones
    .filter(({ isTarget }) => !isTarget)
    .map(({ kg }) => (kg - goal.startKg) / (goal.targetKg - goal.startKg));
  return (
    <Stack>
      <ProgressBar label={t('goal.bar')} fraction={status.progress} notches={notches} />
      <Row spread wrap gap="xs">
        <Text variant="caption" color="muted">
          {t('goal.from', { weight: formatWeight(goal.startKg, unit) })}
        </Text>
        <Text variant="caption">{`${percentOf(status.progress)}%`}</Text>
        <Text variant="caption" color="muted">
          {t('goal.to', { weight: formatWeight(goal.targetKg, unit) })}
        </Text>
      </Row>
    </Stack>
  );
}
