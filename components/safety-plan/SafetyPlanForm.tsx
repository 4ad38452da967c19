/** Adds or edits one item of the safety plan. The input is a draft on this phone until it is saved. */
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SAFETY_PLAN_STRINGS as STRINGS } from '@/constants/strings/safety-plan';
import type { SafetyPlanSection } from '@/lib/records/types';
import {
  buildSafetyPlanContent,
  MAX_SAFETY_PLAN_TEXT_LENGTH,
  type ReadableSafetyPlanItem,
  type SafetyPlanInput,
  type SafetyPlanInputError,
  validateSafetyPlanContent,
} from '@/lib/safety-plan/safety-plan';
import {
  deleteSafetyPlanItem,
  getSafetyPlanDraftSetting,
  saveSafetyPlanItem,
} from '@/store/safety-plan-actions';

type FormError = SafetyPlanInputError | 'writeFailed';

const ERROR_MESSAGES: Record<FormError, { text?: string; phoneNumber?: string; form?: string }> = {
  textEmpty: { text: STRINGS.errors.textEmpty },
  textTooLong: { text: STRINGS.errors.formatTextTooLong(MAX_SAFETY_PLAN_TEXT_LENGTH) },
  phoneNumberInvalid: { phoneNumber: STRINGS.errors.phoneNumberInvalid },
  // The sheet covers the toast that reports a failed write.
  writeFailed: { form: COMMON_STRINGS.saveError },
};

interface SafetyPlanFormProps {
  section: SafetyPlanSection;
  /** Null for a new item. */
  item: ReadableSafetyPlanItem | null;
  onFinished(): void;
}

export function SafetyPlanForm({ section, item, onFinished }: SafetyPlanFormProps): ReactNode {
  const member = useMember();
  const [draft, setDraft] = useLocalSetting(getSafetyPlanDraftSetting(section, item));
  const [error, setError] = useState<FormError | null>(null);
  const input = draft ?? { text: item?.content.text ?? '', phoneNumber: item?.content.phoneNumber ?? '' };
  const errorMessages = error ? ERROR_MESSAGES[error] : {};
  const { textLabel, suggestions } = STRINGS.sections[section];

  const writeAction = useAsyncAction(async (writeRecord: () => Promise<boolean>) => {
    if (await writeRecord()) onFinished();
    else setError('writeFailed');
  });

  function changeInput(changes: Partial<SafetyPlanInput>): void {
    setError(null);
    setDraft({ ...input, ...changes });
  }

  function submitForm(): void {
    const content = buildSafetyPlanContent(section, input);
    const inputError = validateSafetyPlanContent(content);
    setError(inputError);
    if (!inputError) void writeAction.run(() => saveSafetyPlanItem(member, item, content));
  }

  return (
    <>
      <TextField
        label={textLabel}
        value={input.text}
        multiline={section !== 'contacts'}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        errorMessage={errorMessages.text}
        onChangeText={(text) => changeInput({ text })}
      />
      {section === 'contacts' && (
        <TextField
          label={STRINGS.phoneLabel}
          value={input.phoneNumber}
          inputMode="tel"
          errorMessage={errorMessages.phoneNumber}
          onChangeText={(phoneNumber) => changeInput({ phoneNumber })}
        />
      )}
      {input.text === '' && suggestions.length > 0 && (
        <>
          <AppText variant="caption" color="onSurfaceVariant">
            {STRINGS.suggestions}
          </AppText>
          <ChipGroup>
            {suggestions.map((text) => (
              <Chip key={text} label={text} onPress={() => changeInput({ text })} />
            ))}
          </ChipGroup>
        </>
      )}
      {errorMessages.form ? <FieldError message={errorMessages.form} /> : null}
      <Button label={COMMON_STRINGS.save} onPress={submitForm} />
      {item && (
        <TextLink
          label={STRINGS.remove}
          color="destructive"
          onPress={() => writeAction.run(() => deleteSafetyPlanItem(member, item))}
        />
      )}
    </>
  );
}
