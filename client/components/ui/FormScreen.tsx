import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Form } from '@/hooks/useForm';
import { t } from '@/lib/i18n';

import { Banner } from './Banner';
import { Button } from './Button';
import { Confirm } from './Confirm';
import { Screen } from './Screen';

interface Props {
  title: string;
  form: Form;
  /** Whether leaving would lose something that the user entered. */
  dirty: boolean;
  onSave(): void;
  children: ReactNode;
}

/** A modal form: Save stays in view, a failed save is shown, and leaving with edits asks first. */
export function FormScreen({ title, form, dirty, onSave, children }: Props): ReactElement {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => {
    if (form.isFinished()) navigation.dispatch(data.action);
    else setHeldBack(data.action);
  });

  return (
    <Screen
      kind="form"
      title={title}
      onClose={() => navigation.goBack()}
      footer={
        <>
          {form.failed && <Banner tone="error" text={t('common.saveFailed')} />}
          <Button label={t('common.save')} busy={form.busy} onPress={onSave} />
        </>
      }
    >
      {children}
      {heldBack && (
        <Confirm
          destructive
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={() => navigation.dispatch(heldBack)}
          onClose={() => setHeldBack(null)}
        />
      )}
    </Screen>
  );
}
