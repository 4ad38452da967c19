/** The banner of an article: a pebble in the category's colour, thinking of the article's icon. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PebbleShape } from '@/components/ui/Pebble';
import { createThemedStyles, TONE_ROLES, useTheme } from '@/components/ui/theme';
import { ARTWORK_COLORS, SPARKLE_PATH } from '@/constants/artwork';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { Article } from '@/lib/learn/articles';

import { CATEGORY_APPEARANCE } from './category-appearance';

export function ArticleIllustration({ article }: { article: Article }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { tone, gradient } = CATEGORY_APPEARANCE[article.category];
  return (
    <Card aria-hidden tone={tone} style={styles.card}>
      <View>
        <Svg width={200} height={108}>
          <Ellipse cx={92} cy={97} rx={46} ry={6} fill={ARTWORK_COLORS.shadow} opacity={0.14} />
          <PebbleShape gradient="mood3" transform="translate(8 79) scale(0.34 0.26)" />
          <PebbleShape
            gradient={gradient}
            face={article.crisisCardPosition ? 'calm' : 'good'}
            transform="translate(53 37) scale(0.78)"
          />
          <Path d={SPARKLE_PATH} fill={ARTWORK_COLORS.sparkle} transform="translate(38 36) scale(0.9)" />
          <Circle cx={137} cy={55} r={4.5} fill={colors.surface} />
        </Svg>
        <View style={styles.bubble}>
          <Icon name={article.icon as IconName} size={26} color={TONE_ROLES[tone].content} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', paddingVertical: SPACING.sm },
  bubble: {
    position: 'absolute',
    top: 5,
    right: 12,
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
