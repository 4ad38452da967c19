/** Reports an expired sign-in, and links to the screen that renews it. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

const STRINGS = RECOVERY_STRINGS.signInAgain;

export function SignInExpiredNotice({
  title = STRINGS.title,
  message = STRINGS.message,
}: Partial<Pick<NoticeProps, 'title' | 'message'>>): ReactNode {
  return (
    <Notice
      icon="log-in-outline"
      title={title}
      message={message}
      action={{ label: STRINGS.action, onPress: () => router.navigate('/sign-in-again') }}
    />
  );
}
