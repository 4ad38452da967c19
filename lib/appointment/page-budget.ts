/** Decides how much of a summary fits on two pages. The phone cannot measure HTML, so sizes are overestimated. */
import { sumBy } from '@/lib/arrays';
import { PAGE_MARGIN_PT, PAPER_SIZES_PT, type PaperSize } from '@/lib/services/pdf-sharing';

import { HABIT_COLUMN_COUNT, LAYOUT_PX } from './stylesheet';
import type { AppointmentSummary, Excerpt, HabitSummary } from './summary';

const MAX_PAGE_COUNT = 2;
/** WebKit's print scale, which fits less on a page than Chromium's 1.33. */
const PX_PER_PT = 1.25;
const NARROW_CHARACTER_PATTERN = /[a-ln-vx-z0-9.,:;!?'’"()-]/;
/** `wide` covers capitals, CJK and emoji. */
const CHARACTER_WIDTH_EM = { space: 0.3, narrow: 0.58, wide: 1.3 };

export interface ShownCounts {
  habitCount: number;
  noteCount: number;
  journalCount: number;
}

interface ListSection {
  itemHeights: number[];
  shownCount: number;
}

/** Next-fit packing, of words into lines or blocks into pages. Only an item larger than `capacity` is split. */
function countBins(itemSizes: readonly number[], capacity: number): number {
  let binCount = 0;
  let freeSize = 0;
  for (const size of itemSizes) {
    if (size > freeSize) {
      const addedBinCount = Math.ceil(size / capacity);
      binCount += addedBinCount;
      freeSize = addedBinCount * capacity;
    }
    freeSize -= size;
  }
  return binCount;
}

function estimateTextHeight(text: string, lineWidth: number): number {
  const { space, narrow, wide } = CHARACTER_WIDTH_EM;
  const wordWidthsEm = text
    .split(' ')
    .map(
      (word) =>
        space + sumBy(word, (character) => (NARROW_CHARACTER_PATTERN.test(character) ? narrow : wide)),
    );
  return countBins(wordWidthsEm, lineWidth / LAYOUT_PX.fontSize) * LAYOUT_PX.line;
}

/** A name, a line of totals, a row of weekdays and the rows of days. */
function estimateHabitHeight({ days }: HabitSummary): number {
  const { blockGap, line, habitRow, cellGap } = LAYOUT_PX;
  return blockGap + 2 * line + (1 + days.length / HABIT_COLUMN_COUNT) * habitRow + cellGap;
}

/** The questions, the mood chart and the tags, which are never left out. */
function estimateRequiredHeights({ questions, tagCounts }: AppointmentSummary, pageWidth: number): number[] {
  const { header, heading, line, chart, tagRow, listIndent } = LAYOUT_PX;
  return [
    header + heading + sumBy(questions, (text) => estimateTextHeight(text, pageWidth - listIndent)),
    heading + 2 * line + chart,
    heading + (1 + tagCounts.length) * tagRow,
  ];
}

/** The heading and its line of text stay with the first item. The last line counts what was left out. */
function listSectionHeights({ itemHeights, shownCount }: ListSection): number[] {
  const [firstHeight = 0, ...otherHeights] = itemHeights.slice(0, shownCount);
  return [LAYOUT_PX.heading + LAYOUT_PX.line + firstHeight, ...otherHeights, LAYOUT_PX.line];
}

export function fitSummaryToPages(summary: AppointmentSummary, paperSize: PaperSize): ShownCounts {
  const pageWidth = (PAPER_SIZES_PT[paperSize].width - 2 * PAGE_MARGIN_PT) * PX_PER_PT;
  const pageHeight = (PAPER_SIZES_PT[paperSize].height - 2 * PAGE_MARGIN_PT) * PX_PER_PT;
  const estimateExcerptHeight = ({ text }: Excerpt): number =>
    LAYOUT_PX.blockGap + estimateTextHeight(text, pageWidth - LAYOUT_PX.excerptLabelWidth);

  const requiredHeights = estimateRequiredHeights(summary, pageWidth);
  const habits =
    summary.habits.length > 0
      ? { itemHeights: summary.habits.map(estimateHabitHeight), shownCount: 0 }
      : null;
  const notes = summary.notes && { itemHeights: summary.notes.map(estimateExcerptHeight), shownCount: 0 };
  const journal = summary.journal && {
    itemHeights: summary.journal.map(estimateExcerptHeight),
    shownCount: 0,
  };
  const sections = [habits, notes, journal].filter((section) => section !== null);

  function tryAddItem(section: ListSection): boolean {
    if (section.shownCount === section.itemHeights.length) return false;
    section.shownCount += 1;
    const blockHeights = [...requiredHeights, ...sections.flatMap(listSectionHeights), LAYOUT_PX.footer];
    if (countBins(blockHeights, pageHeight) <= MAX_PAGE_COUNT) return true;
    section.shownCount -= 1;
    return false;
  }

  // The sections grow in turn, so that a long one cannot displace another.
  let growingSections = sections;
  while (growingSections.length > 0) growingSections = growingSections.filter(tryAddItem);
  return {
    habitCount: habits?.shownCount ?? 0,
    noteCount: notes?.shownCount ?? 0,
    journalCount: journal?.shownCount ?? 0,
  };
}
