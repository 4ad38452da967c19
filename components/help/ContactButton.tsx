/** Buttons that call or text a number, and show it for copying when the phone cannot. */
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { useServices } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { HELP_STRINGS } from '@/constants/strings/help';
import { buildCallUrl, buildSmsUrl } from '@/lib/help/contact-urls';
import type { SmsContact } from '@/lib/help/hotlines';

const STRINGS = HELP_STRINGS.noDialer;

type ButtonOverrides = Partial<Pick<ButtonProps, 'label' | 'aria-label' | 'variant' | 'isCompact'>>;

interface ContactButtonProps extends Omit<ButtonProps, 'onPress'> {
  url: string;
  phoneNumber: string;
  fallbackTitle: string;
  fallbackMessage: string;
}

function CopyButton({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const { textSharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyNumber(): Promise<void> {
    await textSharing.copyText(phoneNumber);
    setIsCopied(true);
  }

  return (
    <Button
      label={isCopied ? STRINGS.copied : STRINGS.copy}
      icon={isCopied ? 'checkmark' : 'copy-outline'}
      onPress={copyNumber}
    />
  );
}

function ContactButton({
  url,
  phoneNumber,
  fallbackTitle,
  fallbackMessage,
  ...buttonProps
}: ContactButtonProps): ReactNode {
  const { urlOpener } = useServices();
  const [isFallbackOpen, setIsFallbackOpen] = useState(false);

  async function openContactUrl(): Promise<void> {
    const isOpened = await urlOpener.openUrl(url);
    setIsFallbackOpen(!isOpened);
  }

  return (
    <>
      <Button isCompact {...buttonProps} onPress={openContactUrl} />
      <Sheet isOpen={isFallbackOpen} title={fallbackTitle} onClose={() => setIsFallbackOpen(false)}>
        <AppText color="onSurfaceVariant">{fallbackMessage}</AppText>
        <Card tone="support">
          <AppText variant="title" isCentered selectable>
            {phoneNumber}
          </AppText>
        </Card>
        <CopyButton phoneNumber={phoneNumber} />
      </Sheet>
    </>
  );
}

export function CallButton({
  phoneNumber,
  ...overrides
}: ButtonOverrides & { phoneNumber: string }): ReactNode {
  return (
    <ContactButton
      label={HELP_STRINGS.hotline.formatCall(phoneNumber)}
      icon="call"
      url={buildCallUrl(phoneNumber)}
      phoneNumber={phoneNumber}
      fallbackTitle={STRINGS.callTitle}
      fallbackMessage={STRINGS.callMessage}
      {...overrides}
    />
  );
}

export function SmsButton({ sms, ...overrides }: ButtonOverrides & { sms: SmsContact }): ReactNode {
  return (
    <ContactButton
      label={HELP_STRINGS.hotline.formatText(sms.number, sms.keyword)}
      icon="chatbubble"
      url={buildSmsUrl(sms, Platform.OS)}
      phoneNumber={sms.number}
      fallbackTitle={STRINGS.textTitle}
      fallbackMessage={STRINGS.formatTextMessage(sms.keyword)}
      {...overrides}
    />
  );
}
