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

import { CARD_GAP, MAX_FONT_SCALE, SPACING } from '@/constants/tokens';

import { MaxFontScaleContext } from './AppText';
import { GradientFill } from './GradientFill';
import { ToastOutlet } from './ToastOutlet';
import { createThemedStyles } from './theme';

const BACKDROP_HEIGHT = 340;
/** How much further a footer stays from the tab bar, to clear the raised centre tab. */
const RAISED_TAB_CLEARANCE = 10;

/** The padding of a screen's scrolling content. */
const CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.xxl,
} satisfies ViewStyle;

/** The `contentContainerStyle` of a scroll view that runs under the home indicator and ends above it. */
export function useListContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return { ...CONTENT_STYLE, paddingBottom: CONTENT_STYLE.paddingBottom + (isInTabs ? 0 : insets.bottom) };
}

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
  const listContentStyle = useListContentStyle();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const isInTabs = tabBarHeight !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const footerClearance = footer && isInTabs ? RAISED_TAB_CLEARANCE : 0;
  // The keyboard covers the tab bar or the home indicator before it reaches the footer.
  const keyboardOffset = { opened: (tabBarHeight ?? insets.bottom) + footerClearance };

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: footer ? bottomInset : 0 }]}>
      {hasBackdrop && (
        <View style={styles.backdrop}>
          <GradientFill startColor="backdropStart" endColor="background" direction="vertical" />
        </View>
      )}
      <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>{header}</MaxFontScaleContext>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[footer ? CONTENT_STYLE : listContentStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={footerHeight - footerClearance}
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
          <MaxFontScaleContext value={MAX_FONT_SCALE.footer}>{footer}</MaxFontScaleContext>
        </KeyboardStickyView>
      )}
      <KeyboardStickyView
        offset={keyboardOffset}
        style={[styles.toast, { bottom: bottomInset + Math.max(footerHeight, SPACING.xl) }]}
      >
        <MaxFontScaleContext value={MAX_FONT_SCALE.footer}>
          <ToastOutlet />
        </MaxFontScaleContext>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: BACKDROP_HEIGHT },
  body: { flex: 1 },
  content: { gap: CARD_GAP },
  footer: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
  footerAboveTabs: { paddingBottom: SPACING.lg + RAISED_TAB_CLEARANCE },
  toast: { position: 'absolute', left: 0, right: 0, paddingBottom: SPACING.xs, pointerEvents: 'box-none' },
}));
