/** Four tiles that narrow Learn to one category. Pressing the chosen tile again shows them all. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TONE_ROLES, useTheme } from '@/components/ui/theme';
import { LEARN_STRINGS } from '@/constants/strings/learn';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { ArticleCategory } from '@/lib/learn/articles';

import { CATEGORY_APPEARANCE } from './category-appearance';

/** Fits the longest word at the default text size. Larger text gives one tile a row. */
const MIN_TILE_WIDTH = 138;

interface CategoryFilterProps {
  categories: readonly ArticleCategory[];
  selectedCategory: ArticleCategory | null;
  onChange(category: ArticleCategory | null): void;
}

export function CategoryFilter({ categories, selectedCategory, onChange }: CategoryFilterProps): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {categories.map((category) => {
        const { icon, tone } = CATEGORY_APPEARANCE[category];
        const { container, content } = TONE_ROLES[tone];
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-label={LEARN_STRINGS.categories[category]}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : category)}
            style={[
              styles.tile,
              {
                flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1),
                backgroundColor: colors[container],
                borderColor: colors[isSelected ? content : container],
              },
            ]}
          >
            <View style={styles.icons}>
              <Icon name={icon} size={26} color={content} />
              {isSelected && <Icon name="checkmark-circle" size={22} color={content} />}
            </View>
            <AppText variant="bodyStrong">{LEARN_STRINGS.categories[category]}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 104,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
});
