/** The illustration and title of the Paywall. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPremium } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';
import { SPACING } from '@/constants/tokens';

export function PaywallHero(): ReactNode {
  const { title, tagline } = useIsPremium() ? PAYWALL_STRINGS.active : PAYWALL_STRINGS;
  return (
    <View style={styles.hero}>
      <PebbleStack layerCount={3} face="great" width={140} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {tagline}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginTop: -SPACING.md },
  title: { marginTop: SPACING.xs },
});
