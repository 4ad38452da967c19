/** The statement that a member agrees to before the first message. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DisclaimerFooter } from '@/components/ui/DisclaimerFooter';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatementList } from '@/components/ui/StatementList';
import { TextLink } from '@/components/ui/TextLink';
import { JOURNAL_STRINGS as STRINGS } from '@/constants/strings/journal';

import { JournalHeader } from './JournalHeader';
import { setJournalMode } from './journal-navigation';

export function ConsentView({ onAgree }: { onAgree(): void }): ReactNode {
  return (
    <Screen header={<JournalHeader mode="chat" />}>
      <SectionHeader title={STRINGS.consent.title} />
      <StatementList statements={STRINGS.consent.statements} />
      <View style={styles.actions}>
        <Button label={STRINGS.consent.agree} onPress={onAgree} />
        <TextLink label={STRINGS.writeInstead} onPress={() => setJournalMode('note')} />
        <DisclaimerFooter isShort />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto' } });
