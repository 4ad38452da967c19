/** The user's questions, with a length counter. Pasted text is never cut. */
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { APPOINTMENT_STRINGS } from '@/constants/strings/appointment';
import { MAX_QUESTIONS_LENGTH, validateQuestions } from '@/lib/appointment/questions';
import { countCodePoints } from '@/lib/text';

interface QuestionsFieldProps {
  text: string;
  onChange(text: string): void;
  ref: Ref<TextInput>;
}

export function QuestionsField({ text, onChange, ref }: QuestionsFieldProps): ReactNode {
  const length = countCodePoints(text);
  const footer = (
    <>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
        {APPOINTMENT_STRINGS.questionsHint}
      </AppText>
      <AppText variant="caption" color={length >= MAX_QUESTIONS_LENGTH ? 'warning' : 'onSurfaceVariant'}>
        {length}/{MAX_QUESTIONS_LENGTH}
      </AppText>
    </>
  );
  return (
    <>
      <SectionHeader title={APPOINTMENT_STRINGS.questions} />
      <TextField
        ref={ref}
        label={APPOINTMENT_STRINGS.questions}
        isLabelHidden
        placeholder={APPOINTMENT_STRINGS.questionsPlaceholder}
        value={text}
        onChangeText={onChange}
        errorMessage={validateQuestions(text)}
        footer={footer}
        multiline
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 116 }, hint: { flex: 1 } });
