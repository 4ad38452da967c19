/** The icon, title and sentence that open a single-purpose screen. */
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './theme';

interface PageIntroProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
}

export function PageIntro({ icon, tone, title, children }: PageIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
