/** One chat message. The AI has no name or avatar. */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles, getCardShadow } from '@/components/ui/theme';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { ChatMessage } from '@/lib/journal/journal-sessions';

const STRINGS = JOURNAL_STRINGS.chat;
const TAIL_RADIUS = 6;

export const MessageBubble = memo(function MessageBubble({ message }: { message: ChatMessage }): ReactNode {
  const styles = useStyles();
  const { role, content } = message;
  const text = content?.text ?? STRINGS.lockedMessage;
  const color = role === 'user' ? 'onPrimary' : 'onSurface';
  return (
    <View style={[styles.bubble, styles[role]]}>
      {!content && <Icon name="lock-closed-outline" size={16} color={color} />}
      <AppText selectable aria-label={`${STRINGS.speakers[role]}: ${text}`} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

export function PendingReplyBubble(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.ai]}>
      <Icon name="ellipsis-horizontal" color="primary" />
      <AppText color="onSurfaceVariant" style={styles.text}>
        {STRINGS.waiting}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '84%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  ai: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: getCardShadow(colors),
  },
  text: { flexShrink: 1 },
}));
