/** The rows for the plan, the theme and the calendar. */
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useIsPremium, useLocalSetting, useMember } from '@/components/hooks/use-member';
import { ListCard } from '@/components/ui/ListCard';
import { CALENDAR_STRINGS } from '@/constants/strings/calendar';
import { SETTINGS_STRINGS as STRINGS, THEME_LABELS } from '@/constants/strings/settings';
import { PENDING_RECEIPT } from '@/store/billing-store';

import { SettingsRow } from './SettingsRow';
import { useActiveThemeName } from './use-active-theme-name';

function usePlanName(): string {
  const [pendingReceipt] = useLocalSetting(PENDING_RECEIPT);
  const isPremium = useIsPremium();
  if (isPremium) return STRINGS.planNames.premium;
  return pendingReceipt === null ? STRINGS.planNames.free : STRINGS.planNames.pending;
}

export function PersonalizationRows(): ReactNode {
  const planName = usePlanName();
  const themeName = useActiveThemeName();
  const calendarStatus = useStore(useMember().calendar.state, ({ status }) => status);
  const calendarText =
    calendarStatus === 'unlinked'
      ? { title: CALENDAR_STRINGS.connect }
      : { title: CALENDAR_STRINGS.title, value: CALENDAR_STRINGS.statusLabels[calendarStatus] };
  return (
    <ListCard>
      <SettingsRow icon="sparkles-outline" title={STRINGS.plan} value={planName} href="/paywall" />
      <SettingsRow
        icon="color-palette-outline"
        title={STRINGS.theme.title}
        value={THEME_LABELS[themeName]}
        href="/settings/theme"
      />
      <SettingsRow icon="calendar-outline" {...calendarText} href="/settings/calendar" />
    </ListCard>
  );
}
