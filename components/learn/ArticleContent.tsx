/** An article, from its banner to its sources. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CrisisCard } from '@/components/help/CrisisCard';
import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LEARN_STRINGS as STRINGS } from '@/constants/strings/learn';
import { SPACING } from '@/constants/tokens';
import { type Article, type ArticleSection, getReadingMinutes } from '@/lib/learn/articles';

import { ArticleIllustration } from './ArticleIllustration';

function BulletList({
  items,
  ...textProps
}: Pick<AppTextProps, 'variant' | 'color'> & { items: string[] }): ReactNode {
  return items.map((item) => (
    <View key={item} style={styles.listItem}>
      <AppText {...textProps} aria-hidden>
        •
      </AppText>
      <AppText {...textProps} style={styles.flexibleText}>
        {item}
      </AppText>
    </View>
  ));
}

function Section({ heading, paragraphs, listItems }: ArticleSection): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="section">
        {heading}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} variant="reading">
          {paragraph}
        </AppText>
      ))}
      {listItems && <BulletList items={listItems} variant="reading" />}
    </View>
  );
}

export function ArticleContent({ article }: { article: Article }): ReactNode {
  return (
    <>
      <ArticleIllustration article={article} />
      <View style={styles.group}>
        <AppText variant="caption" color="onSurfaceVariant">
          {STRINGS.categories[article.category]} · {STRINGS.formatReadingTime(getReadingMinutes(article))}
        </AppText>
        <AppText role="heading" variant="title">
          {article.title}
        </AppText>
        <AppText variant="reading" color="onSurfaceVariant">
          {article.summary}
        </AppText>
      </View>
      {article.crisisCardPosition === 'start' && <CrisisCard />}
      {article.sections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      {article.crisisCardPosition === 'end' && <CrisisCard />}
      <Card tone="success" style={styles.group}>
        <View style={styles.tipHeader}>
          <Icon name="footsteps-outline" color="success" />
          <AppText role="heading" variant="bodyStrong" color="success" style={styles.flexibleText}>
            {STRINGS.tip}
          </AppText>
        </View>
        <AppText variant="reading">{article.tip}</AppText>
      </Card>
      <View style={styles.group}>
        <AppText role="heading" variant="bodyStrong">
          {STRINGS.sources}
        </AppText>
        <BulletList items={article.sources} variant="caption" color="onSurfaceVariant" />
        <AppText variant="caption" color="onSurfaceVariant">
          {STRINGS.sourcesNote}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  section: { gap: SPACING.sm, marginVertical: 2 },
  listItem: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.xs },
  flexibleText: { flex: 1 },
  tipHeader: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
