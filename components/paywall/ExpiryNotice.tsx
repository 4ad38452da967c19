/** Says when Premium ends or ended. A member who never had it sees nothing. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useIsPremium, useMember } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';
import { formatIsoDate } from '@/lib/app-date';

export function ExpiryNotice(): ReactNode {
  const { formatDateWithYear } = useDateFormatter();
  const expiresAt = useStore(useMember().profile.state, ({ premiumExpiresAt }) => premiumExpiresAt);
  const isPremium = useIsPremium();
  if (expiresAt === null) return null;

  const { formatTitle, message } = isPremium ? PAYWALL_STRINGS.active : PAYWALL_STRINGS.lapsed;
  const date = formatDateWithYear(formatIsoDate(new Date(expiresAt)));
  return <Notice icon="calendar-outline" tone="primary" title={formatTitle(date)} message={message} />;
}
