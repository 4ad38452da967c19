/** The frame of every screen: safe areas, scrolling, the keyboard and the toast. */
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SPACING } from '@/constants/tokens';

import { GradientFill } from './GradientFill';
import { ToastOutlet } from './ToastOutlet';
import { createThemedStyles } from './theme';

const BACKDROP_HEIGHT = 340;

/** The `contentContainerStyle` for a screen's own virtualised list. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xxl,
};

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. Its area shrinks when the keyboard opens. */
  isScrollable?: boolean;
  hasBackdrop?: boolean;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  hasBackdrop,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const isInTabs = tabBarHeight !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  // The keyboard covers the tab bar or the home indicator before it reaches the footer.
  const keyboardOffset = { opened: tabBarHeight ?? insets.bottom };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {hasBackdrop && (
        <View style={styles.backdrop}>
          <GradientFill startColor="backdropStart" endColor="background" direction="vertical" />
        </View>
      )}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={footerHeight}
          style={styles.body}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={keyboardOffset}
          onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, isInTabs && styles.footerAboveTabs]}
        >
          {footer}
        </KeyboardStickyView>
      )}
      <KeyboardStickyView
        offset={keyboardOffset}
        style={[styles.toast, { bottom: bottomInset + Math.max(footerHeight, SPACING.xl) }]}
      >
        <ToastOutlet />
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: BACKDROP_HEIGHT },
  body: { flex: 1 },
  content: { ...LIST_CONTENT_STYLE, gap: CARD_GAP },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
  // Clears the raised centre tab.
  footerAboveTabs: { paddingBottom: SPACING.xl + 2 },
  toast: { position: 'absolute', left: 0, right: 0, paddingBottom: SPACING.xs, pointerEvents: 'box-none' },
}));
