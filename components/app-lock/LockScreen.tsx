/** Covers the member's screens. Its hotlines open in a sheet, because a route would open under a modal. */
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HotlineDirectory } from '@/components/help/HotlineDirectory';
import { useMember } from '@/components/hooks/use-member';
import { HelpButton } from '@/components/navigation/HelpButton';
import { Button } from '@/components/ui/Button';
import { GradientFill } from '@/components/ui/GradientFill';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { Sheet } from '@/components/ui/Sheet';
import { createThemedStyles } from '@/components/ui/theme';
import { APP_LOCK_STRINGS as STRINGS } from '@/constants/strings/app-lock';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/tokens';

export function LockScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { appLock } = useMember();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <GradientFill startColor="backdropStart" endColor="background" direction="vertical" />
      <ScrollView
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={styles.content}
      >
        <View style={styles.help}>
          <HelpButton onPress={() => setIsHelpOpen(true)} />
        </View>
        <IllustratedMessage
          title={STRINGS.lockedTitle}
          message={STRINGS.lockedMessage}
          illustration={<PebbleStack layerCount={3} face="calm" width={200} />}
        />
        <Button label={STRINGS.unlock} icon="lock-open-outline" onPress={appLock.unlockApp} />
      </ScrollView>
      <Sheet isOpen={isHelpOpen} title={HELP_STRINGS.desk.title} onClose={() => setIsHelpOpen(false)}>
        <HotlineDirectory />
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.md },
  help: { alignSelf: 'flex-end' },
}));
