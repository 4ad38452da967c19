/** The illustration and title of the Paywall. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPremium } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/tokens';

export function PaywallHero({ hasIllustration }: { hasIllustration: boolean }): ReactNode {
  const { title, tagline } = useIsPremium() ? PAYWALL_STRINGS.active : PAYWALL_STRINGS;
  return (
    <View style={styles.hero}>
      {hasIllustration && (
        <View style={styles.illustration}>
          <PebbleStack layerCount={3} face="great" width={140} />
        </View>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {tagline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  illustration: { marginTop: -SPACING.md, marginBottom: SPACING.xs },
});
