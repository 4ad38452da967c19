/** The text that follows the end of a timer. */
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { POINTS_BY_ACTION } from '@/lib/progress/points';

import type { EndedTimer } from './timer';

const STRINGS = FOCUS_STRINGS.result;

export function describeTimerResult({
  session,
}: EndedTimer): Record<'title' | 'caption' | 'message', string> {
  if (!session) return FOCUS_STRINGS.trial.result;
  const caption = STRINGS.formatMinutes(Math.floor(session.focusedSeconds / 60));
  if (session.phase !== 'finished')
    return { title: STRINGS.stoppedTitle, caption, message: STRINGS.stoppedMessage };
  return {
    title: STRINGS.finishedTitle,
    caption,
    message: STRINGS.formatFinishedMessage(POINTS_BY_ACTION.focus),
  };
}
