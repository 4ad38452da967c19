/** Suggested habits. One tap adds one, except Medicine, which first asks for its dose times. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '@/components/hooks/use-member';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { HABIT_STRINGS } from '@/constants/strings/habits';
import { getStarterInput, MEDICINE_ICON, type StarterIcon } from '@/lib/habits/starters';
import { addStarterHabits } from '@/store/habit-actions';

import { HabitTile } from './HabitTile';

const STRINGS = HABIT_STRINGS.starters;

export function StarterList({ starters }: { starters: StarterIcon[] }): ReactNode {
  const member = useMember();

  function selectStarter(icon: StarterIcon): void {
    if (icon === MEDICINE_ICON) router.navigate('/habit/medicine');
    else void addStarterHabits(member, [getStarterInput(icon)]);
  }

  return (
    <ListCard>
      {starters.map((icon) => (
        <ListRow
          key={icon}
          aria-label={STRINGS.formatAdd(STRINGS[icon].name)}
          leading={<HabitTile icon={icon} />}
          title={STRINGS[icon].name}
          subtitle={STRINGS[icon].hint}
          trailing={<Icon name="add-circle" size={28} color="primary" />}
          onPress={() => selectStarter(icon)}
        />
      ))}
    </ListCard>
  );
}
