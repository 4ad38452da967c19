/** The message input and its Send button. Pasted text is never cut. */
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { TextField } from '@/components/ui/TextField';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { MAX_MESSAGE_LENGTH, parseJournalText } from '@/lib/journal/journal-text';
import { countCodePoints } from '@/lib/text';

const STRINGS = JOURNAL_STRINGS.chat;

interface ChatComposerProps {
  text: string;
  isAtLimit: boolean;
  isWaitingForReply: boolean;
  inputRef: Ref<TextInput>;
  onChangeText(text: string): void;
  onSend(): void;
}

export function ChatComposer({
  text,
  isAtLimit,
  isWaitingForReply,
  inputRef,
  onChangeText,
  onSend,
}: ChatComposerProps): ReactNode {
  const excessLength = countCodePoints(text) - MAX_MESSAGE_LENGTH;
  const canSend = !isAtLimit && !isWaitingForReply && parseJournalText(text, MAX_MESSAGE_LENGTH) !== null;
  return (
    <TextField
      ref={inputRef}
      label={STRINGS.input}
      isLabelHidden
      shape="pill"
      placeholder={isAtLimit ? STRINGS.limitPlaceholder : STRINGS.placeholder}
      value={text}
      onChangeText={onChangeText}
      editable={!isAtLimit}
      aria-disabled={isAtLimit}
      multiline
      errorMessage={excessLength > 0 ? STRINGS.formatTooLong(excessLength) : null}
      trailing={
        <RoundButton
          icon="arrow-up"
          label={STRINGS.send}
          variant="primary"
          disabled={!canSend}
          onPress={onSend}
        />
      }
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
