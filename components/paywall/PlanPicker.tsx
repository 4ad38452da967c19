/** The store's plans side by side, and their placeholder while the prices load. */
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, getCardShadow } from '@/components/ui/theme';
import { PAYWALL_STRINGS } from '@/constants/strings/paywall';
import { RADIUS, SPACING } from '@/constants/tokens';
import type { BillingPlan } from '@/lib/services/billing';

const PLACEHOLDER_COUNT = 2;

interface PlanPickerProps {
  plans: readonly BillingPlan[];
  selectedPlanId: string;
  onSelect(plan: BillingPlan): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={PAYWALL_STRINGS.plans} style={styles.row}>
      {plans.map((plan) => {
        const { id, period, price } = plan;
        const isSelected = id === selectedPlanId;
        const name = PAYWALL_STRINGS.periodNames[period];
        const periodLabel = PAYWALL_STRINGS.formatPeriod(period);
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={`${name}, ${price} ${periodLabel}`}
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <View style={styles.header}>
              <AppText variant="bodyStrong">{name}</AppText>
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                size={22}
                color={isSelected ? 'primary' : 'outline'}
              />
            </View>
            <AppText variant="heading">{price}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {periodLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function PlanPickerPlaceholder(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: PLACEHOLDER_COUNT }, (_, index) => (
        <View key={index} style={[styles.plan, styles.placeholder]}>
          <View style={[styles.placeholderLine, { width: '45%' }]} />
          <View style={[styles.placeholderLine, { width: '70%', height: 24 }]} />
          <View style={[styles.placeholderLine, { width: '55%' }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  plan: {
    flexGrow: 1,
    minWidth: '46%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: getCardShadow(colors),
  },
  selectedPlan: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  placeholder: { gap: 9 },
  placeholderLine: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
}));
