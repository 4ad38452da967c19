/** A hotline's call and text buttons. The first one that it has is emphasised. */
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Hotline } from '@/lib/help/hotlines';

import { CallButton, SmsButton } from './ContactButton';

const VARIANTS_BY_TONE = {
  primary: { emphasised: 'primary', secondary: 'tonal' },
  support: { emphasised: 'support', secondary: 'supportSurface' },
} as const;

interface HotlineButtonsProps {
  hotline: Hotline;
  tone: keyof typeof VARIANTS_BY_TONE;
}

export function HotlineButtons({ hotline: { phone, sms }, tone }: HotlineButtonsProps): ReactNode {
  const { emphasised, secondary } = VARIANTS_BY_TONE[tone];
  return (
    <ButtonRow>
      {phone !== null && <CallButton phoneNumber={phone} variant={emphasised} />}
      {sms && <SmsButton sms={sms} variant={phone === null ? emphasised : secondary} />}
    </ButtonRow>
  );
}
