/** Shown when a free member has used the day's messages. It always links to a note and the hotlines. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { TextLink } from '@/components/ui/TextLink';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { SPACING } from '@/constants/tokens';
import { FREE_DAILY_MESSAGE_LIMIT } from '@/lib/journal/message-limit';

const STRINGS = JOURNAL_STRINGS.limit;

interface LimitNoticeProps {
  hasUpgradeLink: boolean;
  onWriteNote(): void;
}

export function LimitNotice({ hasUpgradeLink, onWriteNote }: LimitNoticeProps): ReactNode {
  return (
    <Card>
      <View accessible role="alert">
        <AppText variant="section">{STRINGS.formatTitle(FREE_DAILY_MESSAGE_LIMIT)}</AppText>
        <AppText color="onSurfaceVariant">{STRINGS.message}</AppText>
      </View>
      <ButtonRow>
        <Button label={JOURNAL_STRINGS.modes.note} variant="tonal" isCompact onPress={onWriteNote} />
        <Button label={STRINGS.talk} variant="support" isCompact onPress={() => router.navigate('/help')} />
      </ButtonRow>
      {hasUpgradeLink && (
        <TextLink
          label={STRINGS.upgrade}
          onPress={() => router.navigate('/paywall')}
          style={styles.upgrade}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ upgrade: { marginVertical: -SPACING.sm } });
