/** Deletes the account after a typed confirmation. */
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { useIsPremium } from '@/components/hooks/use-member';
import { TopBar } from '@/components/navigation/TopBar';
import { DeletionErrorNotice } from '@/components/settings/DeletionErrorNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StatementList } from '@/components/ui/StatementList';
import { TextField } from '@/components/ui/TextField';
import {
  DELETE_CONFIRMATION_TEXT,
  DELETION_STATEMENTS,
  SETTINGS_STRINGS,
} from '@/constants/strings/settings';

const STRINGS = SETTINGS_STRINGS.deletion;

export default function DeleteAccountScreen(): ReactNode {
  const { session, toasts } = useAppStores();
  const isPremium = useIsPremium();
  const [confirmationText, setConfirmationText] = useState('');
  const deletion = useAsyncAction(async () => {
    Keyboard.dismiss();
    await session.deleteAccount();
    toasts.showToast({ message: STRINGS.deleted });
  });

  return (
    <Screen
      header={<TopBar title={STRINGS.title} />}
      footer={
        <Button
          label={STRINGS.confirm}
          variant="destructive"
          disabled={confirmationText.trim() !== DELETE_CONFIRMATION_TEXT}
          isBusy={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <AppText color="onSurfaceVariant">{STRINGS.message}</AppText>
      <StatementList statements={DELETION_STATEMENTS} tone="neutral" />
      {isPremium && (
        <Notice icon="card-outline" title={STRINGS.subscriptionTitle} message={STRINGS.subscriptionMessage} />
      )}
      <Button
        label={STRINGS.exportFirst}
        variant="tonal"
        icon="download-outline"
        isCompact
        onPress={() => router.navigate('/export')}
      />
      {deletion.error && <DeletionErrorNotice error={deletion.error} />}
      <TextField
        label={STRINGS.confirmationLabel}
        value={confirmationText}
        onChangeText={setConfirmationText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
