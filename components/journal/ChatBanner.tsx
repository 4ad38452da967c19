/** The "Not medical advice" banner, which reopens the consent statement, beside "End and save". */
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember, usePreferences } from '@/components/hooks/use-member';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';
import type { JournalSession } from '@/lib/records/types';

import { ConsentPoints } from './ConsentPoints';
import { openJournalEntry } from './journal-navigation';

/** Below this width, the icon would push "End and save" onto a second row. */
const MIN_WIDTH_FOR_ICON = 340;

interface ChatBannerProps {
  chat: JournalSession | undefined;
  isWaitingForReply: boolean;
}

export function ChatBanner({ chat, isWaitingForReply }: ChatBannerProps): ReactNode {
  const { journal } = useMember();
  const { width } = useWindowDimensions();
  const [, savePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const endAction = useAsyncAction(async (openChat: JournalSession) => {
    if (await journal.endChat(openChat)) openJournalEntry(openChat.id);
  });

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={STRINGS.chat.banner}
        accessibilityHint={STRINGS.consent.aboutTitle}
        onPress={() => setIsSheetOpen(true)}
        style={styles.banner}
      >
        <Tag
          label={STRINGS.chat.banner}
          icon={width < MIN_WIDTH_FOR_ICON ? undefined : 'information-circle-outline'}
        />
      </Touchable>
      {chat && (
        <TextLink label={STRINGS.chat.end} disabled={isWaitingForReply} onPress={() => endAction.run(chat)} />
      )}
      <Sheet isOpen={isSheetOpen} title={STRINGS.consent.aboutTitle} onClose={() => setIsSheetOpen(false)}>
        <ConsentPoints />
        <Button
          label={STRINGS.consent.withdraw}
          variant="tonal"
          onPress={() => savePreferences({ hasJournalConsent: false })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  banner: { minHeight: MIN_TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
});
