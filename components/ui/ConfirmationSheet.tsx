/** Asks before an action that is hard to undo. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

export interface ConfirmationProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmationContent({
  message,
  confirmLabel,
  cancelLabel = COMMON_STRINGS.cancel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
}: Omit<ConfirmationProps, 'isOpen' | 'title'>): ReactNode {
  return (
    <>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tonal" onPress={onClose} />
    </>
  );
}

export function ConfirmationSheet(props: ConfirmationProps): ReactNode {
  return (
    <Sheet {...props}>
      <ConfirmationContent {...props} />
    </Sheet>
  );
}
