/** The read-only interface to the user's calendar. */
import type { IsoDate } from '@/lib/app-date';

export interface CalendarEvent {
  id: string;
  title: string;
  start: string;
  end: string;
  allDay: boolean;
}

export type CalendarResult =
  { status: 'connected'; events: CalendarEvent[] } | { status: 'denied' | 'expired' };

export interface CalendarSource {
  /** Resolves to whether the user granted access. */
  requestAccess(): Promise<boolean>;
  listEvents(date: IsoDate): Promise<CalendarResult>;
}
