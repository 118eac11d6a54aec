import type { ReactElement } from 'react';

import { useGoalStatus } from '@/hooks/useGoals';
import { formatDay } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Goal } from '@shared/records/types';

import { Stat } from '../ui/Stat';

function waitText(days: number): string {
  if (days === 0) return t('days.today');
  if (days < 14) return t('trend.inDays', { count: days });
  const weeks = Math.round(days / 7);
  return t(days % 7 === 0 ? 'trend.inWeeks' : 'trend.inAboutWeeks', { weeks });
}

/** When the target would be reached. It is worded as a pace, since few such forecasts come true. */
export function ForecastStat({ goal }: { goal: Goal }): ReactElement | null {
  const { remaining, trend, projection } = useGoalStatus(goal);
  const label = t('trend.forecast');
  if (remaining === 0) return null;
  if (!trend) return <Stat label={label} value={t('trend.needMore')} />;
  const details = [
    projection && waitText(projection.to.day - projection.from.day),
    trend.early && t('trend.early'),
  ];
  return (
    <Stat
      label={label}
      value={projection ? formatDay(projection.to.day) : t('trend.notOnTrack')}
      detail={details.filter(Boolean).join(' · ') || undefined}
    />
  );
}
