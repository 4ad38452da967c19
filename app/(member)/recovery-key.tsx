/** Shows every key of this phone, to copy or share. */
import { Fragment, type ReactNode, useState } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { LockedEntriesNotice } from '@/components/recovery/LockedEntriesNotice';
import { RecoveryKeyCard } from '@/components/recovery/RecoveryKeyCard';
import { useAreKeysSaved, useIsKeyMissing } from '@/components/recovery/use-key-status';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import { formatRecoveryKeys } from '@/lib/keys/recovery-key';
import { markKeysSaved } from '@/store/key-recovery';

const STRINGS = RECOVERY_STRINGS.save;

export default function RecoveryKeyScreen(): ReactNode {
  const member = useMember();
  const areKeysSaved = useAreKeysSaved();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isCopied, setIsCopied] = useState(false);
  const isKeyMissing = useIsKeyMissing();
  const { textSharing } = member.services;
  const keys = member.keyring.listKeys();

  async function confirmSaved(): Promise<void> {
    setIsConfirming(false);
    await markKeysSaved(member, keys);
  }

  async function shareKeys(): Promise<void> {
    if (await textSharing.shareText(formatRecoveryKeys(keys))) await confirmSaved();
    else setIsConfirming(!areKeysSaved);
  }

  // The clipboard is not a copy that lasts, so the reminder continues until the user confirms.
  async function copyKeys(): Promise<void> {
    await textSharing.copyText(formatRecoveryKeys(keys));
    member.toasts.showToast({ message: STRINGS.copied, tone: 'success' });
    setIsCopied(true);
  }

  const showShareError = (): void => member.toasts.showToast({ message: STRINGS.shareError });
  const footer = (
    <>
      {isCopied && !areKeysSaved ? (
        <Button label={STRINGS.confirmPasted} icon="checkmark" onPress={confirmSaved} />
      ) : (
        <Button
          label={STRINGS.share}
          icon="share-outline"
          onPress={() => shareKeys().catch(showShareError)}
        />
      )}
      <Button
        label={STRINGS.copy}
        icon="copy-outline"
        variant="tonal"
        onPress={() => copyKeys().catch(showShareError)}
      />
    </>
  );
  return (
    <Screen header={<TopBar title={RECOVERY_STRINGS.title} />} footer={footer}>
      <PageIntro icon="key-outline" tone="success" title={STRINGS.title}>
        {keys.length > 1 ? STRINGS.multipleKeysMessage : STRINGS.message}
      </PageIntro>
      {keys.map((key, index) => (
        <Fragment key={key.id}>
          {keys.length > 1 && <SectionHeader title={STRINGS.formatKeyLabel(index + 1, keys.length)} />}
          <RecoveryKeyCard userKey={key} />
        </Fragment>
      ))}
      <AppText variant="caption" color="onSurfaceVariant">
        {STRINGS.hint}
      </AppText>
      {areKeysSaved && <Notice tone="success" icon="checkmark-circle-outline" title={STRINGS.saved} />}
      {isKeyMissing && <LockedEntriesNotice />}
      <ConfirmationSheet
        isOpen={isConfirming}
        title={STRINGS.confirmTitle}
        message={STRINGS.confirmMessage}
        confirmLabel={STRINGS.confirm}
        cancelLabel={STRINGS.notYet}
        onConfirm={confirmSaved}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
