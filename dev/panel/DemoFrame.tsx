/** Gives the Demo bar its own strip above the app, so that it covers no control. */

import { type ComponentType, type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/components/ui/theme';
import { SPACING } from '@/constants/tokens';
import type { DemoControls } from '@/dev/demo-controls';
import { demoState } from '@/dev/demo-state';

import { DemoSheet } from './DemoSheet';
import { TestLogins } from './TestLogins';

function DemoBar({ controls }: { controls: DemoControls }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { status } = useSessionState();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Touchable aria-label="Demo" onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Icon name="flask" size={13} color="warning" />
        <AppText variant="small" color="warning">
          Demo
        </AppText>
      </Touchable>
      {status === 'signedOut' && <TestLogins controls={controls} />}
      <DemoSheet controls={controls} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

export function createDemoFrame(controls: DemoControls): ComponentType<PropsWithChildren> {
  return function DemoFrame({ children }) {
    const isPanelHidden = useStore(demoState, (state) => state.isPanelHidden);
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {!isPanelHidden && <DemoBar controls={controls} />}
        {children}
      </SafeAreaProvider>
    );
  };
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'center', backgroundColor: colors.warningContainer },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.xs,
  },
}));
