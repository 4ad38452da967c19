/** The Journal tab's header and its mode switch, which is hidden while the keyboard is visible. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TabHeader } from '@/components/navigation/TabHeader';
import { RoundButton } from '@/components/ui/RoundButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';
import { SPACING } from '@/constants/tokens';

import { type JournalMode, setJournalMode } from './journal-navigation';

const MODE_OPTIONS = [
  { value: 'chat', label: STRINGS.modes.chat },
  { value: 'note', label: STRINGS.modes.note },
] as const;

interface JournalHeaderProps {
  mode: JournalMode;
  subtitle?: string;
}

export function JournalHeader({ mode, subtitle = STRINGS.subtitle }: JournalHeaderProps): ReactNode {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <>
      <TabHeader
        title={STRINGS.title}
        subtitle={subtitle}
        trailing={
          <RoundButton
            icon="time-outline"
            label={STRINGS.history.title}
            onPress={() => router.navigate('/journal-history')}
          />
        }
      />
      {!isKeyboardVisible && (
        <SegmentedControl
          label={STRINGS.mode}
          options={MODE_OPTIONS}
          value={mode}
          onChange={setJournalMode}
          style={styles.modes}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  modes: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
