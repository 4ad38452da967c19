/** The button that opens a habit's actions, and the question before deleting it. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAppDate } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { RoundButton } from '@/components/ui/RoundButton';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import type { HabitDayStatus } from '@/lib/habits/schedule';
import type { Habit } from '@/lib/records/types';
import { deleteHabit, pauseHabit, resumeHabit } from '@/store/habit-actions';
import { setRestDay } from '@/store/habit-check-actions';
import type { Member } from '@/store/member';

import { useHabitDay } from './use-habit-day';

const STRINGS = HABIT_STRINGS.menu;

function listScheduleItems(member: Member, habit: Habit, todayStatus: HabitDayStatus): MenuItem[] {
  if (habit.archived) {
    return [{ label: STRINGS.resume, icon: 'play-outline', onPress: () => resumeHabit(member, habit) }];
  }
  const items: MenuItem[] = [];
  if (todayStatus === 'open') {
    items.push({
      label: STRINGS.startRestDay,
      description: STRINGS.startRestDayHint,
      icon: 'moon-outline',
      onPress: () => setRestDay(member, habit, true),
    });
  }
  if (todayStatus === 'rest') {
    items.push({
      label: STRINGS.endRestDay,
      icon: 'sunny-outline',
      onPress: () => setRestDay(member, habit, false),
    });
  }
  items.push({
    label: STRINGS.pause,
    description: STRINGS.pauseHint,
    icon: 'pause-outline',
    onPress: () => pauseHabit(member, habit),
  });
  return items;
}

interface HabitMenuProps {
  habit: Habit;
  /** In the month view's header, the menu has no link to the month view. */
  placement: 'card' | 'header';
  onDeleted?(): void;
}

export function HabitMenu({ habit, placement, onDeleted }: HabitMenuProps): ReactNode {
  const member = useMember();
  const today = useAppDate();
  const { status } = useHabitDay(habit, today);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (await deleteHabit(member, habit)) onDeleted?.();
  }

  const historyItem: MenuItem = {
    label: STRINGS.history,
    icon: 'calendar-outline',
    onPress: () => router.navigate(`/habit/${habit.id}`),
  };
  const items: MenuItem[] = [
    ...(placement === 'card' ? [historyItem] : []),
    {
      label: COMMON_STRINGS.edit,
      icon: 'create-outline',
      onPress: () => router.navigate(`/habit/edit?id=${habit.id}`),
    },
    ...listScheduleItems(member, habit, status),
    {
      label: COMMON_STRINGS.delete,
      icon: 'trash-outline',
      isDestructive: true,
      confirmation: {
        title: STRINGS.deleteTitle,
        message: STRINGS.formatDeleteMessage(habit.name),
        confirmLabel: STRINGS.deleteConfirm,
        cancelLabel: STRINGS.deleteCancel,
      },
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <RoundButton
        icon="ellipsis-horizontal"
        label={STRINGS.formatLabel(habit.name)}
        variant={placement === 'card' ? 'plain' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} title={habit.name} items={items} onClose={() => setIsOpen(false)} />
    </>
  );
}
