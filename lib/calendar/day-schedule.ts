/** Orders one day's calendar events and relates each to the current time. */
import type { CalendarEvent } from '@/lib/services/calendar-source';

export type EventTiming = 'allDay' | 'ended' | 'current' | 'next' | 'later';

export interface ScheduledEvent extends CalendarEvent {
  timing: EventTiming;
}

/** Ended events go last, so that the start of the strip always shows what is ahead. */
const TIMING_ORDER: readonly EventTiming[] = ['current', 'next', 'later', 'allDay', 'ended'];

export function buildDaySchedule(events: readonly CalendarEvent[], now: Date): ScheduledEvent[] {
  const nowMs = now.getTime();
  const startTimesMs = events.filter(({ allDay }) => !allDay).map(({ start }) => Date.parse(start));
  const nextStartMs = Math.min(...startTimesMs.filter((startMs) => startMs > nowMs));

  function getTiming({ allDay, start, end }: CalendarEvent): EventTiming {
    if (allDay) return 'allDay';
    if (Date.parse(end) <= nowMs) return 'ended';
    if (Date.parse(start) <= nowMs) return 'current';
    return Date.parse(start) === nextStartMs ? 'next' : 'later';
  }

  return events
    .map((event) => ({ ...event, timing: getTiming(event) }))
    .sort(
      (left, right) =>
        TIMING_ORDER.indexOf(left.timing) - TIMING_ORDER.indexOf(right.timing) ||
        Date.parse(left.start) - Date.parse(right.start),
    );
}
