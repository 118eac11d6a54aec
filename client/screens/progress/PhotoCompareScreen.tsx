import { useState, type ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/layout';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ComparedPhoto } from '@/components/weight/ComparedPhoto';
import { PhotoStrip } from '@/components/weight/PhotoStrip';
import { useLiveRead } from '@/hooks/useLiveRead';
import { useUnit } from '@/hooks/useStore';
import { formatChange } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { RouteProps } from '@/navigation/routes';
import { loadPhotoEntries } from '@/store/weightEntries';
import { weighInOf } from '@shared/weight/history';
import { displayedChange } from '@shared/weight/units';

export function PhotoCompareScreen({ navigation }: RouteProps<'PhotoCompare'>): ReactElement {
  const unit = useUnit();
  const read = useLiveRead('photoEntries', ['weightEntry'], loadPhotoEntries);
  const [beforeId, setBeforeId] = useState<string>();
  const [afterId, setAfterId] = useState<string>();
  const entries = read.data ?? [];
  const before = entries.find(({ id }) => id === beforeId) ?? entries[0];
  const after = entries.find(({ id }) => id === afterId) ?? entries.at(-1);

  return (
    <Screen kind="page" title={t('compare.title')} onBack={navigation.goBack}>
      <ReadFailure of={read} />
      {before && after && entries.length > 1 ? (
        <>
          <Card>
            <Row top>
              <ComparedPhoto side="before" entry={before} />
              <ComparedPhoto side="after" entry={after} />
            </Row>
            <Text variant="heading" centered aria-live="polite">
              {t('compare.change', {
                change: formatChange(
                  displayedChange(before.data.weightKg, after.data.weightKg, unit),
                  unit,
                ),
                count: Math.abs(weighInOf('', after.data).day - weighInOf('', before.data).day),
              })}
            </Text>
          </Card>
          <PhotoStrip
            label={t('compare.before')}
            entries={entries}
            chosen={before}
            onChoose={setBeforeId}
          />
          <PhotoStrip
            label={t('compare.after')}
            entries={[...entries].reverse()}
            chosen={after}
            onChoose={setAfterId}
          />
        </>
      ) : (
        read.data && (
          <EmptyState
            art="photos"
            title={t('compare.emptyTitle')}
            message={t('compare.emptyMessage')}
          />
        )
      )}
    </Screen>
  );
}
