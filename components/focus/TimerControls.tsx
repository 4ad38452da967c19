/** Start, or Stop, Pause and Skip while a phase is in progress. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { RoundButton } from '@/components/ui/RoundButton';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING } from '@/constants/tokens';
import { isTimerActive, type Timer } from '@/lib/focus/timer';

import { useLinkedTask } from './use-linked-task';

const PRIMARY_SIZE = 76;
const SECONDARY_SIZE = 56;

interface ControlProps {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

function Control({ isPrimary, ...props }: ControlProps): ReactNode {
  return (
    <View style={styles.control}>
      <RoundButton
        {...props}
        variant={isPrimary ? 'primary' : 'surface'}
        size={isPrimary ? PRIMARY_SIZE : SECONDARY_SIZE}
        style={styles.button}
      />
      <AppText aria-hidden variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.6}>
        {props.label}
      </AppText>
    </View>
  );
}

export function TimerControls({ timer }: { timer: Timer }): ReactNode {
  const { focus } = useMember();
  const task = useLinkedTask();

  function getPrimaryControl(): ControlProps {
    if (timer.status === 'running')
      return { icon: 'pause', label: FOCUS_STRINGS.pause, onPress: focus.pauseTimer };
    if (timer.status === 'paused')
      return { icon: 'play', label: FOCUS_STRINGS.resume, onPress: focus.resumeTimer };
    return { icon: 'play', label: FOCUS_STRINGS.start, onPress: () => focus.startFocus(task?.id ?? null) };
  }

  return (
    <View style={styles.row}>
      {isTimerActive(timer) && <Control icon="stop" label={FOCUS_STRINGS.stop} onPress={focus.stopTimer} />}
      <Control {...getPrimaryControl()} isPrimary />
      {isTimerActive(timer) && (
        <Control icon="play-skip-forward" label={FOCUS_STRINGS.skip} onPress={focus.skipPhase} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  control: { alignItems: 'center', gap: SPACING.xs },
  button: { width: PRIMARY_SIZE, height: PRIMARY_SIZE },
});
