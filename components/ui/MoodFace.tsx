/** The pebble face of a mood score. */
import type { ReactNode } from 'react';

import type { FaceName } from '@/constants/artwork';
import type { MoodScore } from '@/lib/records/types';

import { Pebble } from './Pebble';

const FACE_BY_SCORE: Record<MoodScore, FaceName> = { 1: 'rough', 2: 'low', 3: 'okay', 4: 'good', 5: 'great' };

export function MoodFace({ score, width }: { score: MoodScore; width: number }): ReactNode {
  return <Pebble gradient={`mood${score}`} face={FACE_BY_SCORE[score]} width={width} />;
}
