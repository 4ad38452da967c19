/** Asks for the birth month and year without hinting at the cut-off. */
import { router } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useAppStores } from '@/components/hooks/use-app-stores';
import { useAsyncAction } from '@/components/hooks/use-async-action';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { SignInErrorNotice } from '@/components/onboarding/SignInErrorNotice';
import { Button } from '@/components/ui/Button';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { SPACING } from '@/constants/tokens';
import { type AgeCheckResult, checkAge } from '@/lib/onboarding/age-check';

const STRINGS = ONBOARDING_STRINGS.age;
const MONTH_DIGIT_COUNT = 2;
const YEAR_DIGIT_COUNT = 4;

export default function AgeScreen(): ReactNode {
  const { onboarding, services } = useAppStores();
  const yearInputRef = useRef<TextInput>(null);
  const [month, setMonth] = useState('');
  const [year, setYear] = useState('');
  const [lastResult, setLastResult] = useState<AgeCheckResult | null>(null);

  const submission = useAsyncAction(async () => {
    const result = checkAge(month, year, services.clock.getTime());
    setLastResult(result);
    if (result === 'underAge') await onboarding.recordAgeCheck(false);
    if (result !== 'eligible') return;

    await onboarding.recordAgeCheck(true);
    const { verifiedTokens } = onboarding.state.getState();
    if (verifiedTokens) await onboarding.completeSignIn(verifiedTokens);
    else router.navigate('/email');
  });

  function changeMonth(text: string): void {
    setMonth(text);
    if (text.length === MONTH_DIGIT_COUNT) yearInputRef.current?.focus();
  }

  return (
    <Screen
      header={<OnboardingHeader step="age" />}
      footer={
        <Button label={COMMON_STRINGS.continue} isBusy={submission.isRunning} onPress={submission.run} />
      }
    >
      <PageIntro icon="calendar-outline" title={STRINGS.title}>
        {STRINGS.message}
      </PageIntro>
      <View style={styles.fields}>
        <TextField
          label={STRINGS.month}
          placeholder={STRINGS.monthPlaceholder}
          value={month}
          onChangeText={changeMonth}
          errorMessage={lastResult === 'invalidMonth' ? STRINGS.invalidMonth : null}
          inputMode="numeric"
          maxLength={MONTH_DIGIT_COUNT}
          autoFocus
          containerStyle={styles.field}
        />
        <TextField
          ref={yearInputRef}
          label={STRINGS.year}
          placeholder={STRINGS.yearPlaceholder}
          value={year}
          onChangeText={setYear}
          onSubmitEditing={() => submission.run()}
          errorMessage={lastResult === 'invalidYear' ? STRINGS.invalidYear : null}
          inputMode="numeric"
          maxLength={YEAR_DIGIT_COUNT}
          containerStyle={styles.field}
        />
      </View>
      {submission.error && <SignInErrorNotice error={submission.error} inputName="answer" />}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: SPACING.md }, field: { flex: 1 } });
