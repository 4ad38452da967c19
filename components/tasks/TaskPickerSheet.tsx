/** A sheet for choosing one task. */
import type { ReactNode } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import type { Task } from '@/lib/records/types';
import { describeSteps } from '@/lib/tasks/task-description';

/** A sheet is not virtualised. Every other task can be started or rescheduled from Tasks. */
const MAX_TASK_COUNT = 50;

interface TaskPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'title' | 'onClose'> {
  tasks: readonly Task[];
  /** Makes the tasks radio choices. */
  selectedTaskId?: string;
  leadingItems?: readonly MenuItem[];
  onSelect(taskId: string): void;
}

export function TaskPickerSheet({
  tasks,
  selectedTaskId,
  leadingItems = [],
  onSelect,
  ...sheetProps
}: TaskPickerSheetProps): ReactNode {
  const taskItems = tasks.slice(0, MAX_TASK_COUNT).map(({ id, title, steps }): MenuItem => ({
    label: title,
    description: describeSteps(steps) ?? undefined,
    icon: 'checkmark-circle-outline',
    isSelected: selectedTaskId === undefined ? undefined : id === selectedTaskId,
    onPress: () => onSelect(id),
  }));
  return <MenuSheet {...sheetProps} items={[...leadingItems, ...taskItems]} />;
}
