/** The state of sync, as Settings reports it. */
import { useStore } from 'zustand';

import { useDeviceState } from '@/components/hooks/use-app-stores';
import { useMember } from '@/components/hooks/use-member';
import { summarizeSync, type SyncSummary } from '@/lib/settings/sync-summary';

export function useSyncSummary(): { summary: SyncSummary; pendingChangeCount: number } {
  const { repository, sync } = useMember();
  const isOnline = useDeviceState((state) => state.isOnline);
  const pendingChangeCount = useStore(repository.pendingChangeCount);
  const summary = useStore(sync.state, (state) => summarizeSync({ ...state, isOnline, pendingChangeCount }));
  return { summary, pendingChangeCount };
}
