/** The first screen while signed out. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { WelcomeIllustration } from '@/components/onboarding/WelcomeIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextLink } from '@/components/ui/TextLink';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { SPACING } from '@/constants/tokens';

const STRINGS = ONBOARDING_STRINGS.welcome;

export default function WelcomeScreen(): ReactNode {
  const session = useSessionState();
  const hasStoredData = session.status === 'signedOut' && session.hasStoredData;
  return (
    <Screen hasBackdrop>
      <WelcomeIllustration />
      <View style={styles.intro}>
        <AppText role="heading" variant="display" isCentered>
          {COMMON_STRINGS.appName}
        </AppText>
        <AppText variant="reading" color="onSurfaceVariant" isCentered>
          {STRINGS.tagline}
        </AppText>
      </View>
      <View style={styles.actions}>
        {hasStoredData ? (
          <>
            <Notice
              tone="success"
              icon="key-outline"
              title={STRINGS.storedDataTitle}
              message={STRINGS.storedDataMessage}
            />
            <Button label={STRINGS.signInAgain} onPress={() => router.navigate('/email')} />
          </>
        ) : (
          <>
            <Button label={STRINGS.start} onPress={() => router.navigate('/disclaimer')} />
            <Button label={STRINGS.signIn} variant="tonal" onPress={() => router.navigate('/email')} />
          </>
        )}
        <View>
          <TextLink label={STRINGS.browse} onPress={() => router.navigate('/learn?audience=supporter')} />
          <AppText variant="caption" color="onSurfaceVariant" isCentered style={styles.browseHint}>
            {STRINGS.browseHint}
          </AppText>
          <View style={styles.helpRow}>
            <AppText variant="caption" color="onSurfaceVariant">
              {STRINGS.helpPrompt}
            </AppText>
            <TextLink label={STRINGS.findHotline} onPress={() => router.navigate('/help')} />
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, gap: SPACING.xs },
  actions: { gap: SPACING.sm, marginBottom: -SPACING.xxl, paddingHorizontal: SPACING.sm },
  browseHint: { marginTop: -SPACING.sm, pointerEvents: 'none' },
  helpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
});
