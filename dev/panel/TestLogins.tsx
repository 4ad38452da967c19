/** One-tap sample members, and the latest sign-in code. */

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '@/components/hooks/use-async-action';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SPACING } from '@/constants/tokens';
import type { DemoControls } from '@/dev/demo-controls';

import { SignInCode } from './SignInCode';

export function TestLogins({ controls }: { controls: DemoControls }): ReactNode {
  const signIn = useAsyncAction(controls.signInAsSampleMember);
  return (
    <View style={styles.container}>
      <ChipGroup>
        <Chip
          label="Free sample"
          icon="person-outline"
          disabled={signIn.isRunning}
          onPress={() => signIn.run({ plan: 'free' })}
        />
        <Chip
          label="Premium sample"
          icon="sparkles-outline"
          disabled={signIn.isRunning}
          onPress={() => signIn.run({ plan: 'premium' })}
        />
      </ChipGroup>
      <SignInCode />
      {signIn.error && (
        <AppText variant="small" color="warning">
          {signIn.error.message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: SPACING.xs, paddingBottom: 6 } });
