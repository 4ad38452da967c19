/** Computes the reminders to schedule from the records. */
import { REMINDER_STRINGS } from '@/constants/strings/reminders';
import {
  combineDateAndTime,
  getAppDate,
  type IsoDate,
  listDatesEndingOn,
  shiftDate,
  type TimeOfDay,
} from '@/lib/app-date';
import { DAY_MS } from '@/lib/durations';
import { listHabits } from '@/lib/habits/habits';
import { getHabitDayStatus } from '@/lib/habits/schedule';
import { type DatedSlot, findMoodEntry, MOOD_SLOTS } from '@/lib/mood/mood-entries';
import { readPreferences } from '@/lib/preferences';
import { type Collection, type Collections, findRecord } from '@/lib/records/collection';
import type { Habit } from '@/lib/records/types';
import type { LocalNotification } from '@/lib/services/notifier';

export const REMINDER_ID_PREFIX = 'reminder:';
export const PLAN_RECORD_TYPES = ['habit', 'habitCheck', 'moodEntry', 'preference'] as const;

const PLANNED_DAY_COUNT = 14;
const STRINGS = REMINDER_STRINGS.notifications;

/** A time before 04:00 lies at the end of `appDate`, on the next calendar date. */
function getFireTime(appDate: IsoDate, time: TimeOfDay): number {
  const instant = combineDateAndTime(appDate, time);
  return (
    getAppDate(instant) === appDate ? instant : combineDateAndTime(shiftDate(appDate, 1), time)
  ).getTime();
}

function buildMoodReminder({ date, slot }: DatedSlot, time: TimeOfDay): LocalNotification {
  return {
    ...STRINGS[slot],
    id: `${REMINDER_ID_PREFIX}mood:${date}:${slot}`,
    channel: 'reminders',
    fireAt: getFireTime(date, time),
    route: `/mood/log?date=${date}&slot=${slot}`,
    category: 'snooze',
    moodEntry: { date, slot },
  };
}

/** Done is offered only with the name, because the user must know which habit it checks. */
function buildHabitReminder(habit: Habit, date: IsoDate, time: TimeOfDay): LocalNotification {
  return {
    ...(habit.showsNameInReminder
      ? { title: habit.name, body: STRINGS.namedHabitBody }
      : STRINGS.unnamedHabit),
    id: `${REMINDER_ID_PREFIX}habit:${habit.id}:${date}`,
    channel: 'reminders',
    fireAt: getFireTime(date, time),
    route: '/habits',
    category: habit.showsNameInReminder ? 'doneOrSnooze' : 'snooze',
    habitCheck: { habitId: habit.id, date },
  };
}

function listMoodReminders({ preference }: Collections, dates: IsoDate[]): LocalNotification[] {
  return MOOD_SLOTS.flatMap((slot) => {
    const time = readPreferences(preference)[`${slot}Reminder`];
    return time ? dates.map((date) => buildMoodReminder({ date, slot }, time)) : [];
  });
}

function listHabitReminders(collections: Collections, dates: IsoDate[]): LocalNotification[] {
  return listHabits(collections.habit)
    .flatMap((habit) => {
      const time = habit.reminderTime;
      return time ? dates.map((date) => buildHabitReminder(habit, date, time)) : [];
    })
    .sort((left, right) => left.fireAt - right.fireAt);
}

/** True once the mood slot is logged, or the habit is done, not due or deleted. */
export function isReminderObsolete(
  { moodEntry, habitCheck }: LocalNotification,
  collections: Collections,
): boolean {
  if (moodEntry) return findMoodEntry(collections.moodEntry, moodEntry) !== undefined;
  if (!habitCheck) return false;
  const habit = findRecord(collections.habit, habitCheck.habitId);
  return !habit || getHabitDayStatus(habit, collections.habitCheck, habitCheck.date) !== 'open';
}

export interface ReminderPlan {
  upcomingReminders: LocalNotification[];
  /** Today's reminders whose time has passed. Android can deliver one late, so it is not cancelled. */
  elapsedReminders: LocalNotification[];
}

/** Mood reminders come first. Habit reminders fill the rest of `maxCount`, soonest first. */
export function planReminders(collections: Collections, now: Date, maxCount: number): ReminderPlan {
  const dates = listDatesEndingOn(shiftDate(getAppDate(now), PLANNED_DAY_COUNT), PLANNED_DAY_COUNT + 1);
  const nowMs = now.getTime();
  const reminders = [...listMoodReminders(collections, dates), ...listHabitReminders(collections, dates)]
    .filter(({ fireAt }) => fireAt <= nowMs + PLANNED_DAY_COUNT * DAY_MS)
    .filter((reminder) => !isReminderObsolete(reminder, collections));
  return {
    upcomingReminders: reminders.filter(({ fireAt }) => fireAt > nowMs).slice(0, maxCount),
    elapsedReminders: reminders.filter(({ fireAt }) => fireAt <= nowMs),
  };
}

export function hasHabitReminders(habits: Collection<Habit>): boolean {
  return listHabits(habits).some(({ reminderTime, archived }) => reminderTime !== null && !archived);
}

export function hasReminders({ habit, preference }: Collections): boolean {
  const { morningReminder, eveningReminder } = readPreferences(preference);
  return morningReminder !== null || eveningReminder !== null || hasHabitReminders(habit);
}
