/** The rows for the recovery key, the app lock, export and privacy. */
import type { ReactNode } from 'react';

import { AppLockRow } from '@/components/app-lock/AppLockRow';
import { useAreKeysSaved, useIsKeyMissing } from '@/components/recovery/use-key-status';
import { ListCard } from '@/components/ui/ListCard';
import { PRIVACY_STRINGS } from '@/constants/strings/privacy';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { SETTINGS_STRINGS as STRINGS } from '@/constants/strings/settings';

import { SettingsRow } from './SettingsRow';

export function DataRows(): ReactNode {
  const areKeysSaved = useAreKeysSaved();
  const isKeyMissing = useIsKeyMissing();
  return (
    <ListCard>
      <SettingsRow
        icon="key-outline"
        tone={areKeysSaved ? 'success' : 'warning'}
        title={RECOVERY_STRINGS.title}
        value={areKeysSaved ? STRINGS.keySaved : STRINGS.keyNotSaved}
        href="/recovery-key"
      />
      {isKeyMissing && (
        <SettingsRow
          icon="lock-open-outline"
          tone="warning"
          title={STRINGS.unlock}
          subtitle={STRINGS.unlockHint}
          href="/unlock"
        />
      )}
      <AppLockRow />
      <SettingsRow icon="download-outline" tone="success" title={STRINGS.export} href="/export" />
      <SettingsRow
        icon="shield-checkmark-outline"
        tone="success"
        title={PRIVACY_STRINGS.title}
        href="/settings/privacy"
      />
    </ListCard>
  );
}
