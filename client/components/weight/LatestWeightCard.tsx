import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { useHistory, useUnit } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatChange, formatDay, formatNearDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { dailyPoints, sinceDay, type WeighIn } from '@shared/weight/history';
import { displayedChange } from '@shared/weight/units';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { MiniTrend } from './MiniTrend';

const TREND_DAYS = 30;

export function LatestWeightCard({ latest }: { latest: WeighIn }): ReactElement {
  const navigation = useNavigation();
  const unit = useUnit();
  const today = useToday();
  const history = useHistory();
  const points = useMemo(
    () => dailyPoints(sinceDay(history, latest.day - TREND_DAYS)),
    [history, latest],
  );
  // The figure comes first, and the line a frame later.
  const drawn = useDeferredValue(points);
  const first = points.length > 1 ? points[0] : undefined;
  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}>
      <Stack>
        <Row spread>
          <Text variant="section" color="muted">
            {t('home.latest', { day: formatNearDay(latest.day, today) })}
          </Text>
          <Icon name="chevron-right" color="muted" />
        </Row>
        <Row spread wrap>
          <Text variant="title">{formatWeight(latest.kg, unit)}</Text>
          {first && (
            <Text variant="small" color="muted">
              {t('home.changeSince', {
                change: formatChange(displayedChange(first.kg, latest.kg, unit), unit),
                day: formatDay(first.day),
              })}
            </Text>
          )}
        </Row>
      </Stack>
      {drawn.length > 1 && <MiniTrend points={drawn} label={t('home.trend')} />}
    </Card>
  );
}
