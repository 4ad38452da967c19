/** Says why the chat cannot reply, and offers a new sign-in or a private note. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import type { ReplyError } from '@/store/journal-store';

interface ReplyErrorNoticeProps {
  error: ReplyError | 'offline';
  onWriteNote(): void;
}

export function ReplyErrorNotice({ error, onWriteNote }: ReplyErrorNoticeProps): ReactNode {
  const action =
    error === 'signInExpired'
      ? { label: STRINGS.signIn, onPress: () => router.navigate('/sign-in-again') }
      : { label: STRINGS.writeInstead, onPress: onWriteNote };
  return <Notice icon="cloud-offline-outline" {...STRINGS.errors[error]} action={action} />;
}
