/** A task that is done, with its Restore button. */
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDate, useDateFormatter } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RoundButton } from '@/components/ui/RoundButton';
import { TextLink } from '@/components/ui/TextLink';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { TASK_STRINGS } from '@/constants/strings/tasks';
import { SPACING } from '@/constants/tokens';
import type { Task } from '@/lib/records/types';
import { describeDate } from '@/lib/tasks/task-description';
import { restoreTask } from '@/store/task-actions';

import { useDeleteAction } from './use-delete-action';

const STRINGS = TASK_STRINGS.completed;

interface CompletedTaskRowProps {
  task: Task;
  onOpenMenu(task: Task): void;
}

export const CompletedTaskRow = memo(function CompletedTaskRow({
  task,
  onOpenMenu,
}: CompletedTaskRowProps): ReactNode {
  const member = useMember();
  const formatter = useDateFormatter();
  const today = useAppDate();
  const deleteAction = useDeleteAction(task);
  const hasLargeText = useHasLargeText();
  const restoreLabel = STRINGS.formatRestore(task.title);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          {...deleteAction}
          title={task.title}
          subtitle={task.doneDate ? describeDate(task.doneDate, today, formatter) : undefined}
          leading={<CheckCircle isChecked />}
          trailing={null}
          onPress={() => onOpenMenu(task)}
        />
      </View>
      {hasLargeText ? (
        <RoundButton
          icon="arrow-undo"
          label={restoreLabel}
          variant="tonal"
          size={36}
          onPress={() => restoreTask(member, task)}
        />
      ) : (
        <TextLink
          label={STRINGS.restore}
          aria-label={restoreLabel}
          onPress={() => restoreTask(member, task)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, paddingRight: SPACING.sm },
});
