/** The total points, with the companion. */
import type { ReactNode } from 'react';

import { useRecords } from '@/components/hooks/use-member';
import { TotalCard } from '@/components/ui/TotalCard';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { computeTotalPoints, countAllActions } from '@/lib/progress/points';

export function PointsCard(): ReactNode {
  const totalPoints = useRecords(computeTotalPoints);
  const actionCount = useRecords(countAllActions);
  return <TotalCard total={totalPoints} label={REPORT_STRINGS.formatPointsSource(actionCount)} />;
}
