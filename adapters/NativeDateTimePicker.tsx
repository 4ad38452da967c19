/** The platform's date and time picker: a dialog on Android, and a sheet around the control on iOS. */
import PlatformPicker, {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { DateTimePicker, DateTimePickerProps } from '@/lib/services/device';

function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { firstWeekday, uses24HourClock } = useDeviceState(({ locale }) => locale);
  // The dialog outlives the render that opened it, so it calls the latest callbacks.
  const confirmValue = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);
  // Opened once: the library's component reopens the dialog, losing the selection, on each render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: uses24HourClock,
      firstDayOfWeek: firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelDialog(),
      // Otherwise the caller would keep waiting for a dialog that never opened.
      onError: () => cancelDialog(),
    }),
  );
  useEffect(() => {
    openDialog();
    // It rejects only when the app has no activity, and so no dialog.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

function IosPicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onCancel,
  ...dateRange
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <PlatformPicker
        {...dateRange}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        accentColor={colors.primary}
        themeVariant={colorScheme}
        style={styles.picker}
      />
      <Button label={COMMON_STRINGS.done} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

export const NativeDateTimePicker: DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
