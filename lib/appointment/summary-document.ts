/** Renders an appointment summary as a self-contained HTML document of at most two pages. */
import { PEBBLE_GRADIENTS, PEBBLE_HEIGHT, PEBBLE_PATH, PEBBLE_WIDTH } from '@/constants/artwork';
import { SUMMARY_STRINGS } from '@/constants/strings/appointment';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { createDateFormatter, type DateFormatter } from '@/lib/date-formatter';
import type { LocaleSettings } from '@/lib/services/device';
import type { PaperSize, PdfDocument } from '@/lib/services/pdf-sharing';

import { renderHabit } from './habit-html';
import { html, type Markup } from './html';
import { renderMoodSection, renderTagSection } from './mood-html';
import { fitSummaryToPages } from './page-budget';
import { STYLESHEET } from './stylesheet';
import type { AppointmentSummary, Excerpt, HabitSummary } from './summary';

const LETTER_REGION_CODES = ['US', 'CA', 'MX', 'PH', 'PR', 'CL', 'CO'];

function renderHeader(
  { startDate, endDate, dates }: AppointmentSummary,
  { formatDateWithYear }: DateFormatter,
): Markup {
  const period = SUMMARY_STRINGS.formatPeriod(
    formatDateWithYear(startDate),
    formatDateWithYear(endDate),
    dates.length,
  );
  return html`
    <header>
      <div>
        <h1>${SUMMARY_STRINGS.title}</h1>
        <p>${period}</p>
      </div>
      <svg width="20" height="16" viewBox="0 0 ${PEBBLE_WIDTH} ${PEBBLE_HEIGHT}" aria-hidden="true">
        <path d="${PEBBLE_PATH}" fill="${PEBBLE_GRADIENTS.primary[1]}" />
      </svg>
      <b>${COMMON_STRINGS.appName}</b>
    </header>
  `;
}

function renderQuestionSection(questions: readonly string[]): Markup {
  return html`
    <h2>${SUMMARY_STRINGS.questions}</h2>
    <ol>
      ${questions.map((question) => html`<li>${question}</li>`)}
    </ol>
  `;
}

function renderHabitSection(
  habits: readonly HabitSummary[],
  shownCount: number,
  formatter: DateFormatter,
): Markup {
  const { title, legend, formatOmitted } = SUMMARY_STRINGS.habits;
  const omittedCount = habits.length - shownCount;
  return html`
    <h2>${title}</h2>
    <p class="caption">${legend}</p>
    ${habits.slice(0, shownCount).map((habit) => renderHabit(habit, formatter))}
    ${omittedCount > 0 && html`<p class="caption">${formatOmitted(omittedCount)}</p>`}
  `;
}

function renderExcerpt({ date, label, text }: Excerpt, { formatShortDate }: DateFormatter): Markup {
  return html`
    <div class="excerpt">
      <p class="caption">${formatShortDate(date)} · ${label}</p>
      <p dir="auto">${text}</p>
    </div>
  `;
}

function renderExcerptSection(
  kind: 'notes' | 'journal',
  excerpts: readonly Excerpt[],
  shownCount: number,
  formatter: DateFormatter,
): Markup {
  const { title, empty, formatOmitted } = SUMMARY_STRINGS[kind];
  const omittedCount = excerpts.length - shownCount;
  return html`
    <h2>${title}</h2>
    ${excerpts.length === 0 && html`<p>${empty}</p>`}
    ${excerpts.slice(0, shownCount).map((excerpt) => renderExcerpt(excerpt, formatter))}
    ${omittedCount > 0 && html`<p class="caption">${formatOmitted(omittedCount)}</p>`}
  `;
}

function renderPage(summary: AppointmentSummary, paperSize: PaperSize, formatter: DateFormatter): Markup {
  const { questions, habits, notes, journal } = summary;
  const { habitCount, noteCount, journalCount } = fitSummaryToPages(summary, paperSize);
  return html`
    <!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${SUMMARY_STRINGS.title}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${[
          renderHeader(summary, formatter),
          questions.length > 0 && renderQuestionSection(questions),
          renderMoodSection(summary, formatter),
          renderTagSection(summary),
          habits.length > 0 && renderHabitSection(habits, habitCount, formatter),
          notes !== null && renderExcerptSection('notes', notes, noteCount, formatter),
          journal !== null && renderExcerptSection('journal', journal, journalCount, formatter),
        ]}
        <footer class="caption">${SUMMARY_STRINGS.footer}</footer>
      </body>
    </html>
  `;
}

export function renderSummaryDocument(summary: AppointmentSummary, locale: LocaleSettings): PdfDocument {
  const paperSize = LETTER_REGION_CODES.includes(locale.regionCode ?? '') ? 'letter' : 'a4';
  return {
    name: SUMMARY_STRINGS.formatFileName(summary.endDate),
    html: renderPage(summary, paperSize, createDateFormatter(locale)).source,
    paperSize,
  };
}
