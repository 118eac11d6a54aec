import type { ReactElement } from 'react';

import { useUnit } from '@/hooks/useStore';
import { formatWeight } from '@/lib/format';
import { milestoneDayText } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import type { Milestone } from '@shared/goals/milestones';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

export function MilestoneList({ milestones }: { milestones: readonly Milestone[] }): ReactElement {
  const unit = useUnit();
  const next = milestones.find(({ basis }) => basis !== 'reached');
  return (
    <Card title={t('milestone.title')}>
      {milestones.map((milestone) => {
        const reached = milestone.basis === 'reached';
        return (
          <Row key={milestone.kg} accessible>
            <Icon
              name={milestone.isTarget ? 'flag' : reached ? 'check-circle' : 'circle'}
              color={reached ? 'doneText' : milestone === next ? 'accent' : 'outline'}
            />
            <Row grow spread wrap gap="xs">
              <Text variant="label">{formatWeight(milestone.kg, unit)}</Text>
              <Text variant="small" color={reached ? 'doneText' : 'muted'}>
                {milestoneDayText(milestone)}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Card>
  );
}
