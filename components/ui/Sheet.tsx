/** A panel that slides up over the screen. */
import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  BackHandler,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockBoundary, useIsHiddenByLock } from '@/components/app-lock/LockBoundary';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CARD_GAP, DURATION_MS, MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/tokens';

import { AppText, MaxFontScaleContext } from './AppText';
import { RoundButton } from './RoundButton';
import { createThemedStyles } from './theme';

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Runs once the sheet has left the screen. */
  onHidden?(): void;
}

/** A modal stays above every screen, so it would cover one that a notification or link opens. */
function RouteChangeListener({ onChange }: { onChange(): void }): ReactNode {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  const notifyChange = useEffectEvent(onChange);
  useEffect(() => {
    if (pathname !== initialPathname) notifyChange();
  }, [initialPathname, pathname]);
  return null;
}

export function Sheet({ isOpen, title, onClose, onHidden, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isHiddenByLock = useIsHiddenByLock();
  const [phase, setPhase] = useState<'unopened' | 'visible' | 'hidden'>('unopened');
  if (isOpen && phase !== 'visible') setPhase('visible');

  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - progress.get()) * height }] }));

  useEffect(() => {
    if (phase !== 'visible') return;
    const duration = isOpen ? DURATION_MS.sheetIn : DURATION_MS.sheetOut;
    progress.set(withTiming(Number(isOpen), { duration, easing: Easing.out(Easing.cubic) }));
    if (isOpen) return;
    const timer = setTimeout(() => setPhase('hidden'), duration);
    return () => clearTimeout(timer);
  }, [isOpen, phase, progress]);

  const notifyHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (phase === 'hidden') notifyHidden();
  }, [phase]);

  if (phase !== 'visible') return null;
  return (
    <Modal
      aria-label={isHiddenByLock ? COMMON_STRINGS.appName : title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isHiddenByLock ? BackHandler.exitApp : onClose}
    >
      <RouteChangeListener onChange={onClose} />
      <LockBoundary>
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.dismissArea, { minHeight: insets.top + SPACING.xl }]}
          />
          <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={MAX_FONT_SCALE.footer}
                numberOfLines={3}
                style={styles.title}
              >
                {title}
              </AppText>
              <RoundButton icon="close" label={COMMON_STRINGS.close} size={38} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              {/* A sheet that a header or footer opens is not part of it. */}
              <MaxFontScaleContext value={MAX_FONT_SCALE.content}>{children}</MaxFontScaleContext>
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </LockBoundary>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.feature,
    borderTopRightRadius: RADIUS.feature,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
