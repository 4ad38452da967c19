/** The summary's mood chart and its table of sleep, energy and focus. Both read without colour. */
import { SUMMARY_STRINGS } from '@/constants/strings/appointment';
import {
  MOOD_LEVEL_LABELS,
  MOOD_SCORE_LABELS,
  MOOD_SLOT_LABELS,
  MOOD_STRINGS,
  MOOD_TAG_LABELS,
} from '@/constants/strings/mood';
import type { DateFormatter } from '@/lib/date-formatter';
import { buildMoodLine, getDateX, getScoreY } from '@/lib/mood/mood-chart';
import {
  computeAverageScore,
  formatAverageScore,
  listMoodEntriesOnDates,
  MOOD_SCORES,
} from '@/lib/mood/mood-entries';

import { html, type Markup } from './html';
import { LAYOUT_PX, PRINT_COLORS } from './stylesheet';
import type { AppointmentSummary, TagCounts } from './summary';

const PLOT = { left: 52, top: 22, width: 648, height: 128 };
const DATE_LABEL_COUNT = 7;
// The evening marker is larger and drawn first, so it shows around a morning marker at the same score.
const LINE_STYLES = [
  {
    slot: 'evening',
    color: PRINT_COLORS.support,
    markerFill: PRINT_COLORS.support,
    radius: 2.8,
    dashArray: '2 3',
    legendX: 150,
  },
  {
    slot: 'morning',
    color: PRINT_COLORS.highlight,
    markerFill: PRINT_COLORS.surface,
    radius: 2,
    dashArray: 'none',
    legendX: 0,
  },
] as const;
const TAG_COLUMNS = [
  { field: 'goodCount', label: MOOD_LEVEL_LABELS.good, color: PRINT_COLORS.success },
  { field: 'lowCount', label: MOOD_LEVEL_LABELS.low, color: PRINT_COLORS.highlight },
  { field: 'unratedCount', label: SUMMARY_STRINGS.tags.unrated, color: PRINT_COLORS.outline },
  { field: 'unrecordedCount', label: SUMMARY_STRINGS.notRecorded, color: PRINT_COLORS.surfaceVariant },
] as const;

function renderMoodLine(
  { moodEntries, dates }: AppointmentSummary,
  { slot, color, markerFill, radius, dashArray, legendX }: (typeof LINE_STYLES)[number],
): Markup {
  const { path, points } = buildMoodLine(moodEntries, dates, slot, PLOT);
  const average = computeAverageScore(
    listMoodEntriesOnDates(moodEntries, dates).filter((entry) => entry.slot === slot),
  );
  const legendPoint = { x: legendX + 11, y: -8 };
  const legend =
    average === null
      ? MOOD_SLOT_LABELS[slot]
      : SUMMARY_STRINGS.mood.formatLegend(MOOD_SLOT_LABELS[slot], formatAverageScore(average));
  return html`
    <g stroke="${color}" stroke-width="1.4" fill="${markerFill}">
      <path d="${path}M${legendX} ${legendPoint.y}h22" fill="none" stroke-dasharray="${dashArray}" />
      ${[...points, legendPoint].map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${radius}" />`)}
    </g>
    <text x="${legendX + 28}" y="${legendPoint.y + 4}">${legend}</text>
  `;
}

function renderMoodChart(summary: AppointmentSummary, { formatShortDate }: DateFormatter): Markup {
  const { dates } = summary;
  const gridLines = MOOD_SCORES.map((score) => {
    const y = getScoreY(score, PLOT);
    return html`
      <path d="M0 ${y}h${PLOT.width}" stroke="${PRINT_COLORS.border}" />
      <text x="${-PLOT.left}" y="${y + 4}">${score} ${MOOD_SCORE_LABELS[score]}</text>
    `;
  });
  const dateLabels = dates.map((date, index) => {
    if (index % (dates.length / DATE_LABEL_COUNT) !== 0) return false;
    const x = getDateX(index, dates.length, PLOT);
    return html`<text x="${x}" y="${PLOT.height + 8}" text-anchor="middle">${formatShortDate(date)}</text>`;
  });
  return html`
    <svg
      class="chart"
      viewBox="${-PLOT.left} ${-PLOT.top} ${PLOT.left + PLOT.width} ${LAYOUT_PX.chart}"
      preserveAspectRatio="xMinYMid"
      role="img"
      aria-label="${MOOD_STRINGS.history.chart}"
    >
      ${gridLines} ${dateLabels} ${LINE_STYLES.map((style) => renderMoodLine(summary, style))}
    </svg>
  `;
}

export function renderMoodSection(summary: AppointmentSummary, formatter: DateFormatter): Markup {
  const { title, empty, formatAverage, formatLocked } = SUMMARY_STRINGS.mood;
  const entries = listMoodEntriesOnDates(summary.moodEntries, summary.dates);
  const readableEntries = entries.filter(({ content }) => content);
  const lockedCount = entries.length - readableEntries.length;
  const recordedDayCount = new Set(readableEntries.map(({ date }) => date)).size;
  const average = formatAverageScore(computeAverageScore(entries));
  return html`
    <h2>${title}</h2>
    ${entries.length === 0 && html`<p>${empty}</p>`}
    ${
      readableEntries.length > 0 && [
        html`<p>
          ${formatAverage(average, readableEntries.length, recordedDayCount, summary.dates.length)}
        </p>`,
        renderMoodChart(summary, formatter),
      ]
    }
    ${lockedCount > 0 && html`<p class="caption">${formatLocked(lockedCount)}</p>`}
  `;
}

function renderTagRow(counts: TagCounts): Markup {
  const segments = TAG_COLUMNS.map(
    ({ field, color }) => html`<i style="flex: ${counts[field]}; background: ${color}"></i>`,
  );
  return html`
    <tr>
      <th>${MOOD_TAG_LABELS[counts.tag]}</th>
      <td><div class="bar">${segments}</div></td>
      ${TAG_COLUMNS.map(({ field }) => html`<td>${counts[field]}</td>`)}
    </tr>
  `;
}

export function renderTagSection({ tagCounts }: AppointmentSummary): Markup {
  const headings = TAG_COLUMNS.map(
    ({ label, color }) => html`<th><i class="swatch" style="background: ${color}"></i>${label}</th>`,
  );
  return html`
    <h2>${SUMMARY_STRINGS.tags.title}</h2>
    <table class="tags">
      <tr class="caption">
        <th>${SUMMARY_STRINGS.tags.unit}</th>
        <td></td>
        ${headings}
      </tr>
      ${tagCounts.map(renderTagRow)}
    </table>
  `;
}
