/** The ring and what it holds: the time left, or the result of the last phase. */
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useDateFormatter } from '@/components/hooks/use-app-stores';
import { useRemainingSeconds } from '@/components/hooks/use-remaining-seconds';
import { AppText } from '@/components/ui/AppText';
import { Pebble } from '@/components/ui/Pebble';
import { PebbleStack } from '@/components/ui/PebbleStack';
import { useIsNarrowScreen } from '@/components/ui/breakpoints';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { FOCUS_STRINGS } from '@/constants/strings/focus';
import { SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { formatCountdown } from '@/lib/countdown';
import type { EndedTimer, Timer } from '@/lib/focus/timer';
import { describeTimerResult } from '@/lib/focus/timer-result';

import { TimerRing } from './TimerRing';
import { useTimerDurations } from './use-timer-durations';

const MAX_RING_SIZE = 288;
/** Keeps the controls in view on a short screen. */
const MAX_HEIGHT_RATIO = 0.37;

/** `scale` is the ring's size as a fraction of `MAX_RING_SIZE`. */
function Clock({ seconds, scale }: { seconds: number; scale: number }): ReactNode {
  const { fontSize, lineHeight } = TYPOGRAPHY.timer;
  return (
    <AppText
      role="timer"
      aria-label={FOCUS_STRINGS.formatTimeLeft(seconds)}
      variant="timer"
      style={[styles.clock, { fontSize: fontSize * scale, lineHeight: lineHeight * scale }]}
    >
      {formatCountdown(seconds)}
    </AppText>
  );
}

/** The only component that renders each second. */
function RunningClock({ endsAtMs, scale }: { endsAtMs: number; scale: number }): ReactNode {
  return <Clock seconds={useRemainingSeconds(endsAtMs)} scale={scale} />;
}

function Caption({ text }: { text: string }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={isNarrowScreen ? 1.1 : 1.3}
      style={styles.caption}
    >
      {text}
    </AppText>
  );
}

function Countdown({ timer, scale }: { timer: Timer; scale: number }): ReactNode {
  const formatter = useDateFormatter();
  const { focusMinutes } = useTimerDurations();
  const phaseName = FOCUS_STRINGS.phases[timer.phase ?? 'focus'];
  const isBreak = timer.phase === 'break';
  return (
    <>
      <Pebble
        gradient={isBreak ? 'mood4' : 'mood5'}
        face={timer.status === 'running' && !isBreak ? 'calm' : 'good'}
        width={58 * scale}
      />
      {timer.status === 'idle' && (
        <>
          <Clock seconds={focusMinutes * 60} scale={scale} />
          <Caption text={FOCUS_STRINGS.ready} />
        </>
      )}
      {timer.status === 'running' && (
        <>
          <RunningClock endsAtMs={timer.endsAtMs} scale={scale} />
          <Caption
            text={FOCUS_STRINGS.formatRunning(phaseName, formatter.formatTime(new Date(timer.endsAtMs)))}
          />
        </>
      )}
      {timer.status === 'paused' && (
        <>
          <Clock seconds={Math.ceil(timer.remainingMs / 1000)} scale={scale} />
          <Caption text={FOCUS_STRINGS.formatPaused(phaseName)} />
        </>
      )}
    </>
  );
}

function Result({ timer, scale }: { timer: EndedTimer; scale: number }): ReactNode {
  const { title, caption } = describeTimerResult(timer);
  const isFinished = timer.session?.phase === 'finished';
  useAnnouncement(title);
  return (
    <>
      <PebbleStack layerCount={isFinished ? 2 : 0} face={isFinished ? 'great' : 'good'} width={140 * scale} />
      <AppText
        role="heading"
        variant={scale < 0.85 ? 'section' : 'heading'}
        isCentered
        maxFontSizeMultiplier={1.1}
        style={styles.resultTitle}
      >
        {title}
      </AppText>
      <Caption text={caption} />
    </>
  );
}

export function TimerDisplay({ timer }: { timer: Timer }): ReactNode {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, Math.round(height * MAX_HEIGHT_RATIO));
  const scale = size / MAX_RING_SIZE;
  return (
    <TimerRing timer={timer} size={size}>
      {timer.status === 'ended' ? (
        <Result timer={timer} scale={scale} />
      ) : (
        <Countdown timer={timer} scale={scale} />
      )}
    </TimerRing>
  );
}

const styles = StyleSheet.create({
  clock: { fontVariant: ['tabular-nums'] },
  // The ring is narrower below its centre.
  caption: { maxWidth: '64%' },
  resultTitle: { marginTop: SPACING.sm },
});
