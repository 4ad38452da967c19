/** The step's length, which counts down when tapped. The countdown earns no points. */
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/hooks/use-app-stores';
import { useLocalSetting } from '@/components/hooks/use-member';
import { useRemainingSeconds } from '@/components/hooks/use-remaining-seconds';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/components/ui/theme';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { TODAY_STRINGS } from '@/constants/strings/today';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/tokens';
import type { IsoDate } from '@/lib/app-date';
import { formatCountdown } from '@/lib/countdown';
import { MINUTE_MS } from '@/lib/durations';
import type { StepSuggestion } from '@/lib/first-step/day-plan';
import type { LocalSetting } from '@/store/local-settings-store';

const STRINGS = TODAY_STRINGS.firstStep;
const COUNTDOWN: LocalSetting<{ date: IsoDate; stepId: string; endsAtMs: number } | null> = {
  name: 'firstStepCountdown',
  defaultValue: null,
};

interface TimePillProps {
  icon: IconName;
  text: string;
  label: string;
  onPress(): void;
}

function TimePill({ icon, text, label, onPress }: TimePillProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.featureInset }]}>
        <Icon name={icon} size={16} color="onFeature" />
        <AppText variant="captionStrong" color="onFeature">
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

function RunningCountdown({ endsAtMs, onStop }: { endsAtMs: number; onStop(): void }): ReactNode {
  const { clock, haptics, screenWakeLock } = useServices();
  const remainingSeconds = useRemainingSeconds(endsAtMs);
  const hasEnded = remainingSeconds === 0;

  useEffect(() => {
    if (hasEnded) return;
    const releaseLock = screenWakeLock.acquireLock();
    return () => {
      releaseLock();
      if (clock.getTime().getTime() >= endsAtMs) haptics.playSuccess();
    };
  }, [clock, endsAtMs, haptics, hasEnded, screenWakeLock]);

  const text = hasEnded ? STRINGS.countdownEnded : formatCountdown(remainingSeconds);
  const spokenText = hasEnded ? text : FOCUS_STRINGS.formatTimeLeft(remainingSeconds);
  return (
    <TimePill
      icon={hasEnded ? 'sparkles' : 'stop-circle-outline'}
      text={text}
      label={`${spokenText}. ${STRINGS.stopCountdown}`}
      onPress={onStop}
    />
  );
}

export function StepCountdown({ step, date }: { step: StepSuggestion; date: IsoDate }): ReactNode {
  const { clock } = useServices();
  const [countdown, setCountdown] = useLocalSetting(COUNTDOWN);

  if (countdown?.date === date && countdown.stepId === step.id) {
    return <RunningCountdown endsAtMs={countdown.endsAtMs} onStop={() => setCountdown(null)} />;
  }
  return (
    <TimePill
      icon="play-circle-outline"
      text={STRINGS.formatMinutes(step.minutes)}
      label={STRINGS.formatStartCountdown(step.minutes)}
      onPress={() =>
        setCountdown({
          date,
          stepId: step.id,
          endsAtMs: clock.getTime().getTime() + step.minutes * MINUTE_MS,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginVertical: -SPACING.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
