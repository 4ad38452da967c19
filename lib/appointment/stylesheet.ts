/** The print styles of the summary, and the heights from which its length is predicted. */
import { DEFAULT_THEME_NAME, PALETTES } from '@/constants/palettes';

import { html } from './html';

export const PRINT_COLORS = PALETTES[DEFAULT_THEME_NAME].light;
export const HABIT_COLUMN_COUNT = 14;

export const LAYOUT_PX = {
  fontSize: 12,
  line: 17,
  header: 56,
  heading: 38,
  chart: 165,
  tagRow: 21,
  habitRow: 15,
  cellGap: 2,
  blockGap: 6,
  listIndent: 24,
  excerptLabelWidth: 136,
  footer: 48,
} as const;

export const STYLESHEET = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  body {
    color: ${PRINT_COLORS.onSurface};
    font-family: Helvetica, Arial, sans-serif;
    font-size: ${LAYOUT_PX.fontSize}px;
    line-height: ${LAYOUT_PX.line}px;
    overflow-wrap: anywhere;
  }
  header {
    height: ${LAYOUT_PX.header}px;
    display: flex;
    align-items: center;
    gap: 8px;
    padding-bottom: 8px;
    border-bottom: 2px solid ${PRINT_COLORS.primary};
  }
  header div {
    flex: 1;
  }
  h1 {
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    height: ${LAYOUT_PX.heading}px;
    padding-top: 16px;
    color: ${PRINT_COLORS.onPrimaryContainer};
    font-size: 15px;
    break-after: avoid;
  }
  h3 {
    font-size: inherit;
  }
  footer {
    min-height: ${LAYOUT_PX.footer}px;
    padding-top: 14px;
    break-inside: avoid;
  }
  ol {
    padding-left: ${LAYOUT_PX.listIndent}px;
  }
  table {
    width: 100%;
    table-layout: fixed;
  }
  th {
    font-weight: normal;
  }
  .caption {
    color: ${PRINT_COLORS.onSurfaceVariant};
    font-size: 10.5px;
  }
  h2 + .caption {
    break-after: avoid;
  }
  .chart {
    display: block;
    width: 100%;
    height: ${LAYOUT_PX.chart}px;
    font-size: 10.5px;
    fill: ${PRINT_COLORS.onSurfaceVariant};
  }
  .tags {
    border-collapse: collapse;
    text-align: right;
  }
  .tags tr {
    height: ${LAYOUT_PX.tagRow}px;
    border-bottom: 1px solid ${PRINT_COLORS.border};
  }
  .tags th:first-child {
    width: 64px;
    text-align: left;
  }
  .tags td:nth-child(2) {
    width: 32%;
  }
  .bar {
    height: 9px;
    display: flex;
    border-radius: 5px;
    overflow: hidden;
    background: ${PRINT_COLORS.surfaceVariant};
  }
  .swatch {
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 4px;
    border-radius: 4px;
  }
  .habit {
    padding-top: ${LAYOUT_PX.blockGap}px;
    break-inside: avoid;
  }
  .habit table {
    border-spacing: ${LAYOUT_PX.cellGap}px;
    font-size: 8.5px;
    line-height: 1;
    text-align: center;
    white-space: nowrap;
  }
  .habit th,
  .habit td {
    height: ${LAYOUT_PX.habitRow - LAYOUT_PX.cellGap}px;
    overflow: hidden;
    border: 1px solid transparent;
    border-radius: 3px;
    color: ${PRINT_COLORS.onSurfaceVariant};
  }
  .habit th:first-child {
    width: 38px;
    text-align: left;
  }
  .habit .done {
    background: ${PRINT_COLORS.successContainer};
    color: ${PRINT_COLORS.onSurface};
  }
  .habit .open {
    border-color: ${PRINT_COLORS.backdropFar};
  }
  .excerpt {
    display: flex;
    padding: ${LAYOUT_PX.blockGap / 2}px 0 ${LAYOUT_PX.blockGap / 2 - 1}px;
    border-bottom: 1px solid ${PRINT_COLORS.border};
    break-inside: avoid;
  }
  .excerpt .caption {
    width: ${LAYOUT_PX.excerptLabelWidth}px;
    flex: none;
    overflow: hidden;
    white-space: nowrap;
    text-overflow: ellipsis;
  }
</style>`;
