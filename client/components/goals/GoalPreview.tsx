import type { ReactElement } from 'react';

import { formatAmount, formatDay, formatWeight } from '@/lib/format';
import { neededRateText } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import type { Day } from '@shared/days';
import type { GoalQuestion } from '@shared/goals/advice';
import type { GoalKind } from '@shared/goals/course';
import { neededKgPerWeek } from '@shared/goals/status';
import { displayedChange } from '@shared/weight/units';

import { Card } from '../ui/Card';
import { Stat, StatGrid } from '../ui/Stat';
import { Text } from '../ui/Text';
import { BmiStat } from '../weight/BmiStat';

interface Props {
  question: GoalQuestion;
  kind: GoalKind;
  targetDay: Day | null;
}

/** What the goal being typed would ask of the user. */
export function GoalPreview({ question, kind, targetDay }: Props): ReactElement {
  const { currentKg, targetKg, today, unit } = question;
  const days = (targetDay ?? today) - today;
  const rate = kind === 'hold' ? null : neededKgPerWeek(currentKg, targetKg, days);
  return (
    <Card edged>
      <Text variant="title" aria-live="polite">
        {t(`goal.${kind}`, {
          target: formatWeight(targetKg, unit),
          amount: formatAmount(displayedChange(currentKg, targetKg, unit), unit),
        })}
      </Text>
      {(days > 0 || question.body.heightCm !== null) && (
        <StatGrid>
          {days > 0 && (
            <Stat
              label={t(kind === 'hold' ? 'goal.until' : 'goal.by', {
                day: formatDay(today + days),
              })}
              value={t('goal.daysLeft', { count: days })}
              detail={rate === null ? undefined : neededRateText(rate, unit)}
            />
          )}
          <BmiStat label={t('editor.bmiAtTarget')} weightKg={targetKg} />
        </StatGrid>
      )}
    </Card>
  );
}
