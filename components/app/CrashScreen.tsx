/** The root error boundary. Expo Router hides the splash screen before it renders this. */
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { HotlineDirectory } from '@/components/help/HotlineDirectory';
import { Button } from '@/components/ui/Button';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { useListContentStyle } from '@/components/ui/Screen';
import { createThemedStyles } from '@/components/ui/theme';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HELP_STRINGS } from '@/constants/strings/help';
import { CARD_GAP } from '@/constants/tokens';

/** Does not use `Screen` or a link, because the navigator is unmounted after an error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const listContentStyle = useListContentStyle();
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollView contentContainerStyle={[listContentStyle, styles.content]}>
        <IllustratedMessage
          {...HELP_STRINGS.crash}
          illustration={<PebbleStack layerCount={0} face="calm" width={130} />}
        />
        <Button label={COMMON_STRINGS.tryAgain} icon="refresh" onPress={retry} />
        <HotlineDirectory />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: CARD_GAP },
}));
