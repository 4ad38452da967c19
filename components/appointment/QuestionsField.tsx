/** The user's questions, with a length counter. Pasted text is never cut. */
import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { FieldFooter } from '@/components/ui/FieldFooter';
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
        footer={
          <FieldFooter
            hint={APPOINTMENT_STRINGS.questionsHint}
            length={length}
            maxLength={MAX_QUESTIONS_LENGTH}
          />
        }
        multiline
        style={styles.input}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 116 } });
