import { useState, type ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Button } from './Button';
import { Confirm } from './Confirm';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete(): void;
}

/** A red button that asks first. */
export function DeleteButton({ label, question, consequence, onDelete }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="plainDanger"
        compact
        icon="trash-2"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          destructive
          title={question}
          message={consequence}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
