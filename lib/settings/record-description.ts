/** Names a record so that its owner can find it. End-to-end encrypted text is never part of the name. */
import { RECORD_TYPE_LABELS } from '@/constants/strings/settings';
import { getAppDate } from '@/lib/app-date';
import type { DateFormatter } from '@/lib/date-formatter';
import { type Collection, findRecord } from '@/lib/records/collection';
import type { AppRecord, Habit } from '@/lib/records/types';

function listDetails(
  record: AppRecord,
  habits: Collection<Habit>,
  formatDate: DateFormatter['formatDateWithYear'],
): (string | undefined)[] {
  switch (record.type) {
    case 'habit':
      return [record.name];
    case 'task':
      return [record.title];
    case 'habitCheck':
      return [findRecord(habits, record.habitId)?.name, formatDate(record.date)];
    case 'journalMessage':
      return [formatDate(getAppDate(new Date(record.at)))];
    default:
      return 'date' in record ? [formatDate(record.date)] : [];
  }
}

/** Returns, for example, "Habit tick · Short walk · 14 Jan 2027". */
export function describeRecord(
  record: AppRecord,
  habits: Collection<Habit>,
  formatDate: DateFormatter['formatDateWithYear'],
): string {
  return [RECORD_TYPE_LABELS[record.type], ...listDetails(record, habits, formatDate)]
    .filter(Boolean)
    .join(' · ');
}
