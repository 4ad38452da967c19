/** The icon, title and sentence that open a single-purpose screen. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { useIsNarrowScreen } from './breakpoints';
import type { Tone } from './theme';

interface PageIntroProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
}

export function PageIntro({ icon, tone, title, children }: PageIntroProps): ReactNode {
  // A small phone needs the height for what follows the introduction.
  const isCompact = useIsNarrowScreen();
  return (
    <View style={styles.intro}>
      {!isCompact && (
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={64} />
        </View>
      )}
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  icon: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
