/** The greeting, the app date and the way to Settings. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDateFormatter, useDeviceState } from '@/components/hooks/use-app-stores';
import { TabHeader } from '@/components/navigation/TabHeader';
import { RoundButton } from '@/components/ui/RoundButton';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { getWeekday } from '@/lib/app-date';
import type { DeviceState } from '@/store/device-store';

const NOON_HOUR = 12;

function selectGreeting({ moodSlot, now }: DeviceState): string {
  const isAfternoon = moodSlot === 'morning' && now.getHours() >= NOON_HOUR;
  return TODAY_STRINGS.greetings[isAfternoon ? 'afternoon' : moodSlot];
}

export function TodayHeader(): ReactNode {
  const { formatLongDate, formatWeekday } = useDateFormatter();
  const today = useDeviceState(({ appDate }) => appDate);
  const isAfterMidnight = useDeviceState(({ appDate, calendarDate }) => appDate !== calendarDate);
  return (
    <TabHeader
      title={useDeviceState(selectGreeting)}
      subtitle={
        isAfterMidnight
          ? TODAY_STRINGS.formatStillPreviousDay(formatWeekday(getWeekday(today), 'long'))
          : formatLongDate(today)
      }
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
