/** Suggests saving the recovery key from the second day on, and weekly until it is saved. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { SuggestionCard } from '@/components/ui/SuggestionCard';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { getAppDate, type IsoDate } from '@/lib/app-date';
import { isRecoveryPromptDue } from '@/lib/keys/recovery-prompt';
import type { LocalSetting } from '@/store/local-settings-store';

import { useAreKeysSaved } from './use-key-status';

const DISMISSED_DATE: LocalSetting<IsoDate | null> = {
  name: 'recoveryPromptDismissedDate',
  defaultValue: null,
};

export function RecoveryKeyPrompt(): ReactNode {
  const today = useAppDate();
  const accountCreationDate = useStore(useMember().profile.state, ({ createdAt }) =>
    getAppDate(new Date(createdAt)),
  );
  const [dismissedDate, setDismissedDate] = useLocalSetting(DISMISSED_DATE);
  const areKeysSaved = useAreKeysSaved();

  if (areKeysSaved || !isRecoveryPromptDue({ accountCreationDate, dismissedDate, today })) return null;
  return (
    <SuggestionCard
      title={RECOVERY_STRINGS.save.title}
      message={RECOVERY_STRINGS.prompt.message}
      acceptLabel={RECOVERY_STRINGS.prompt.open}
      onAccept={() => router.navigate('/recovery-key')}
      onDismiss={() => setDismissedDate(today)}
    />
  );
}
