/** Names the records that the server refused, and says what to do about them. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useMember, useRecords } from '@/components/hooks/use-member';
import { Notice } from '@/components/ui/Notice';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { describeRecord } from '@/lib/settings/record-description';

const STRINGS = SETTINGS_STRINGS.sync;
const MAX_NAMED_RECORD_COUNT = 5;

export function RejectedRecordsNotice(): ReactNode {
  const { formatDateWithYear } = useDateFormatter();
  const records = useStore(useMember().sync.state, ({ rejectedRecords }) => rejectedRecords);
  const habits = useRecords(({ habit }) => habit);
  if (records.length === 0) return null;

  const names = records
    .slice(0, MAX_NAMED_RECORD_COUNT)
    .map((record) => describeRecord(record, habits, formatDateWithYear));
  return (
    <Notice
      icon="alert-circle-outline"
      title={STRINGS.formatRejectedTitle(records.length)}
      message={STRINGS.formatRejectedMessage(names, records.length - names.length)}
      action={{ label: SETTINGS_STRINGS.exportCopy, onPress: () => router.navigate('/export') }}
    />
  );
}
