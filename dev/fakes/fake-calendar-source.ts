/** A calendar with the same events every day. */
import { combineDateAndTime, type IsoDate } from '@/lib/app-date';
import type { CalendarResult, CalendarSource } from '@/lib/services/calendar-source';

const EVENTS = [
  { title: 'Team catch-up', startTime: '10:30', endTime: '11:00' },
  { title: 'Lunch with Alex', startTime: '12:30', endTime: '13:30' },
  { title: 'School pick-up', startTime: '15:15', endTime: '15:45' },
];

export type CalendarScenario = 'events' | 'empty' | 'denied' | 'expired';

export class FakeCalendarSource implements CalendarSource {
  scenario: CalendarScenario = 'events';

  setScenario(scenario: CalendarScenario): void {
    this.scenario = scenario;
  }

  async requestAccess(): Promise<boolean> {
    if (this.scenario === 'expired') this.scenario = 'events';
    return this.scenario !== 'denied';
  }

  async listEvents(date: IsoDate): Promise<CalendarResult> {
    if (this.scenario === 'denied' || this.scenario === 'expired') return { status: this.scenario };
    const events = EVENTS.map(({ title, startTime, endTime }) => ({
      id: `${date}:${startTime}`,
      title,
      start: combineDateAndTime(date, startTime).toISOString(),
      end: combineDateAndTime(date, endTime).toISOString(),
      allDay: false,
    }));
    return { status: 'connected', events: this.scenario === 'events' ? events : [] };
  }
}
