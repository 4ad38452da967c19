/** Today's suggested first step, with Done and Swap. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Icon } from '@/components/ui/Icon';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { useChangeAnnouncement } from '@/components/ui/use-announcement';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { SPACING } from '@/constants/tokens';
import { getFirstStep, MAX_SWAP_COUNT } from '@/lib/first-step/day-plan';
import { POINTS_BY_ACTION } from '@/lib/progress/points';
import { completeFirstStep, requestStepSwap, undoFirstStep } from '@/store/day-plan-actions';

import { StepCountdown } from './StepCountdown';
import { useDayPlan } from './use-day-plan';

const STRINGS = TODAY_STRINGS.firstStep;

export function FirstStepCard(): ReactNode {
  const member = useMember();
  const plan = useDayPlan();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const step = getFirstStep(member.userId, plan);
  const remainingSwapCount = MAX_SWAP_COUNT - plan.swapsUsed;
  useChangeAnnouncement(step.text);

  return (
    <FeatureCard>
      <View style={styles.header}>
        <AppText role="heading" variant="captionStrong" color="onFeature" style={styles.title}>
          {plan.firstStepDone ? STRINGS.doneTitle : STRINGS.title}
        </AppText>
        {!plan.firstStepDone && <StepCountdown step={step} date={plan.date} />}
      </View>
      <AppText variant="heading" color="onFeature">
        {step.text}
      </AppText>
      {plan.firstStepDone ? (
        <View style={styles.result}>
          {!hasLargeText && <Icon name="checkmark-circle" size={28} color="onFeature" />}
          <AppText
            variant="bodyStrong"
            color="onFeature"
            style={hasLargeText ? styles.fullWidthReward : styles.reward}
          >
            {STRINGS.formatReward(POINTS_BY_ACTION.firstStep)}
          </AppText>
          <Button
            label={COMMON_STRINGS.undo}
            variant="onFeatureTonal"
            isCompact
            onPress={() => undoFirstStep(member)}
          />
        </View>
      ) : (
        <ButtonRow>
          <Button
            label={COMMON_STRINGS.done}
            icon="checkmark"
            variant="onFeature"
            isCompact
            onPress={() => completeFirstStep(member)}
          />
          <Button
            label={STRINGS.formatSwap(remainingSwapCount)}
            icon={isNarrowScreen ? undefined : 'shuffle'}
            variant="onFeatureTonal"
            isCompact
            disabled={remainingSwapCount === 0}
            onPress={() => requestStepSwap(member)}
          />
        </ButtonRow>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 28,
    rowGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginBottom: -SPACING.sm,
  },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  reward: { flex: 1 },
  fullWidthReward: { width: '100%' },
});
