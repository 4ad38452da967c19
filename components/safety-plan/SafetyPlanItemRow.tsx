/** One item of the safety plan. A contact with a `phoneNumber` has a call button. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/help/ContactButton';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { useHasLargeText } from '@/components/ui/breakpoints';
import { SAFETY_PLAN_STRINGS as STRINGS } from '@/constants/strings/safety-plan';
import { SPACING } from '@/constants/tokens';
import type { SafetyPlanContent } from '@/lib/records/types';

interface SafetyPlanItemRowProps {
  content: SafetyPlanContent;
  isEditing: boolean;
  onEdit(): void;
}

export function SafetyPlanItemRow({
  content: { text, phoneNumber },
  isEditing,
  onEdit,
}: SafetyPlanItemRowProps): ReactNode {
  const isStacked = useHasLargeText() && !isEditing;
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && styles.text}>
        <AppText>{text}</AppText>
        {phoneNumber !== null && (
          <AppText variant="caption" color="onSurfaceVariant">
            {phoneNumber}
          </AppText>
        )}
      </View>
      {isEditing && (
        <RoundButton
          icon="pencil"
          label={STRINGS.formatEditLabel(text)}
          variant="tonal"
          size={36}
          onPress={onEdit}
        />
      )}
      {!isEditing && phoneNumber !== null && (
        <CallButton
          phoneNumber={phoneNumber}
          label={STRINGS.call}
          aria-label={STRINGS.formatCallLabel(text)}
          variant="tonal"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stack: { gap: SPACING.sm },
  text: { flex: 1 },
});
