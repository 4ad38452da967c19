/** One reminder: a tap on the row picks its time, and the switch turns it on or off. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter, useDeviceState, useServices } from '@/components/hooks/use-app-stores';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import type { Tone } from '@/components/ui/theme';
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import { SPACING } from '@/constants/tokens';
import { combineDateAndTime, getTimeOfDay, type TimeOfDay } from '@/lib/app-date';

interface ReminderRowProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Null while the reminder is off. */
  time: TimeOfDay | null;
  defaultTime: TimeOfDay;
  onChange(time: TimeOfDay | null): void;
}

export function ReminderRow({ label, icon, tone, time, defaultTime, onChange }: ReminderRowProps): ReactNode {
  const { DateTimePicker, notifier } = useServices();
  const { formatTimeOfDay } = useDateFormatter();
  const calendarDate = useDeviceState((state) => state.calendarDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shownTime = time ?? defaultTime;

  function enableReminder(chosenTime: TimeOfDay): void {
    setIsPickerOpen(false);
    onChange(chosenTime);
    void notifier.requestPermission();
  }

  return (
    <View style={styles.row}>
      <View style={styles.time}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={label}
          subtitle={REMINDER_STRINGS.formatTimeHint(formatTimeOfDay(shownTime))}
          subtitleColor={time === null ? 'onSurfaceVariant' : 'primary'}
          trailing={null}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Toggle
        label={label}
        isOn={time !== null}
        onChange={(isOn) => (isOn ? enableReminder(shownTime) : onChange(null))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          initialValue={combineDateAndTime(calendarDate, shownTime)}
          onConfirm={(value) => enableReminder(getTimeOfDay(value))}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  time: { flex: 1 },
});
