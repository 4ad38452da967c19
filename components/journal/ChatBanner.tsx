/** The "Not medical advice" banner, which reopens the consent statement, beside "End and save". */
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember, usePreferences } from '@/components/hooks/use-member';
import { HelpButton } from '@/components/navigation/HelpButton';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatementList } from '@/components/ui/StatementList';
import { Tag } from '@/components/ui/Tag';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { useHasLargeText, useIsNarrowScreen } from '@/components/ui/breakpoints';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';
import type { JournalSession } from '@/lib/records/types';

import { openJournalEntry } from './journal-navigation';

/** Keeps the banner and Help on one row of a narrow screen. */
const MAX_FONT_SCALE_WITH_HELP = 1.1;

interface ChatBannerProps {
  chat: JournalSession | undefined;
  isWaitingForReply: boolean;
  /** While the header is hidden, Help takes the place of "End and save". */
  hasHelpButton: boolean;
}

export function ChatBanner({ chat, isWaitingForReply, hasHelpButton }: ChatBannerProps): ReactNode {
  const { journal } = useMember();
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const [, savePreferences] = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const endAction = useAsyncAction(async (openChat: JournalSession) => {
    if (await journal.endChat(openChat)) openJournalEntry(openChat.id);
  });

  return (
    <MaxFontScaleContext value={hasHelpButton ? MAX_FONT_SCALE_WITH_HELP : MAX_FONT_SCALE.bar}>
      <View style={styles.row}>
        <Touchable
          aria-label={STRINGS.chat.banner}
          accessibilityHint={STRINGS.consent.aboutTitle}
          onPress={() => setIsSheetOpen(true)}
          style={styles.banner}
        >
          <Tag label={STRINGS.chat.banner} icon={isNarrowScreen ? undefined : 'information-circle-outline'} />
        </Touchable>
        {hasHelpButton && <HelpButton />}
        {chat && !hasHelpButton && (
          <TextLink
            label={hasLargeText ? STRINGS.chat.shortEnd : STRINGS.chat.end}
            aria-label={STRINGS.chat.end}
            disabled={isWaitingForReply}
            onPress={() => endAction.run(chat)}
          />
        )}
        <Sheet isOpen={isSheetOpen} title={STRINGS.consent.aboutTitle} onClose={() => setIsSheetOpen(false)}>
          <StatementList statements={STRINGS.consent.statements} />
          <Button
            label={STRINGS.consent.withdraw}
            variant="tonal"
            onPress={() => savePreferences({ hasJournalConsent: false })}
          />
        </Sheet>
      </View>
    </MaxFontScaleContext>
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
