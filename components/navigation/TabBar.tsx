/** The tab bar, with Today raised in the centre. */
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/tokens';

interface TabDefinition {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon: IconName;
  isRaised?: boolean;
}

const TABS: TabDefinition[] = [
  { routeName: 'habits', label: COMMON_STRINGS.tabs.habits, icon: 'leaf-outline', selectedIcon: 'leaf' },
  {
    routeName: 'tasks',
    label: COMMON_STRINGS.tabs.tasks,
    icon: 'checkmark-circle-outline',
    selectedIcon: 'checkmark-circle',
  },
  {
    routeName: 'index',
    label: COMMON_STRINGS.tabs.today,
    icon: 'sunny',
    selectedIcon: 'sunny',
    isRaised: true,
  },
  { routeName: 'focus', label: COMMON_STRINGS.tabs.focus, icon: 'timer-outline', selectedIcon: 'timer' },
  {
    routeName: 'journal',
    label: COMMON_STRINGS.tabs.journal,
    icon: 'chatbubble-ellipses-outline',
    selectedIcon: 'chatbubble-ellipses',
  },
];

function TabIcon({ tab, isSelected }: { tab: TabDefinition; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  if (tab.isRaised) {
    return (
      <View style={styles.raisedIcon}>
        <Icon name={tab.icon} size={28} color="onPrimary" />
      </View>
    );
  }
  return (
    <View style={[styles.icon, isSelected && styles.selectedIcon]}>
      <Icon
        name={isSelected ? tab.selectedIcon : tab.icon}
        size={23}
        color={isSelected ? 'primary' : 'onSurfaceVariant'}
      />
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {TABS.map((tab) => {
        const isSelected = state.routes[state.index]?.name === tab.routeName;
        return (
          <Touchable
            key={tab.routeName}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tab.routeName)}
            style={styles.tab}
          >
            <TabIcon tab={tab} isSelected={isSelected} />
            <AppText
              variant="small"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingTop: SPACING.sm },
  icon: { width: 54, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
  selectedIcon: { backgroundColor: colors.primaryContainer },
  raisedIcon: {
    width: 58,
    height: 58,
    marginTop: -26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    // The ring separates the button from a card of the same colour that scrolls under it.
    boxShadow: `0 4px 12px ${colors.featureStart}40, 0 0 0 4px ${colors.surface}`,
  },
}));
