/** The screen-reader action that does what a swipe does. */
import type { AccessibilityProps } from 'react-native';

import { useMember } from '@/components/hooks/use-member';
import { COMMON_STRINGS } from '@/constants/strings/common';
import type { Task } from '@/lib/records/types';
import { deleteTask } from '@/store/task-actions';

const DELETE_ACTION = { name: 'delete', label: COMMON_STRINGS.delete };

export function useDeleteAction(
  task: Task,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const member = useMember();
  return {
    accessibilityActions: [DELETE_ACTION],
    onAccessibilityAction({ nativeEvent }) {
      if (nativeEvent.actionName === DELETE_ACTION.name) void deleteTask(member, task);
    },
  };
}
