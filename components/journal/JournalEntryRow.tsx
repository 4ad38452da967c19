/** One chat or note in the history list. */
import { memo, type ReactNode } from 'react';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useDayName } from '@/components/hooks/use-day-name';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { JOURNAL_STRINGS } from '@/constants/strings/journal';
import { getEntryPreview, type JournalEntry } from '@/lib/journal/journal-search';
import { isLockedRecord } from '@/lib/records/registry';

import { openJournalEntry } from './journal-navigation';

const STRINGS = JOURNAL_STRINGS.history;
const TILES = {
  chat: { icon: 'chatbubble-ellipses-outline', tone: 'primary' },
  note: { icon: 'create-outline', tone: 'success' },
  locked: { icon: 'lock-closed-outline', tone: 'neutral' },
} as const;

export const JournalEntryRow = memo(function JournalEntryRow({
  entry,
  query,
}: {
  entry: JournalEntry;
  query: string;
}): ReactNode {
  const getDayName = useDayName();
  const { formatTime } = useDateFormatter();
  const { id, kind, date, createdAt } = entry.session;
  const isLocked = isLockedRecord(entry.session);
  const title = `${getDayName(date)} · ${formatTime(new Date(createdAt))}`;
  const preview = isLocked ? STRINGS.locked : getEntryPreview(entry, query);
  return (
    <ListRow
      aria-label={`${STRINGS.kinds[kind]}, ${title}, ${preview}`}
      leading={<IconTile {...TILES[isLocked ? 'locked' : kind]} />}
      title={title}
      subtitle={preview}
      subtitleLineCount={2}
      trailing={null}
      onPress={() => openJournalEntry(id)}
    />
  );
});
