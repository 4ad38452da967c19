/** Optional feeling words for `score`. The list starts collapsed unless `feelings` has a word. */
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextLink } from '@/components/ui/TextLink';
import { FEELING_WORDS, MOOD_STRINGS } from '@/constants/strings/mood';
import { SPACING } from '@/constants/tokens';
import { toggleItem } from '@/lib/arrays';
import type { MoodScore } from '@/lib/records/types';

interface FeelingPickerProps {
  score: MoodScore;
  feelings: string[];
  onChange(feelings: string[]): void;
}

export function FeelingPicker({ score, feelings, onChange }: FeelingPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(feelings.length > 0);
  if (!isExpanded) {
    return (
      <TextLink
        label={MOOD_STRINGS.form.addFeelings}
        trailingIcon="chevron-down"
        onPress={() => setIsExpanded(true)}
        style={styles.link}
      />
    );
  }

  // Words chosen for another score stay visible, so that they can be removed.
  const words = [...new Set([...FEELING_WORDS[score], ...feelings])];
  return (
    <>
      <SectionHeader title={MOOD_STRINGS.form.feelings} />
      <ChipGroup>
        {words.map((word) => (
          <Chip
            key={word}
            role="checkbox"
            label={word}
            isSelected={feelings.includes(word)}
            onPress={() => onChange(toggleItem(feelings, word))}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -SPACING.md } });
