/** The five colour themes as previews. A locked one opens the Paywall. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPremium, usePreferences } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { createThemedStyles, useTheme } from '@/components/ui/theme';
import { DEFAULT_THEME_NAME, PALETTES, THEME_NAMES, type ThemeName } from '@/constants/palettes';
import { SETTINGS_STRINGS, THEME_LABELS } from '@/constants/strings/settings';
import { RADIUS, SPACING } from '@/constants/tokens';

import { PREVIEW_ASPECT_RATIO, ThemePreview } from './ThemePreview';
import { useActiveThemeName } from './use-active-theme-name';

const STRINGS = SETTINGS_STRINGS.theme;

function ThemeOption({ themeName }: { themeName: ThemeName }): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { colorScheme } = useTheme();
  const [, savePreferences] = usePreferences();
  const isSelected = useActiveThemeName() === themeName;
  const isLocked = !useIsPremium() && themeName !== DEFAULT_THEME_NAME;
  const label = THEME_LABELS[themeName];

  function selectTheme(): void {
    if (isLocked) router.navigate('/paywall');
    // After a lapse the default is selected, and a tap on it must not overwrite the stored choice.
    else if (!isSelected) void savePreferences({ theme: themeName });
  }

  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? STRINGS.formatLockedLabel(label) : label}
      aria-checked={isSelected}
      onPress={selectTheme}
      style={[styles.option, hasLargeText && styles.wideOption]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.preview}>
          <ThemePreview palette={PALETTES[themeName][colorScheme]} />
        </View>
      </View>
      <View style={styles.label}>
        {isSelected && <Icon name="checkmark-circle" size={18} color="primary" />}
        {isLocked && <Icon name="lock-closed" size={14} />}
        <AppText variant="label" color={isSelected ? 'primary' : 'onSurface'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ThemePicker(): ReactNode {
  const styles = useStyles();
  return (
    <Card role="radiogroup" aria-label={STRINGS.colors} style={styles.grid}>
      {THEME_NAMES.map((themeName) => (
        <ThemeOption key={themeName} themeName={themeName} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    paddingHorizontal: SPACING.sm,
  },
  option: { width: '33.3%', maxWidth: 140, gap: SPACING.xs, paddingHorizontal: 2 },
  wideOption: { width: '50%' },
  ring: { padding: 2, borderWidth: 3, borderRadius: RADIUS.card + 1, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  preview: {
    aspectRatio: PREVIEW_ASPECT_RATIO,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    borderColor: colors.border,
  },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
}));
