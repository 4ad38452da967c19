/** Tasks. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { TabHeader } from '@/components/navigation/TabHeader';
import { NewTaskForm } from '@/components/tasks/NewTaskForm';
import { OpenTaskList } from '@/components/tasks/OpenTaskList';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { TASK_STRINGS } from '@/constants/strings/tasks';

const MENU_ITEMS: MenuItem[] = [
  {
    label: TASK_STRINGS.completed.title,
    description: TASK_STRINGS.completed.description,
    icon: 'checkmark-done',
    onPress: () => router.navigate('/task/completed'),
  },
];

export default function TasksScreen(): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuButton = (
    <RoundButton icon="ellipsis-horizontal" label={TASK_STRINGS.menu} onPress={() => setIsMenuOpen(true)} />
  );
  return (
    <Screen
      header={<TabHeader title={TASK_STRINGS.title} subtitle={TASK_STRINGS.subtitle} trailing={menuButton} />}
      footer={<NewTaskForm />}
      isScrollable={false}
    >
      <OpenTaskList />
      <MenuSheet
        isOpen={isMenuOpen}
        title={TASK_STRINGS.title}
        items={MENU_ITEMS}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
