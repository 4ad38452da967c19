/** The message input and its Send button. Pasted text is never cut. */
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { MAX_MESSAGE_LENGTH, parseJournalText } from '@/lib/journal/journal-text';
import { countCodePoints } from '@/lib/text';

const STRINGS = JOURNAL_STRINGS.chat;

interface ChatComposerProps {
  text: string;
  isAtLimit: boolean;
  isWaitingForReply: boolean;
  isCompact: boolean;
  inputRef: Ref<TextInput>;
  onChangeText(text: string): void;
  onSend(): void;
}

export function ChatComposer({
  text,
  isAtLimit,
  isWaitingForReply,
  isCompact,
  inputRef,
  onChangeText,
  onSend,
}: ChatComposerProps): ReactNode {
  const placeholder = useHasLargeText() ? STRINGS.input : STRINGS.placeholder;
  const formatTooLong = isCompact ? STRINGS.formatShortTooLong : STRINGS.formatTooLong;
  const excessLength = countCodePoints(text) - MAX_MESSAGE_LENGTH;
  const canSend = !isAtLimit && !isWaitingForReply && parseJournalText(text, MAX_MESSAGE_LENGTH) !== null;
  return (
    <TextField
      ref={inputRef}
      label={STRINGS.input}
      isLabelHidden
      shape="pill"
      placeholder={isAtLimit ? STRINGS.limitPlaceholder : placeholder}
      value={text}
      onChangeText={onChangeText}
      editable={!isAtLimit}
      aria-disabled={isAtLimit}
      multiline
      errorMessage={excessLength > 0 ? formatTooLong(excessLength) : null}
      trailing={
        <RoundButton
          icon="arrow-up"
          label={STRINGS.send}
          variant="primary"
          disabled={!canSend}
          onPress={onSend}
        />
      }
      style={isCompact ? styles.compactInput : styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 }, compactInput: { maxHeight: 76 } });
