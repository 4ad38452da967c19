/** A habit's icon on its tinted square. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { Tone } from '@/components/ui/theme';
import { type HabitIconName, parseHabitIcon } from '@/lib/habits/habit-icons';

const TONE_BY_ICON: Record<HabitIconName, Tone> = {
  walk: 'success',
  water: 'primary',
  medkit: 'support',
  alarm: 'warning',
  bed: 'support',
  nutrition: 'success',
  book: 'primary',
  barbell: 'warning',
  brush: 'primary',
  'musical-notes': 'support',
  paw: 'warning',
  heart: 'success',
};

export function HabitTile({ icon, size }: { icon: string; size?: number }): ReactNode {
  const habitIcon = parseHabitIcon(icon);
  return <IconTile icon={`${habitIcon}-outline`} tone={TONE_BY_ICON[habitIcon]} size={size} />;
}
