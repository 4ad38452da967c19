/** Asks a phone without the account's key for the recovery key. */
import { type ReactNode, useState } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { HelpBar } from '@/components/navigation/HelpBar';
import { RecoveryInterruptedNotice } from '@/components/recovery/RecoveryInterruptedNotice';
import { RecoveryKeyForm } from '@/components/recovery/RecoveryKeyForm';
import { SwitchAccountLink } from '@/components/recovery/SwitchAccountLink';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.enter;

export default function EnterKeyScreen(): ReactNode {
  const { session } = useAppStores();
  const [isConfirming, setIsConfirming] = useState(false);
  const skip = useAsyncAction(session.continueWithoutKey);
  return (
    <RecoveryKeyForm header={<HelpBar />} onSubmit={session.submitRecoveryKey}>
      <Button label={STRINGS.skip} variant="tonal" onPress={() => setIsConfirming(true)} />
      <SwitchAccountLink />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={STRINGS.skipTitle}
        message={STRINGS.skipMessage}
        confirmLabel={COMMON_STRINGS.continue}
        isBusy={skip.isRunning}
        onConfirm={skip.run}
        onClose={() => setIsConfirming(false)}
      >
        {skip.error && <RecoveryInterruptedNotice />}
      </ConfirmationSheet>
    </RecoveryKeyForm>
  );
}
