/** The platform's switch in the app's colours. */
import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { useTheme } from './theme';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      // Unlike View, Switch does not map aria-label to its native prop.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      hitSlop={SPACING.md}
      thumbColor={colors.onFeature}
      trackColor={{ false: colors.outline, true: colors.primary }}
      ios_backgroundColor={colors.outline}
    />
  );
}
