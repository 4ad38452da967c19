/** Six boxes drawn under one invisible input, so paste and the system's code autofill work. */
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createThemedStyles } from '@/components/ui/theme';
import { ONBOARDING_STRINGS } from '@/constants/strings/onboarding';
import { RADIUS, SPACING } from '@/constants/tokens';
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@/lib/onboarding/sign-in-input';

interface CodeInputProps {
  code: string;
  onChange(code: string): void;
}

export function CodeInput({ code, onChange }: CodeInputProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, isFocused && index === code.length && styles.activeBox]}>
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      {/* No maxLength: it would cut a pasted "481 502" before the space is removed.
          No caretHidden: it removes the Paste menu on Android. */}
      <TextInput
        aria-label={ONBOARDING_STRINGS.code.label}
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus

        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.tile,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
