/** A violet card that offers one hotline, or advice where the region has none. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/tokens';
import { type Hotline, type HotlineRegion, listEmergencyLines } from '@/lib/help/hotlines';

import { HotlineButtons } from './HotlineButtons';
import { useHotlineRegion } from './use-hotline-region';

const STRINGS = HELP_STRINGS.hotline;

interface HelplineCardProps extends PropsWithChildren {
  title: string;
  unlistedMessage: string;
  findHotline(region: HotlineRegion): Hotline | undefined;
}

export function HelplineCard({
  title,
  unlistedMessage,
  findHotline,
  children,
}: HelplineCardProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const hasIcon = !useIsNarrowScreen() && !hasLargeText;
  const region = useHotlineRegion();
  const hotline = region && findHotline(region);
  const emergencyNumber = region && listEmergencyLines(region)[0]?.phone;
  return (
    <Card tone="support" style={styles.card}>
      <View style={styles.header}>
        {hasIcon && <Icon name="help-buoy" size={22} color="support" />}
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText>{hotline ? STRINGS.formatNameAndHours(hotline.name, hotline.hours) : unlistedMessage}</AppText>
      {hotline && <HotlineButtons hotline={hotline} tone="support" />}
      {hotline?.hours === null && emergencyNumber ? (
        <AppText variant="caption">{STRINGS.formatEmergencyHint(emergencyNumber)}</AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
