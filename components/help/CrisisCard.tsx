/** Offers a person to talk to, beside writing that contains crisis language. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '@/components/hooks/use-app-stores';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { HELP_STRINGS } from '@/constants/strings/help';
import { SPACING } from '@/constants/tokens';
import { findMainCrisisLine } from '@/lib/help/hotlines';

import { HelplineCard } from './HelplineCard';

const STRINGS = HELP_STRINGS.crisisCard;

export function CrisisCard(): ReactNode {
  const { status } = useSessionState();
  useAnnouncement(STRINGS.title);
  return (
    <HelplineCard title={STRINGS.title} unlistedMessage={STRINGS.unlisted} findHotline={findMainCrisisLine}>
      <View style={styles.links}>
        <TextLink label={STRINGS.openDesk} color="support" onPress={() => router.navigate('/help')} />
        {status === 'ready' && (
          <TextLink
            label={STRINGS.openSafetyPlan}
            color="support"
            onPress={() => router.navigate('/safety-plan')}
          />
        )}
      </View>
    </HelplineCard>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
});
