/** The greeting, the app date and the Settings button. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppDate, useDateFormatter, useDeviceState } from '@/components/hooks/use-app-stores';
import { useDayPeriod } from '@/components/hooks/use-day-period';
import { TabHeader } from '@/components/navigation/TabHeader';
import { RoundButton } from '@/components/ui/RoundButton';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { getWeekday } from '@/lib/app-date';

export function TodayHeader(): ReactNode {
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const greeting = TODAY_STRINGS.greetings[useDayPeriod()];
  const { formatLongDate, formatShortDate, formatWeekday } = useDateFormatter();
  const today = useAppDate();
  const isAfterMidnight = useDeviceState(({ appDate, calendarDate }) => appDate !== calendarDate);
  const weekdayName = formatWeekday(getWeekday(today), 'long');
  const dateText =
    hasLargeText || isNarrowScreen ? `${weekdayName}, ${formatShortDate(today)}` : formatLongDate(today);

  return (
    <TabHeader
      title={hasLargeText ? COMMON_STRINGS.today : greeting}
      subtitle={isAfterMidnight ? TODAY_STRINGS.formatAfterMidnight(weekdayName) : dateText}
      trailing={
        <RoundButton
          icon="settings-outline"
          label={TODAY_STRINGS.settings}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}
