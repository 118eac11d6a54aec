import { useEffect, type ReactElement } from 'react';

import { StartButton } from '@/components/live/StartButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { ReadFailure } from '@/components/ui/ReadFailure';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { DayCard } from '@/components/workouts/DayCard';
import { GeneratedNotice } from '@/components/workouts/GeneratedNotice';
import { useAction } from '@/hooks/useAction';
import { useSheets } from '@/hooks/useSheets';
import { useAppDispatch } from '@/hooks/useStore';
import { t } from '@/lib/i18n';
import { needsLoad, sheetHeading } from '@/lib/workoutText';
import type { RouteProps } from '@/navigation/routes';
import { writeSheet } from '@/store/sheets';

export function SheetScreen({ route, navigation }: RouteProps<'Sheet'>): ReactElement {
  const dispatch = useAppDispatch();
  const read = useSheets();
  const { failure, run } = useAction();
  const sheet = read.data?.find(({ id }) => id === route.params.sheetId);
  const isGone = read.isSuccess && !sheet;
  useEffect(() => {
    if (isGone) navigation.popTo('Tabs');
  }, [isGone, navigation]);

  return (
    <Screen
      kind="page"
      title={t('recordType.sheet')}
      onBack={navigation.goBack}
      footer={sheet && <StartButton sheet={sheet} />}
      headerAction={
        sheet && (
          <Button
            kind="plain"
            compact
            label={t('common.edit')}
            onPress={() => navigation.navigate('SheetEditor', { sheet })}
          />
        )
      }
    >
      <ReadFailure of={read} />
      {sheet && (
        <>
          <GeneratedNotice sheet={sheet.data} />
          <DayCard {...sheetHeading(sheet)} />
          {sheet.items.some(({ data }) => needsLoad(data)) && (
            <Text variant="small" color="muted">
              {t('sheet.startingLoad')}
            </Text>
          )}
          {failure && <Banner tone="error" text={t('common.changeFailed')} />}
          <DeleteButton
            label={t('sheet.delete')}
            question={t('sheet.deleteQuestion')}
            consequence={t('sheet.deleteConsequence')}
            onDelete={() => void run(() => dispatch(writeSheet(null, sheet.id)))}
          />
        </>
      )}
    </Screen>
  );
}
