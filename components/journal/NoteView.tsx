/** The Journal tab in "Just write" mode. It needs no consent, connection or remaining message. */
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CrisisCard } from '@/components/help/CrisisCard';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useLocalSetting, useMember } from '@/components/hooks/use-member';
import { Button } from '@/components/ui/Button';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { FieldFooter } from '@/components/ui/FieldFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { MAX_PRIVATE_NOTE_LENGTH } from '@/lib/journal/journal-text';
import { countCodePoints } from '@/lib/text';
import { NOTE_DRAFT, saveNote } from '@/store/journal-actions';

import { JournalHeader } from './JournalHeader';
import { openJournalEntry } from './journal-navigation';
import { useHasCrisisLanguage } from './use-has-crisis-language';

const STRINGS = JOURNAL_STRINGS.note;
/** A long note scrolls inside the input, which keeps the crisis card close to the caret. */
const INPUT_HEIGHT_RATIOS = { default: 0.34, withCrisisCard: 0.17 };

export function NoteView(): ReactNode {
  const member = useMember();
  const { height } = useWindowDimensions();
  const [text, setText] = useLocalSetting(NOTE_DRAFT);
  const hasCrisisLanguage = useHasCrisisLanguage(text);
  const isFooterCompact = useHasLargeText() || hasCrisisLanguage;
  const saveAction = useAsyncAction(async () => {
    const sessionId = await saveNote(member);
    if (sessionId) openJournalEntry(sessionId);
  });
  const length = countCodePoints(text);
  const excessLength = length - MAX_PRIVATE_NOTE_LENGTH;

  return (
    <Screen
      header={<JournalHeader mode="note" subtitle={STRINGS.subtitle} />}
      footer={
        <>
          <Button label={STRINGS.save} disabled={!text.trim() || excessLength > 0} onPress={saveAction.run} />
          {!isFooterCompact && <DisclaimerFooter isShort />}
        </>
      }
    >
      <TextField
        label={STRINGS.input}
        isLabelHidden
        placeholder={STRINGS.placeholder}
        value={text}
        onChangeText={setText}
        multiline
        errorMessage={excessLength > 0 ? STRINGS.formatTooLong(excessLength) : null}
        footer={
          <FieldFooter
            icon="lock-closed-outline"
            hint={STRINGS.privacy}
            length={length}
            maxLength={MAX_PRIVATE_NOTE_LENGTH}
          />
        }
        style={{ height: height * INPUT_HEIGHT_RATIOS[hasCrisisLanguage ? 'withCrisisCard' : 'default'] }}
      />
      {hasCrisisLanguage && <CrisisCard />}
      {isFooterCompact && <DisclaimerFooter isShort />}
    </Screen>
  );
}
