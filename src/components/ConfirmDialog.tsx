import type { ReactElement } from 'react';

import { Dialog, type DialogProps } from './Dialog';
import { playHaptic } from './haptics';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'isOpen' | 'title' | 'message' | 'children'
> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  ...props
}: ConfirmDialogProps): ReactElement {
  function handleConfirm(): void {
    if (isDestructive) playHaptic();
    onConfirm();
  }
  return (
    <Dialog
      onClose={onCancel}
      actions={[
        { label: cancelLabel, onPress: onCancel },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: handleConfirm,
        },
      ]}
      {...props}
    />
  );
}
