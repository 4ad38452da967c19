/** Points, streaks, badges, each day's completed actions and the Premium deep view. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { useAppDate } from '@/components/hooks/use-app-stores';
import { useIsPremium, useRecords } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { ActivityCalendar } from '@/components/report/ActivityCalendar';
import { LockedPatterns } from '@/components/report/LockedPatterns';
import { Patterns } from '@/components/report/Patterns';
import { PointsCard } from '@/components/report/PointsCard';
import { ReportHighlights } from '@/components/report/ReportHighlights';
import { StreakList } from '@/components/report/StreakList';
import { Button } from '@/components/ui/Button';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { Screen } from '@/components/ui/Screen';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { rankHabitsByStreak } from '@/lib/report/overview';

export default function ReportScreen(): ReactNode {
  const collections = useRecords((state) => state);
  const today = useAppDate();
  const isPremium = useIsPremium();
  const rankedHabits = rankHabitsByStreak(collections, today);
  return (
    <Screen header={<TopBar title={REPORT_STRINGS.title} />}>
      <PointsCard />
      <ReportHighlights rankedHabits={rankedHabits} />
      <Button
        label={REPORT_STRINGS.appointment}
        variant="tonal"
        isCompact
        icon="share-outline"
        onPress={() => router.navigate('/appointment')}
      />
      <BadgeGrid />
      <StreakList rankedHabits={rankedHabits} />
      <ActivityCalendar />
      {isPremium ? <Patterns /> : <LockedPatterns />}
      <DisclaimerFooter />
    </Screen>
  );
}
