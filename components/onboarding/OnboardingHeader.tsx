/** The back button and the progress through the four sign-up steps. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { createThemedStyles } from '@/components/ui/theme';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { SPACING } from '@/constants/tokens';

const STEPS = ['disclaimer', 'age', 'email', 'code'] as const;

export function OnboardingHeader({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <TopBar trailing={<HelpButton />}>
      <View
        accessible
        role="img"
        aria-label={ONBOARDING_STRINGS.formatStep(stepIndex + 1, STEPS.length)}
        style={styles.steps}
      >
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.step, index <= stepIndex && styles.reachedStep]} />
        ))}
      </View>
    </TopBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { flexDirection: 'row', gap: 6, marginHorizontal: SPACING.xs },
  step: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.border },
  reachedStep: { backgroundColor: colors.primary },
}));
