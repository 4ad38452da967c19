/** One event of the calendar strip. */
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type Tone, TONE_ROLES } from '@/components/ui/theme';
import { CALENDAR_STRINGS } from '@/constants/strings/calendar';
import { SPACING } from '@/constants/tokens';
import type { EventTiming, ScheduledEvent } from '@/lib/calendar/day-schedule';

const STRINGS = CALENDAR_STRINGS.strip;
const MAX_COUNTDOWN_MINUTES = 90;
const TIMING_APPEARANCES: Record<EventTiming, { icon: IconName; tone?: Tone }> = {
  allDay: { icon: 'sunny-outline' },
  ended: { icon: 'checkmark', tone: 'neutral' },
  current: { icon: 'radio-button-on', tone: 'success' },
  next: { icon: 'time', tone: 'primary' },
  later: { icon: 'time-outline' },
};

function getTimingLabel({ start, timing }: ScheduledEvent, now: Date): string {
  const remainingMinutes = differenceInMinutes(start, now, { roundingMethod: 'ceil' });
  const hasCountdown = timing === 'next' && remainingMinutes <= MAX_COUNTDOWN_MINUTES;
  return hasCountdown ? STRINGS.formatCountdown(remainingMinutes) : STRINGS.timingLabels[timing];
}

export function EventCard({ event, now }: { event: ScheduledEvent; now: Date }): ReactNode {
  const { formatTime } = useDateFormatter();
  const { icon, tone } = TIMING_APPEARANCES[event.timing];
  const color = TONE_ROLES[tone ?? 'neutral'].content;
  return (
    <Card accessible tone={tone} style={styles.card}>
      <View style={styles.timing}>
        <Icon name={icon} size={15} color={color} />
        <AppText variant="captionStrong" color={color}>
          {getTimingLabel(event, now)}
        </AppText>
      </View>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {event.title.trim() || STRINGS.untitledEvent}
      </AppText>
      <AppText variant="caption" color={color}>
        {event.allDay
          ? STRINGS.wholeDay
          : STRINGS.formatTimeRange(formatTime(new Date(event.start)), formatTime(new Date(event.end)))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minWidth: 144, maxWidth: 250, gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  timing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
