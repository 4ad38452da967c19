/** Shows the current toast on the focused screen. */
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { DURATION_MS, RADIUS, SPACING } from '@/constants/tokens';
import type { Toast } from '@/store/toast-store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { HiddenAtLargeText } from './breakpoints';
import { createThemedStyles } from './theme';
import { useAnnouncement } from './use-announcement';

function ToastBar({ message, tone, action }: Toast): ReactNode {
  const styles = useStyles();
  const { toasts } = useAppStores();
  useAnnouncement(message);

  function runAction(): void {
    toasts.dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View entering={FadeInDown.duration(DURATION_MS.card)} style={styles.bar}>
      {tone === 'success' && (
        <HiddenAtLargeText>
          <Icon name="checkmark-circle" size={22} color="inverseSuccess" />
        </HiddenAtLargeText>
      )}
      <AppText
        role="alert"
        variant="bodyStrong"
        color="onInverseSurface"

        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextLink label={action.label} color="inversePrimary" onPress={runAction} />}
    </Animated.View>
  );
}

export function ToastOutlet(): ReactNode {
  const { toast } = useStore(useAppStores().toasts.state);
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastBar {...toast} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
