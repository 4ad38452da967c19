/** Today's events of a connected calendar, or the reason why there are none. */
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HiddenAtLargeText } from '@/components/ui/breakpoints';
import { CALENDAR_STRINGS } from '@/constants/strings/calendar';
import { SPACING } from '@/constants/tokens';
import { buildDaySchedule } from '@/lib/calendar/day-schedule';
import { CALENDAR_CACHE } from '@/store/calendar-store';

import { EventCard } from './EventCard';

const STRINGS = CALENDAR_STRINGS.strip;

function EmptySchedule({ icon, message }: { icon: IconName; message: string }): ReactNode {
  return (
    <>
      <SectionHeader title={STRINGS.title} />
      <Card style={styles.emptyCard}>
        <HiddenAtLargeText>
          <IconTile icon={icon} />
        </HiddenAtLargeText>
        <AppText color="onSurfaceVariant" style={styles.message}>
          {message}
        </AppText>
      </Card>
    </>
  );
}

export function DaySchedule(): ReactNode {
  const { appDate, isOnline, now } = useDeviceState((state) => state);
  const hasReadError = useStore(useMember().calendar.state, (state) => state.hasReadError);
  const [cache] = useLocalSetting(CALENDAR_CACHE);

  if (cache?.date !== appDate) {
    return isOnline && !hasReadError ? (
      <EmptySchedule icon="calendar-outline" message={STRINGS.loading} />
    ) : (
      <EmptySchedule icon="cloud-offline-outline" message={STRINGS.unreachable} />
    );
  }
  if (cache.events.length === 0) return <EmptySchedule icon="cafe-outline" message={STRINGS.empty} />;
  return (
    <>
      <SectionHeader
        title={STRINGS.title}
        trailing={
          <AppText variant="label" color="onSurfaceVariant">
            {STRINGS.formatEventCount(cache.events.length)}
          </AppText>
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.events}
      >
        {buildDaySchedule(cache.events, now).map((event) => (
          <EventCard key={event.id} event={event} now={now} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  message: { flex: 1 },
  // Reaches the screen's edges, and leaves room for the cards' shadows.
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.md },
  events: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
