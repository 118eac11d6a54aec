import type { ReactElement } from 'react';

import { useBody, useHistory } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { t } from '@/lib/i18n';
import { maySuggest } from '@shared/goals/advice';

import { Button } from '../ui/Button';
import { Stack } from '../ui/layout';

export function NextGoalOffer({ onChoose }: { onChoose(hold: boolean): void }): ReactElement {
  const kg = useHistory().at(-1)?.kg;
  const body = useBody();
  const today = useToday();
  const mayHold = kg !== undefined && maySuggest({ currentKg: kg, targetKg: kg, body, today });
  return (
    <Stack gap="sm">
      <Button kind="outlined" compact label={t('offer.nextGoal')} onPress={() => onChoose(false)} />
      {mayHold && (
        <Button kind="outlined" compact label={t('offer.hold')} onPress={() => onChoose(true)} />
      )}
    </Stack>
  );
}
