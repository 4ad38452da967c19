/** Takes the recovery key of a member who continued without it. */
import type { ReactNode } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { RecoveryKeyForm } from '@/components/recovery/RecoveryKeyForm';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import type { RecoveryKeyError } from '@/lib/keys/recovery-key';
import { unlockWithRecoveryKey } from '@/store/key-recovery';

export default function UnlockScreen(): ReactNode {
  const member = useMember();
  const goBack = useGoBack();

  async function submitKey(input: string): Promise<RecoveryKeyError | null> {
    const error = await unlockWithRecoveryKey(member, input);
    if (error) return error;
    member.toasts.showToast({ message: RECOVERY_STRINGS.enter.unlocked, tone: 'success' });
    goBack();
    return null;
  }

  return <RecoveryKeyForm header={<TopBar leading="close" />} onSubmit={submitKey} />;
}
