import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface Props {
  kind: 'mealPlan' | 'workoutSplit';
  onCancel(): void;
}

/** Takes the form's place while the server works. */
export function Generating({ kind, onCancel }: Props): ReactElement {
  const palette = usePalette();
  const title = t(`plan.generating.${kind}`);
  useAnnouncement(title);
  return (
    <Screen
      kind="page"
      footer={<Button kind="outlined" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState
        art={kind === 'mealPlan' ? 'bowl' : 'dumbbell'}
        title={title}
        message={t('plan.generating.wait')}
      >
        <ActivityIndicator size="large" color={palette.accent} aria-label={title} />
      </EmptyState>
    </Screen>
  );
}
