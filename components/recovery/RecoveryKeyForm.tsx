/** A screen that takes a recovery key. */
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';
import type { RecoveryKeyError } from '@/lib/keys/recovery-key';

import { RecoveryInterruptedNotice } from './RecoveryInterruptedNotice';

const STRINGS = RECOVERY_STRINGS.enter;

interface RecoveryKeyFormProps extends PropsWithChildren {
  header: ReactNode;
  onSubmit(input: string): Promise<RecoveryKeyError | null>;
}

export function RecoveryKeyForm({ header, onSubmit, children }: RecoveryKeyFormProps): ReactNode {
  const [input, setInput] = useState('');
  const [keyError, setKeyError] = useState<RecoveryKeyError | null>(null);
  const submission = useAsyncAction(async () => setKeyError(await onSubmit(input)));

  function changeInput(text: string): void {
    setInput(text);
    setKeyError(null);
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={STRINGS.submit}
          icon="lock-open-outline"
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      }
    >
      <PageIntro icon="key-outline" tone="success" title={STRINGS.title}>
        {STRINGS.message}
      </PageIntro>
      <TextField
        label={RECOVERY_STRINGS.title}
        placeholder={STRINGS.placeholder}
        value={input}
        onChangeText={changeInput}
        errorMessage={keyError && STRINGS.errors[keyError]}
        multiline
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.input}
      />
      {submission.error && <RecoveryInterruptedNotice />}
      <AppText variant="caption" color="onSurfaceVariant">
        {STRINGS.hint}
      </AppText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 100 } });
