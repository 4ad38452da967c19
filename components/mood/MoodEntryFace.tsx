/** An entry's face, or a lock when this phone cannot decrypt it. */
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { MoodFace } from '@/components/ui/MoodFace';
import type { MoodEntry } from '@/lib/records/types';

const WIDTH = 46;

export function MoodEntryFace({ entry }: { entry: MoodEntry }): ReactNode {
  if (!entry.content) return <IconTile icon="lock-closed" tone="neutral" size={WIDTH} />;
  return <MoodFace score={entry.content.score} width={WIDTH} />;
}
