/** The Journal tab: a chat with an AI, or a private note. */
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences } from '@/components/hooks/use-member';
import { ChatView } from '@/components/journal/ChatView';
import { ConsentView } from '@/components/journal/ConsentView';
import { JournalHeader } from '@/components/journal/JournalHeader';
import { JournalLoading } from '@/components/journal/JournalLoading';
import { NoteView } from '@/components/journal/NoteView';
import { useIsJournalLoaded } from '@/components/journal/use-journal';

export default function JournalScreen(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const isLoaded = useIsJournalLoaded();
  const [{ hasJournalConsent }, savePreferences] = usePreferences();

  if (mode === 'note') return <NoteView />;
  if (!hasJournalConsent) return <ConsentView onAgree={() => savePreferences({ hasJournalConsent: true })} />;
  if (!isLoaded) return <JournalLoading header={<JournalHeader mode="chat" />} />;
  return <ChatView />;
}
