/** Chooses light or dark, and the colour theme. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsPremium, usePreferences } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DEFAULT_THEME_NAME } from '@/constants/palettes';
import { SETTINGS_STRINGS, THEME_LABELS } from '@/constants/strings/settings';

const STRINGS = SETTINGS_STRINGS.theme;
const APPEARANCE_OPTIONS = [
  { value: 'system', label: STRINGS.appearanceLabels.system, icon: 'phone-portrait-outline' },
  { value: 'light', label: STRINGS.appearanceLabels.light, icon: 'sunny-outline' },
  { value: 'dark', label: STRINGS.appearanceLabels.dark, icon: 'moon-outline' },
] as const;

export default function ThemeScreen(): ReactNode {
  const [{ appearance, theme }, savePreferences] = usePreferences();
  const isPremium = useIsPremium();
  return (
    <Screen hasBackdrop header={<TopBar title={STRINGS.title} />}>
      <SectionHeader title={STRINGS.appearance} />
      <SegmentedControl
        label={STRINGS.appearance}
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={(value) => savePreferences({ appearance: value })}
      />
      <SectionHeader title={STRINGS.colors} />
      <ThemePicker />
      {!isPremium && (
        <Notice
          icon="sparkles-outline"
          tone="primary"
          title={STRINGS.upgradeTitle}
          message={
            theme === DEFAULT_THEME_NAME
              ? STRINGS.upgradeMessage
              : STRINGS.formatStoredTheme(THEME_LABELS[theme])
          }
          action={{ label: STRINGS.upgrade, onPress: () => router.navigate('/paywall') }}
        />
      )}
    </Screen>
  );
}
