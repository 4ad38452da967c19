/** Returns to Welcome from a screen that blocks the account. It erases nothing. */
import type { ReactNode } from 'react';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { TextLink } from '@/components/ui/TextLink';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

export function SwitchAccountLink(): ReactNode {
  return <TextLink label={RECOVERY_STRINGS.switchAccount} onPress={useAppStores().session.leaveAccount} />;
}
