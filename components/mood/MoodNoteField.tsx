/** The optional note, with its length counter. Pasted text is never cut. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldFooter } from '@/components/ui/FieldFooter';
import { TextField } from '@/components/ui/TextField';
import { MOOD_STRINGS } from '@/constants/strings/mood';
import { MAX_NOTE_LENGTH } from '@/lib/mood/mood-entries';
import { countCodePoints } from '@/lib/text';

const STRINGS = MOOD_STRINGS.form;

export function MoodNoteField({ note, onChange }: { note: string; onChange(note: string): void }): ReactNode {
  const length = countCodePoints(note);

  return (
    <TextField
      label={STRINGS.note}
      isLabelHidden
      placeholder={STRINGS.notePlaceholder}
      value={note}
      onChangeText={onChange}
      errorMessage={length > MAX_NOTE_LENGTH ? STRINGS.formatNoteTooLong(length - MAX_NOTE_LENGTH) : null}
      footer={
        <FieldFooter
          icon="lock-closed-outline"
          hint={STRINGS.notePrivacy}
          length={length}
          maxLength={MAX_NOTE_LENGTH}
        />
      }
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 92 } });
