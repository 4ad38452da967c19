/** An open task in a list: its check, its title with the date and next step, and a button that starts focus. */
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { SPACING } from '@/constants/tokens';
import type { Task } from '@/lib/records/types';
import { describeDueDate, describeSteps } from '@/lib/tasks/task-description';

import { RowCheckbox } from './RowCheckbox';
import { RowExitAnimation } from './RowExitAnimation';
import { useDeleteAction } from './use-delete-action';

interface TaskRowProps {
  task: Task;
  /** Leaves out a due date of today, where a heading or the next step says more. */
  isTodayLabelHidden?: boolean;
  onCheck(task: Task): void;
}

export const TaskRow = memo(function TaskRow({ task, isTodayLabelHidden, onCheck }: TaskRowProps): ReactNode {
  const { focus } = useMember();
  const formatter = useDateFormatter();
  const today = useAppDate();
  const deleteAction = useDeleteAction(task);

  const isDone = task.status === 'done';
  const shownDueDate = isTodayLabelHidden && task.dueDate === today ? null : task.dueDate;
  const details = [
    shownDueDate && describeDueDate(shownDueDate, today, formatter),
    describeSteps(task.steps),
  ].filter(Boolean);

  function checkTask(): void {
    if (!isDone) onCheck(task);
  }

  function startFocus(): void {
    void focus.startFocus(task.id);
    router.navigate('/focus');
  }

  return (
    <RowExitAnimation isExiting={isDone}>
      <View style={styles.row}>
        <RowCheckbox {...deleteAction} label={task.title} isChecked={isDone} onPress={checkTask} />
        <Touchable
          {...deleteAction}
          aria-label={[task.title, ...details].join(', ')}
          accessibilityHint={TASK_STRINGS.openHint}
          onPress={() => router.navigate(`/task/${task.id}`)}
          style={styles.text}
        >
          <AppText
            variant="bodyStrong"
            color={isDone ? 'onSurfaceVariant' : 'onSurface'}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {detail}
            </AppText>
          ))}
        </Touchable>
        <RoundButton
          icon="play"
          label={TASK_STRINGS.formatStartFocus(task.title)}
          variant="tonal"
          size={36}
          onPress={startFocus}
          style={styles.startButton}
        />
      </View>
    </RowExitAnimation>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, minHeight: 60, justifyContent: 'center', paddingVertical: SPACING.md },
  doneTitle: { textDecorationLine: 'line-through' },
  startButton: { marginLeft: SPACING.xs, marginRight: -SPACING.xs },
});
