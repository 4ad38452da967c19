/** What to do after the timer has ended. Nothing starts without a tap. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING } from '@/constants/tokens';
import type { EndedTimer } from '@/lib/focus/timer';
import { describeTimerResult } from '@/lib/focus/timer-result';
import { completeTask } from '@/store/task-actions';

import { useLinkedTask } from './use-linked-task';

export function ResultActions({ timer }: { timer: EndedTimer }): ReactNode {
  const member = useMember();
  const task = useLinkedTask();
  const isTrial = timer.phase === 'trial';
  return (
    <View style={styles.container}>
      <AppText color="onSurfaceVariant" isCentered>
        {describeTimerResult(timer).message}
      </AppText>
      <ButtonRow>
        <Button
          label={isTrial ? FOCUS_STRINGS.trial.accept : FOCUS_STRINGS.startFocus}
          icon="play"
          onPress={() => member.focus.startFocus(task?.id ?? null)}
        />
        {isTrial && (
          <Button label={FOCUS_STRINGS.trial.decline} variant="tonal" onPress={member.focus.stopTimer} />
        )}
        {!isTrial && task && (
          <Button
            label={FOCUS_STRINGS.task.complete}
            icon="checkmark"
            variant="tonal"
            onPress={() => completeTask(member, task.id)}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.lg, paddingVertical: SPACING.xs } });
