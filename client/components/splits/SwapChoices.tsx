import { useMemo, type ReactElement } from 'react';

import { t } from '@/lib/i18n';
import { doseText, equipmentText, exerciseName } from '@/lib/workoutText';
import { exerciseById } from '@shared/exercises';
import type { SplitRequest } from '@shared/splits/request';
import type { Split } from '@shared/splits/split';
import { alternativesFor, swapItem } from '@shared/splits/swap';

import { ExerciseRow } from '../exercises/ExerciseRow';
import { Button } from '../ui/Button';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

interface Props {
  split: Split;
  request: SplitRequest;
  /** The sheet's index and the item's. */
  at: [number, number];
  onChange(split: Split): void;
  onClose(): void;
}

export function SwapChoices({ split, request, at, onChange, onClose }: Props): ReactElement {
  const alternatives = useMemo(() => alternativesFor(split, request, ...at), [at, request, split]);
  const name = exerciseName(split.sheets[at[0]]?.items[at[1]]?.exerciseId ?? '');
  return (
    <Overlay placement="bottom" title={t('split.swap', { name })} onDismiss={onClose}>
      <Text variant="small" color="muted">
        {t(alternatives.length > 0 ? 'split.swapHint' : 'split.noSwap')}
      </Text>
      {alternatives.map((item) => {
        const exercise = exerciseById(item.exerciseId);
        return (
          <ExerciseRow
            key={item.exerciseId}
            exerciseId={item.exerciseId}
            figure={doseText(item)}
            details={exercise ? equipmentText(exercise) : ''}
            onPress={() => {
              onChange(swapItem(split, ...at, item));
              onClose();
            }}
          />
        );
      })}
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Overlay>
  );
}
