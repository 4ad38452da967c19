/** Leads from entries that this phone cannot decrypt to the recovery key form. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.locked;

export function LockedEntriesNotice({ title = STRINGS.title }: { title?: string }): ReactNode {
  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      title={title}
      message={STRINGS.message}
      action={{ label: STRINGS.action, onPress: () => router.navigate('/unlock') }}
    />
  );
}
