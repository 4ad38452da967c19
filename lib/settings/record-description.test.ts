import {
  buildHabit,
  buildHabitCheck,
  buildJournalMessage,
  buildJournalSession,
  buildMoodEntry,
  buildTask,
} from '@/test/builders';

import { describeRecord } from './record-description';

const habit = buildHabit({ name: 'Short walk' });
const habits = new Map([['all', new Map([[habit.id, habit]])]]);

it.each([
  ['Habit · Short walk', habit],
  ['Habit tick · Short walk · 2027-01-14', buildHabitCheck(habit)],
  ['Habit tick · 2027-01-14', buildHabitCheck(buildHabit())],
  ['Task · Reply to school', buildTask({ title: 'Reply to school' })],
  ['Mood check-in · 2027-01-14', buildMoodEntry({ note: 'Private' })],
  ['Journal message · 2027-01-14', buildJournalMessage(buildJournalSession(), { text: 'Private' })],
])('describes a record as "%s"', (expectedDescription, record) => {
  expect(describeRecord(record, habits, (date) => date)).toBe(expectedDescription);
});
