import { format } from 'date-fns/format';
import { useMemo, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';

import { size, space, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { useUnit } from '@/hooks/useStore';
import { formatDay, formatWeight, localNoon } from '@/lib/format';
import { t } from '@/lib/i18n';
import { chartRows, type ChartRow, type ChartSpec } from '@shared/weight/chart';
import type { History } from '@shared/weight/history';
import { fromKg } from '@shared/weight/units';

import { Stack } from '../ui/layout';
import { ChartLegend } from './ChartLegend';

type SeriesName = Exclude<keyof ChartRow, 'day'> | 'target';
type Datum = Record<SeriesName, number | null> & { date: Date };

const HEIGHT = 220;
const AXIS_FONT = Platform.select({ web: 'system-ui, sans-serif', ios: 'System' });

function seriesFor(palette: Palette, dotRadius: number): LineChartSeries<Datum>[] {
  const dot = { visible: true, radius: dotRadius, fill: palette.outline, strokeWidth: 0 };
  return [
    { yKey: 'target', color: palette.doneText, strokeWidth: 1.5 },
    { yKey: 'planned', color: palette.muted, strokeWidth: 1.5, strokeDasharray: [6, 5] },
    { yKey: 'entry', color: palette.outline, strokeOpacity: 0, dot },
    { yKey: 'projected', color: palette.accent, strokeWidth: 2.5, strokeDasharray: [1, 5] },
    { yKey: 'average', color: palette.accent, strokeWidth: 2.5 },
  ];
}

interface Props {
  history: History;
  spec: ChartSpec;
  targetKg?: number;
}

/** Entries and their 7-day average on a time axis, with a goal's lines if it has any. */
export function WeightChart({ history, spec, targetKg }: Props): ReactElement {
  const palette = usePalette();
  const unit = useUnit();
  // Known without a layout pass: the chart fills a card in the screen's column.
  const width = Math.min(useWindowDimensions().width, size.column) - 3 * space.lg;

  const { data, series, yDomain } = useMemo(() => {
    const convert = (kg: number | null): number | null => (kg === null ? null : fromKg(kg, unit));
    const rows = chartRows(history, spec).map((row): Datum => ({
      date: localNoon(row.day),
      entry: convert(row.entry),
      average: convert(row.average),
      planned: convert(row.planned),
      projected: convert(row.projected),
      target: convert(targetKg ?? null),
    }));
    const valuesOf = (name: string): number[] =>
      rows.flatMap((row) => row[name as SeriesName] ?? []);
    const drawn = seriesFor(
      palette,
      rows.length > 45 && valuesOf('entry').length > 10 ? 1.5 : 3,
    ).filter(({ yKey }) => valuesOf(yKey).length > 0);
    const values = drawn.flatMap(({ yKey }) => valuesOf(yKey));
    const min = Math.floor(Math.min(...values) - 0.2);
    return {
      data: rows,
      series: drawn,
      yDomain: { min, max: Math.ceil(Math.max(...values) + 0.2) },
    };
  }, [history, palette, spec, targetKg, unit]);

  const dateFormat = spec.lastDay - spec.firstDay > 300 ? 'MMM ’yy' : 'd MMM';
  const label = t('chart.description', {
    first: formatDay(spec.firstDay),
    last: formatDay(spec.lastDay),
  });
  return (
    <Stack>
      <View accessible role="img" aria-label={label} style={{ marginHorizontal: -space.sm }}>
        <View aria-hidden>
          <LineChart
            data={data}
            xKey="date"
            series={series}
            width={width}
            height={HEIGHT}
            yDomain={yDomain}
            connectNulls
            decimation={false}
            showDots={false}
            showHorizontalGridLines
            legend={false}
            accessibilityLabel={label}
            labelStrategy="skip"
            labelMinGap={space.lg}
            formatXLabel={(date) => format(date, dateFormat)}
            theme={{
              background: palette.card,
              plotBackground: palette.card,
              grid: palette.border,
              axis: palette.border,
              text: palette.muted,
              mutedText: palette.muted,
              typography: { fontFamily: AXIS_FONT, axisLabelSize: 12 },
            }}
          />
        </View>
      </View>
      <ChartLegend
        items={[...series].reverse().map((line) => ({
          color: line.color,
          dashes: line.strokeDasharray,
          isDot: line.yKey === 'entry',
          label: t(`chart.${line.yKey as SeriesName}`, {
            target: formatWeight(targetKg ?? 0, unit),
          }),
        }))}
      />
    </Stack>
  );
}
