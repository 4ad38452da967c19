/** The state of a field that holds a task or step title. Its text survives leaving the screen. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLocalSetting } from '@/components/hooks/use-member';
import type { TextFieldProps } from '@/components/ui/TextField';
import { getTitleError } from '@/lib/tasks/task-input';
import { normalizeSingleLine } from '@/lib/text';
import type { TitleDraftSetting } from '@/store/task-drafts';

const REPEATED_SUBMIT_INTERVAL_MS = 500;

/** Receives a valid, normalized title. The draft is kept if it resolves to false. */
export type SaveTitle = (title: string) => Promise<boolean>;

interface TitleDraft {
  fieldProps: Pick<TextFieldProps, 'errorMessage' | 'onChangeText' | 'onSubmitEditing' | 'returnKeyType'> & {
    value: string;
  };
  submitTitle(): Promise<void>;
}

export function useTitleDraft(setting: TitleDraftSetting, saveTitle: SaveTitle, savedTitle = ''): TitleDraft {
  const { clock } = useServices();
  const [draft, setDraft] = useLocalSetting(setting);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const savedAtMsRef = useRef(0);
  const value = draft ?? savedTitle;
  const title = normalizeSingleLine(value);
  const errorMessage = getTitleError(title);

  const { run: submitTitle } = useAsyncAction(async () => {
    const nowMs = clock.getTime().getTime();
    if (errorMessage) {
      // The second tap of a double tap finds the field already cleared, which needs no message.
      setHasSubmitted(nowMs - savedAtMsRef.current > REPEATED_SUBMIT_INTERVAL_MS);
    } else if (await saveTitle(title)) {
      savedAtMsRef.current = nowMs;
      setDraft(null);
    }
  });

  return {
    submitTitle,
    fieldProps: {
      value,
      errorMessage: title !== '' || hasSubmitted ? errorMessage : null,
      returnKeyType: 'done',
      onSubmitEditing: () => submitTitle(),
      onChangeText(text) {
        setHasSubmitted(false);
        setDraft(text === savedTitle ? null : text);
      },
    },
  };
}

/** Edits an existing title, and also saves it when the field loses focus or leaves the screen. */
export function useRenameDraft(
  setting: TitleDraftSetting,
  saveTitle: SaveTitle,
  savedTitle: string,
): TitleDraft & { fieldProps: Partial<TextFieldProps> } {
  const [draft, setDraft] = useLocalSetting(setting);
  const { fieldProps, submitTitle } = useTitleDraft(setting, saveTitle, savedTitle);

  function submitIfChanged(): void {
    if (draft !== null) void submitTitle();
  }

  const finishEditing = useEffectEvent(() => (draft?.trim() === '' ? setDraft(null) : submitIfChanged()));
  useEffect(() => () => finishEditing(), []);

  return {
    submitTitle,
    fieldProps: { ...fieldProps, multiline: true, submitBehavior: 'blurAndSubmit', onBlur: submitIfChanged },
  };
}
