import type { ReactElement } from 'react';

import { useCounts } from '@/hooks/useBackup';
import { t } from '@/lib/i18n';

import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

const KINDS = [
  ['weightEntry', 'trending-up'],
  ['photo', 'image'],
  ['goal', 'flag'],
  ['sheet', 'clipboard'],
  ['session', 'activity'],
  ['mealPlan', 'coffee'],
] as const;
const TYPES = KINDS.map(([kind]) => kind).filter((kind) => kind !== 'photo');

/** What a deletion would take, counted from the records. */
export function DataSummary({ email }: { email?: string }): ReactElement {
  const { data: counts, isError } = useCounts(TYPES);
  const lines: [IconName, string | false | undefined][] = [
    ['mail', email && t('summary.account', { email })],
    ...KINDS.map(([kind, icon]): [IconName, string | false] => {
      const count = counts?.[kind] ?? 0;
      return [icon, count > 0 && t(`summary.${kind}`, { count })];
    }),
    ['user', t('summary.profile')],
  ];
  return (
    <Card title={t('summary.title')}>
      {lines.map(
        ([icon, text]) =>
          text && (
            <Row key={icon} gap="md">
              <Icon name={icon} size={18} />
              <Text>{text}</Text>
            </Row>
          ),
      )}
      {isError && <Banner tone="error" text={t('summary.failed')} />}
    </Card>
  );
}
