/** Focus. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockedNotificationsNotice } from '@/components/focus/BlockedNotificationsNotice';
import { FocusHeader } from '@/components/focus/FocusHeader';
import { LinkedTaskPicker } from '@/components/focus/LinkedTaskPicker';
import { QuickTaskInput } from '@/components/focus/QuickTaskInput';
import { ResultActions } from '@/components/focus/ResultActions';
import { TimerControls } from '@/components/focus/TimerControls';
import { TimerDisplay } from '@/components/focus/TimerDisplay';
import { TimerSettingsLink } from '@/components/focus/TimerSettingsLink';
import { useLocalSetting } from '@/components/hooks/use-member';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/tokens';
import { FOCUS_TIMER } from '@/store/focus-store';

export default function FocusScreen(): ReactNode {
  const [timer] = useLocalSetting(FOCUS_TIMER);
  return (
    <Screen hasBackdrop header={<FocusHeader timer={timer} />}>
      <View style={styles.timer}>
        <LinkedTaskPicker />
        <TimerDisplay timer={timer} />
        {timer.status === 'ended' ? <ResultActions timer={timer} /> : <TimerControls timer={timer} />}
      </View>
      <BlockedNotificationsNotice />
      <QuickTaskInput />
      <TimerSettingsLink />
    </Screen>
  );
}

const styles = StyleSheet.create({ timer: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.md } });
