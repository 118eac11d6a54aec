import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';

import { space } from '@/constants/theme';

import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

interface Item {
  label: string;
  color?: string;
  dashes?: readonly number[];
  isDot: boolean;
}

/** Real text rather than the chart's own legend, so that it wraps and follows the text size. */
export function ChartLegend({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <Row wrap gap="xs" style={{ columnGap: space.md }}>
      {items.map(({ label, color, dashes, isDot }) => (
        <Row key={label} gap="xs">
          <Svg width={isDot ? 8 : 20} height={8}>
            <Line
              x1={isDot ? 4 : 2}
              x2={isDot ? 4.1 : 19}
              y1={4}
              y2={4}
              stroke={color}
              strokeWidth={isDot ? 6 : 2.5}
              strokeDasharray={dashes}
              strokeLinecap="round"
            />
          </Svg>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
