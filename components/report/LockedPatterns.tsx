/** What the deep view holds, for a member without Premium. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tag } from '@/components/ui/Tag';
import { REPORT_STRINGS } from '@/constants/strings/report';
import { SPACING } from '@/constants/tokens';

const STRINGS = REPORT_STRINGS.patterns;
const PATTERNS = [
  { name: 'moodByMode', icon: 'happy-outline', tone: 'warning' },
  { name: 'moodByHabits', icon: 'leaf-outline', tone: 'success' },
  { name: 'focusHours', icon: 'timer-outline', tone: 'primary' },
] as const;

export function LockedPatterns(): ReactNode {
  return (
    <>
      <SectionHeader title={STRINGS.title} trailing={<Tag label={STRINGS.locked.tag} icon="sparkles" />} />
      <ListCard>
        {PATTERNS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={STRINGS[name].title}
            subtitle={STRINGS.locked[name]}
            leading={<IconTile icon={icon} tone={tone} />}
            trailing={<Icon name="lock-closed" size={16} color="outline" />}
          />
        ))}
        <View style={styles.footer}>
          <Button
            label={STRINGS.locked.upgrade}
            variant="tonal"
            isCompact
            onPress={() => router.navigate('/paywall')}
          />
          <AppText variant="caption" color="onSurfaceVariant" isCentered>
            {STRINGS.locked.reassurance}
          </AppText>
        </View>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm, paddingVertical: 14 } });
