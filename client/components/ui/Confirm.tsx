import type { ReactElement } from 'react';

import { t } from '@/lib/i18n';

import { Button } from './Button';
import { Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm(): void;
  /** Called on either answer, before `onConfirm`. */
  onClose(): void;
}

export function Confirm(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel, destructive, onConfirm, onClose } = props;
  return (
    <Overlay placement="center" title={title} onDismiss={onClose}>
      <Text color="muted">{message}</Text>
      <Stack gap="sm">
        <Button
          kind={destructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button kind="outlined" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Stack>
    </Overlay>
  );
}
