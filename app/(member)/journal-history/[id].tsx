/** One saved chat or note. */
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { EntryContent } from '@/components/journal/EntryContent';
import { JournalLoading } from '@/components/journal/JournalLoading';
import { useIsJournalLoaded } from '@/components/journal/use-journal';
import { HelpButton } from '@/components/navigation/HelpButton';
import { TopBar } from '@/components/navigation/TopBar';
import { useGoBack } from '@/components/navigation/use-go-back';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IllustratedMessage } from '@/components/ui/IllustratedMessage';
import { RoundButton } from '@/components/ui/RoundButton';
import { Screen } from '@/components/ui/Screen';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { findRecord } from '@/lib/records/collection';
import { deleteJournalSession } from '@/store/journal-actions';

const STRINGS = JOURNAL_STRINGS.entry;

export default function JournalEntryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useMember();
  const goBack = useGoBack();
  const isLoaded = useIsJournalLoaded();
  const session = useRecords(({ journalSession }) => findRecord(journalSession, id));
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const deleteAction = useAsyncAction(async () => {
    setIsConfirmingDelete(false);
    if (session && (await deleteJournalSession(member, session))) goBack();
  });

  const header = (
    <TopBar
      title={session ? JOURNAL_STRINGS.history.kinds[session.kind] : STRINGS.title}
      trailing={
        <>
          <HelpButton />
          {isLoaded && session && (
            <RoundButton
              icon="trash-outline"
              label={STRINGS.delete}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      }
    />
  );

  if (!isLoaded) return <JournalLoading header={header} />;
  return (
    <Screen header={header} isScrollable={false}>
      {session ? (
        <EntryContent session={session} />
      ) : (
        <IllustratedMessage title={STRINGS.missingTitle} message={STRINGS.missingMessage} />
      )}
      <ConfirmationSheet
        isOpen={isConfirmingDelete}
        title={STRINGS.deleteTitle}
        message={STRINGS.deleteMessage}
        confirmLabel={COMMON_STRINGS.delete}
        isDestructive
        onConfirm={deleteAction.run}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </Screen>
  );
}
