/** Asks before an action that is hard to take back. */
import type { ReactNode } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmationSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = COMMON_STRINGS.cancel,
  isDestructive,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="tonal" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
