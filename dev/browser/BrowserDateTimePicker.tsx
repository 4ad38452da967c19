/** Stands in for the native picker with the browser's date or time input. */

import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { FONT_FAMILY, RADIUS, SPACING } from '@/constants/tokens';
import { combineDateAndTime, formatIsoDate, getTimeOfDay } from '@/lib/app-date';
import type { DateTimePickerProps } from '@/lib/services/device';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [value, setValue] = useState({
    date: formatIsoDate(initialValue),
    time: getTimeOfDay(initialValue),
    isValid: true,
  });
  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={mode}
        required
        min={minimumDate && formatIsoDate(minimumDate)}
        max={maximumDate && formatIsoDate(maximumDate)}
        value={value[mode]}
        onChange={({ target }) =>
          setValue({ ...value, [mode]: target.value, isValid: target.validity.valid })
        }
        style={{
          padding: SPACING.lg,
          border: `1.5px solid ${colors.border}`,
          borderRadius: RADIUS.card,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme,
          font: `22px ${FONT_FAMILY.bold}`,
        }}
      />
      <Button
        label={COMMON_STRINGS.done}
        disabled={!value.isValid}
        onPress={() => onConfirm(combineDateAndTime(value.date, value.time))}
      />
    </Sheet>
  );
}
