/** Moves a calendar view to the previous or next period. */
import type { ReactNode } from 'react';

import { RoundButton } from './RoundButton';

interface PaginationButtonProps {
  direction: 'back' | 'forward';
  label: string;
  disabled: boolean;
  onPress(): void;
}

export function PaginationButton({ direction, ...props }: PaginationButtonProps): ReactNode {
  return <RoundButton {...props} icon={`chevron-${direction}`} variant="tonal" size={36} isRepeatable />;
}
