/** Formats a mood entry as display text. */
import {
  MOOD_LEVEL_LABELS,
  MOOD_SCORE_LABELS,
  MOOD_STRINGS,
  MOOD_TAG_LABELS,
} from '@/constants/strings/mood';
import type { MoodContent, MoodTag, MoodTagLevel } from '@/lib/records/types';

/** Returns "Sleep" or "Low sleep". */
export function describeTag(tag: MoodTag, level: MoodTagLevel | undefined): string {
  const levelLabel = level && MOOD_LEVEL_LABELS[level];
  return levelLabel ? `${levelLabel} ${tag}` : MOOD_TAG_LABELS[tag];
}

export function describeMoodContent(content: MoodContent | null): string {
  if (!content) return MOOD_STRINGS.locked;
  const { score, note, feelings, tags, tagLevels } = content;
  const tagText = tags.map((tag) => describeTag(tag, tagLevels[tag])).join(', ');
  return [MOOD_SCORE_LABELS[score], note, feelings.join(', '), tagText].filter(Boolean).join(' · ');
}
