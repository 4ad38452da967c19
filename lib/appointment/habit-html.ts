/** One habit in the summary: its totals and a table of check times. A day with no check is only unrecorded. */
import { SUMMARY_STRINGS } from '@/constants/strings/appointment';
import { getWeekday } from '@/lib/app-date';
import type { DateFormatter } from '@/lib/date-formatter';
import type { HabitDayStatus } from '@/lib/habits/schedule';

import { html, type Markup } from './html';
import { HABIT_COLUMN_COUNT } from './stylesheet';
import type { HabitDay, HabitSummary } from './summary';

const STRINGS = SUMMARY_STRINGS.habits;

function describeHabit({ days, medianCheckedAt }: HabitSummary, { formatTime }: DateFormatter): string {
  const countDays = (status: HabitDayStatus): number => days.filter((day) => day.status === status).length;
  const parts = [
    countDays('done') > 0 && STRINGS.formatDone(countDays('done')),
    medianCheckedAt && STRINGS.formatMedianTime(formatTime(medianCheckedAt)),
    countDays('rest') > 0 && STRINGS.formatRest(countDays('rest')),
    countDays('open') > 0 && STRINGS.formatUnrecorded(countDays('open')),
  ];
  return parts.filter(Boolean).join(' · ') || STRINGS.unscheduled;
}

function renderDayCell({ status, checkedAt }: HabitDay, { formatTime }: DateFormatter): Markup {
  return html`<td class="${status}">${checkedAt ? formatTime(checkedAt) : STRINGS.symbols[status]}</td>`;
}

export function renderHabit(habit: HabitSummary, formatter: DateFormatter): Markup {
  const { name, days } = habit;
  const weekdays = days
    .slice(0, HABIT_COLUMN_COUNT)
    .map(({ date }) => html`<th>${formatter.formatWeekday(getWeekday(date), 'short')}</th>`);
  const rows = days.map(({ date }, index) => {
    if (index % HABIT_COLUMN_COUNT !== 0) return false;
    const cells = days.slice(index, index + HABIT_COLUMN_COUNT).map((day) => renderDayCell(day, formatter));
    return html`
      <tr>
        <th>${formatter.formatShortDate(date)}</th>
        ${cells}
      </tr>
    `;
  });
  return html`
    <div class="habit">
      <h3>${name}</h3>
      <p class="caption">${describeHabit(habit, formatter)}</p>
      <table>
        <tr>
          <th></th>
          ${weekdays}
        </tr>
        ${rows}
      </table>
    </div>
  `;
}
