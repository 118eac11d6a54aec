import { useMemo, useState, type ReactElement } from 'react';

import { useActiveGoal } from '@/hooks/useGoals';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import type { History } from '@shared/weight/history';

import { Card } from '../ui/Card';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { WeightChart } from './WeightChart';

const RANGE_DAYS = { '1M': 30, '3M': 91, '1Y': 365, All: Infinity };
type Range = keyof typeof RANGE_DAYS;
const RANGES = Object.keys(RANGE_DAYS) as Range[];

export function RangeChartCard({ history }: { history: History }): ReactElement {
  const today = useToday();
  const targetKg = useActiveGoal()?.data.targetKg;
  const [range, setRange] = useState<Range>('1M');
  const latestDay = history.at(-1)?.day ?? today;
  const spec = useMemo(() => {
    // A young history fills the chart instead of huddling at its right edge.
    const earliest = Math.min(history[0]?.day ?? today, today - 6);
    return {
      firstDay: Math.max(earliest, today - RANGE_DAYS[range]),
      lastDay: Math.max(today, latestDay),
    };
  }, [history, latestDay, range, today]);

  return (
    <Card>
      <Segmented
        label={t('chart.range')}
        options={RANGES.map((value) => ({ value, label: t(`chart.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {latestDay < spec.firstDay ? (
        <Text color="muted">{t('chart.emptyRange')}</Text>
      ) : (
        <WeightChart history={history} spec={spec} targetKg={targetKg} />
      )}
    </Card>
  );
}
