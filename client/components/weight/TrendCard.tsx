import type { ReactElement } from 'react';

import { useActiveGoal } from '@/hooks/useGoals';
import { useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatRate, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { kindOf } from '@shared/goals/course';
import type { History } from '@shared/weight/history';
import { recentTrend, weekAverage } from '@shared/weight/trend';

import { ForecastStat } from '../goals/ForecastStat';
import { Card } from '../ui/Card';
import { Stat, StatGrid } from '../ui/Stat';
import { BmiStat } from './BmiStat';

export function TrendCard({ history }: { history: History }): ReactElement {
  const unit = useUnit();
  const today = useToday();
  const goal = useActiveGoal()?.data;
  const latest = history.at(-1);
  const trend = recentTrend(history, today);
  const averageKg = weekAverage(history, today);
  return (
    <Card>
      <StatGrid>
        {trend ? (
          <Stat
            label={t('trend.rate')}
            value={formatRate(trend.kgPerWeek, unit)}
            detail={t(trend.early ? 'trend.fewDays' : 'trend.window')}
          />
        ) : (
          <Stat
            label={t('trend.rate')}
            value={t('trend.needMore')}
            detail={t('trend.needMoreHint')}
          />
        )}
        {trend && goal && kindOf(goal) !== 'hold' && <ForecastStat goal={goal} />}
        {latest && <BmiStat label={t('bmi.label')} weightKg={latest.kg} />}
        {trend && averageKg !== null && (
          <Stat label={t('chart.average')} value={formatWeight(averageKg, unit)} />
        )}
      </StatGrid>
    </Card>
  );
}
