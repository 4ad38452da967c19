/** Offers to add or erase the entries that this phone holds from an earlier account with the same address. */
import { type ReactNode, useEffect, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { findPreviousAccount, type PreviousAccount } from '@/store/previous-account';

import { RecoveryInterruptedNotice } from './RecoveryInterruptedNotice';

const STRINGS = RECOVERY_STRINGS.previousAccount;

export function PreviousAccountNotice(): ReactNode {
  const member = useMember();
  const [previousAccount, setPreviousAccount] = useState<PreviousAccount | null>(null);
  const [choice, setChoice] = useState<'transfer' | 'erase' | null>(null);
  const isErasing = choice === 'erase';

  useEffect(() => {
    // A read error in the previous account's data does not affect this account. The next launch retries.
    findPreviousAccount(member).then(setPreviousAccount, () => undefined);
  }, [member]);

  const confirmation = useAsyncAction(async ({ eraseData, transferData }: PreviousAccount) => {
    await (isErasing ? eraseData() : transferData());
    if (!isErasing) member.toasts.showToast({ message: STRINGS.transferred, tone: 'success' });
    setPreviousAccount(null);
  });

  if (!previousAccount) return null;
  return (
    <>
      <Notice
        tone="primary"
        icon="archive-outline"
        title={STRINGS.title}
        message={STRINGS.message}
        action={{ label: STRINGS.action, onPress: () => setChoice('transfer') }}
      />
      <Sheet
        isOpen={choice !== null}
        title={isErasing ? STRINGS.eraseTitle : STRINGS.transferTitle}
        onClose={() => setChoice(null)}
      >
        <AppText color="onSurfaceVariant">
          {isErasing ? STRINGS.eraseMessage : STRINGS.transferMessage}
        </AppText>
        {confirmation.error && <RecoveryInterruptedNotice />}
        <Button
          label={isErasing ? STRINGS.confirmErase : STRINGS.transfer}
          variant={isErasing ? 'destructive' : 'primary'}
          isBusy={confirmation.isRunning}
          onPress={() => confirmation.run(previousAccount)}
        />
        <Button
          label={isErasing ? COMMON_STRINGS.cancel : STRINGS.erase}
          variant="tonal"
          disabled={confirmation.isRunning}
          onPress={() => setChoice(isErasing ? null : 'erase')}
        />
      </Sheet>
    </>
  );
}
