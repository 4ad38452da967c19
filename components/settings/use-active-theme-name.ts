/** The theme on screen. Without Premium it is the default, whatever the stored preference. */
import { useIsPremium, usePreferences } from '@/components/hooks/use-member';
import { DEFAULT_THEME_NAME, type ThemeName } from '@/constants/palettes';

export function useActiveThemeName(): ThemeName {
  const [{ theme }] = usePreferences();
  return useIsPremium() ? theme : DEFAULT_THEME_NAME;
}
