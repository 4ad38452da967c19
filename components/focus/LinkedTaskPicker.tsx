/** Shows and changes the task that the timer is for. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalSetting, useRecords } from '@/components/hooks/use-member';
import { TaskPickerSheet } from '@/components/tasks/TaskPickerSheet';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import type { MenuItem } from '@/components/ui/MenuSheet';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING } from '@/constants/tokens';
import { listOpenTasks } from '@/lib/tasks/open-tasks';
import { describeSteps } from '@/lib/tasks/task-description';
import { LINKED_TASK_ID } from '@/store/focus-store';

import { useLinkedTask } from './use-linked-task';

const STRINGS = FOCUS_STRINGS.task;

export function LinkedTaskPicker(): ReactNode {
  const tasks = useRecords(({ task }) => listOpenTasks(task));
  const linkedTask = useLinkedTask();
  const [, setLinkedTaskId] = useLocalSetting(LINKED_TASK_ID);
  const [isOpen, setIsOpen] = useState(false);
  if (tasks.length === 0) return null;

  const stepText = linkedTask && describeSteps(linkedTask.steps);
  const unlinkItem: MenuItem = {
    label: STRINGS.none,
    icon: 'remove-circle-outline',
    onPress: () => setLinkedTaskId(null),
  };
  return (
    <View style={styles.container}>
      <Chip
        label={linkedTask?.title ?? STRINGS.choose}
        accessibilityHint={STRINGS.hint}
        icon="checkmark-circle-outline"
        iconColor="primary"
        trailingIcon="chevron-down"
        maxLineCount={2}
        onPress={() => setIsOpen(true)}
      />
      {stepText ? (
        <AppText variant="caption" color="onSurfaceVariant" isCentered numberOfLines={2}>
          {stepText}
        </AppText>
      ) : null}
      <TaskPickerSheet
        isOpen={isOpen}
        title={STRINGS.pickerTitle}
        tasks={tasks}
        selectedTaskId={linkedTask?.id}
        leadingItems={linkedTask ? [unlinkItem] : []}
        onSelect={setLinkedTaskId}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: SPACING.xs } });
