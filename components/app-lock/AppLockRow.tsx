/** The Settings row that turns the app lock on or off. */
import { type ReactNode, useState } from 'react';

import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { APP_LOCK_STRINGS as STRINGS } from '@/constants/strings/app-lock';
import { IS_APP_LOCK_ENABLED } from '@/store/app-lock-store';

export function AppLockRow(): ReactNode {
  const { appLock } = useMember();
  const [isEnabled] = useLocalSetting(IS_APP_LOCK_ENABLED);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  async function changeSetting(isOn: boolean): Promise<void> {
    const result = await appLock.setLockEnabled(isOn);
    setIsNoticeOpen(isOn && result === 'unavailable');
  }

  return (
    <>
      <ToggleRow
        icon="lock-closed-outline"
        tone="success"
        title={STRINGS.title}
        subtitle={STRINGS.hint}
        isOn={isEnabled}
        onChange={changeSetting}
      />
      <Sheet isOpen={isNoticeOpen} title={STRINGS.unavailable.title} onClose={() => setIsNoticeOpen(false)}>
        <AppText color="onSurfaceVariant">{STRINGS.unavailable.message}</AppText>
        <Button label={STRINGS.unavailable.dismiss} onPress={() => setIsNoticeOpen(false)} />
      </Sheet>
    </>
  );
}
