import type { ReactElement } from 'react';

import { useUnit } from '@/hooks/useStore';
import { formatAmount, formatDay, formatRate, formatWeight } from '@/lib/format';
import { standingText, timeLeftText } from '@/lib/goalText';
import { t } from '@/lib/i18n';
import { dayOfDate } from '@shared/days';
import type { GoalStatus } from '@shared/goals/status';
import type { Goal } from '@shared/records/types';

import { Card } from '../ui/Card';
import { Stat, StatGrid } from '../ui/Stat';
import { ForecastStat } from './ForecastStat';

/** The plan on the left and what is happening on the right, pair by pair. */
export function GoalFigures({ goal, status }: { goal: Goal; status: GoalStatus }): ReactElement {
  const unit = useUnit();
  const { kind, done, trend, schedule, neededKgPerWeek, averageKg, result } = status;
  const day = (date: string): string => formatDay(dayOfDate(date));
  const start = (
    <Stat
      label={t('figures.start')}
      value={formatWeight(goal.startKg, unit)}
      detail={day(goal.startDate)}
    />
  );
  const due = (
    <Stat
      label={t('editor.targetDate')}
      value={day(goal.targetDate)}
      detail={timeLeftText(status)}
    />
  );
  const rate = (
    <Stat
      label={t('figures.actualRate')}
      value={trend ? formatRate(trend.kgPerWeek, unit) : t('figures.noRate')}
    />
  );

  if (result || kind === 'hold') {
    return (
      <Card>
        <StatGrid>
          {start}
          {due}
          {!result && averageKg !== null && (
            <Stat label={t('chart.average')} value={formatWeight(averageKg, unit)} />
          )}
          {!result && rate}
        </StatGrid>
      </Card>
    );
  }
  return (
    <Card>
      <StatGrid>
        {start}
        <Stat
          label={t('figures.done')}
          value={formatAmount(Math.max(0, done), unit)}
          detail={t('figures.now', { weight: formatWeight(status.latestKg, unit) })}
        />
      </StatGrid>
      <StatGrid>
        {neededKgPerWeek !== null && (
          <Stat label={t('figures.neededRate')} value={formatRate(neededKgPerWeek, unit)} />
        )}
        {rate}
      </StatGrid>
      <StatGrid>
        {due}
        <ForecastStat goal={goal} />
      </StatGrid>
      {schedule && (
        <StatGrid>
          <Stat label={t('figures.plannedToday')} value={formatWeight(schedule.plannedKg, unit)} />
          <Stat
            label={t('figures.againstPlan')}
            value={standingText(schedule, unit)}
            color={schedule.standing === 'behind' ? 'accentText' : 'doneText'}
          />
        </StatGrid>
      )}
    </Card>
  );
}
