/** The condition tags. A chosen tag can also be marked low or good. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MOOD_LEVEL_LABELS, MOOD_STRINGS, MOOD_TAG_LABELS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import { toggleItem } from '@/lib/arrays';
import { describeTag } from '@/lib/mood/mood-description';
import { MOOD_TAGS } from '@/lib/mood/mood-entries';
import type { MoodContent, MoodTag, MoodTagLevel } from '@/lib/records/types';

const TAG_ICONS = { sleep: 'bed-outline', energy: 'flash-outline', focus: 'locate-outline' } as const;
const LEVELS: MoodTagLevel[] = ['low', 'good'];

type TagSelection = Pick<MoodContent, 'tags' | 'tagLevels'>;

export function TagPicker({
  tags,
  tagLevels,
  onChange,
}: TagSelection & { onChange(selection: TagSelection): void }): ReactNode {
  function toggleTag(tag: MoodTag): void {
    onChange({ tags: toggleItem(tags, tag), tagLevels: { ...tagLevels, [tag]: undefined } });
  }

  function toggleLevel(tag: MoodTag, level: MoodTagLevel): void {
    onChange({ tags, tagLevels: { ...tagLevels, [tag]: tagLevels[tag] === level ? undefined : level } });
  }

  return (
    <>
      <SectionHeader title={MOOD_STRINGS.form.tags} />
      <ChipGroup>
        {MOOD_TAGS.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={MOOD_TAG_LABELS[tag]}
            icon={TAG_ICONS[tag]}
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipGroup>
      {tags.length > 0 && (
        <ListCard>
          {MOOD_TAGS.filter((tag) => tags.includes(tag)).map((tag) => (
            <View key={tag} role="radiogroup" aria-label={MOOD_TAG_LABELS[tag]} style={styles.levelRow}>
              <AppText variant="bodyStrong" style={styles.levelLabel}>
                {MOOD_TAG_LABELS[tag]}
              </AppText>
              <ChipGroup>
                {LEVELS.map((level) => (
                  <Chip
                    key={level}
                    role="radio"
                    label={MOOD_LEVEL_LABELS[level]}
                    aria-label={describeTag(tag, level)}
                    isSelected={tagLevels[tag] === level}
                    onPress={() => toggleLevel(tag, level)}
                  />
                ))}
              </ChipGroup>
            </View>
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  levelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  levelLabel: { flexGrow: 1 },
});
