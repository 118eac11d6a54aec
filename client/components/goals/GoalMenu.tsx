import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useUnit } from '@/hooks/useStore';
import { formatDay, formatWeight } from '@/lib/format';
import { t } from '@/lib/i18n';
import { activateGoal, deleteGoal } from '@/store/goals';
import type { Thunk } from '@/store/store';
import { toastShown } from '@/store/toastsSlice';
import { dayOfDate } from '@shared/days';
import type { Goal, Saved } from '@shared/records/types';

import { Banner } from '../ui/Banner';
import { Button, IconButton } from '../ui/Button';
import { LinkCard } from '../ui/LinkCard';
import { Overlay } from '../ui/Overlay';
import { Text } from '../ui/Text';

export function GoalMenu({ goal }: { goal: Saved<Goal> }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const unit = useUnit();
  const { failure, run } = useAction();
  const [step, setStep] = useState<'closed' | 'menu' | 'delete'>('closed');
  const close = (): void => setStep('closed');
  const name = t('goal.name', {
    target: formatWeight(goal.data.targetKg, unit),
    day: formatDay(dayOfDate(goal.data.targetDate)),
  });

  const apply = (write: Thunk, confirmation: string): void =>
    void run(async () => {
      await dispatch(write);
      close();
      dispatch(toastShown(confirmation));
    });

  function edit(): void {
    close();
    navigation.navigate('GoalEditor', { goalId: goal.id });
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('goals.options', { name })}
        onPress={() => setStep('menu')}
      />
      {step !== 'closed' && (
        <Overlay
          placement="bottom"
          title={step === 'menu' ? name : t('goals.deleteQuestion')}
          onDismiss={close}
        >
          {step === 'menu' ? (
            <>
              {!goal.data.active && !goal.data.achievedAt && (
                <LinkCard
                  icon="flag"
                  label={t('goals.activate')}
                  onPress={() => apply(activateGoal(goal.id), t('goals.activated'))}
                />
              )}
              <LinkCard icon="edit-2" label={t('editor.edit')} onPress={edit} />
              <LinkCard
                icon="trash-2"
                destructive
                label={t('goals.delete')}
                onPress={() => setStep('delete')}
              />
            </>
          ) : (
            <>
              <Text color="muted">{t('goals.deleteConsequence', { name })}</Text>
              <Button
                kind="danger"
                label={t('common.delete')}
                onPress={() => apply(deleteGoal(goal.id), t('goals.deleted'))}
              />
            </>
          )}
          {failure && <Banner tone="error" text={t('common.changeFailed')} />}
          <Button kind="plain" label={t('common.cancel')} onPress={close} />
        </Overlay>
      )}
    </>
  );
}
