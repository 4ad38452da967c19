/** The geometry of the mood line chart. */
import { curveMonotoneX, line } from 'd3-shape';

import type { IsoDate, MoodSlot } from '@/lib/app-date';
import type { Collection } from '@/lib/records/collection';
import type { MoodEntry, MoodScore } from '@/lib/records/types';

import { findMoodEntry, MOOD_SCORES } from './mood-entries';

export interface ChartSize {
  width: number;
  height: number;
}

interface ChartPoint {
  date: IsoDate;
  x: number;
  y: number;
}

export interface MoodLine {
  points: ChartPoint[];
  /** An SVG path with a gap at each slot that has no readable entry. */
  path: string;
}

/** Each score is centred in one of five equal rows. */
export function getScoreY(score: MoodScore, { height }: ChartSize): number {
  return ((MOOD_SCORES.length - score + 0.5) * height) / MOOD_SCORES.length;
}

/** Each date is centred in one of `dateCount` equal columns. */
export function getDateX(dateIndex: number, dateCount: number, { width }: ChartSize): number {
  return ((dateIndex + 0.5) * width) / dateCount;
}

export function buildMoodLine(
  entries: Collection<MoodEntry>,
  dates: readonly IsoDate[],
  slot: MoodSlot,
  size: ChartSize,
): MoodLine {
  const points = dates.map((date, index): ChartPoint => {
    const score = findMoodEntry(entries, { date, slot })?.content?.score;
    return { date, x: getDateX(index, dates.length, size), y: score ? getScoreY(score, size) : NaN };
  });
  const hasScore = ({ y }: ChartPoint): boolean => !Number.isNaN(y);
  const buildPath = line<ChartPoint>()
    .x(({ x }) => x)
    .y(({ y }) => y)
    .defined(hasScore)
    .curve(curveMonotoneX);
  return { points: points.filter(hasScore), path: buildPath(points) ?? '' };
}
