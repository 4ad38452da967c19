/** The check at the start of a task or step row. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/tokens';

interface RowCheckboxProps extends TouchableProps {
  label: string;
  isChecked: boolean;
}

export function RowCheckbox({ label, isChecked, ...props }: RowCheckboxProps): ReactNode {
  return (
    <Touchable {...props} role="checkbox" aria-label={label} aria-checked={isChecked} style={styles.target}>
      <CheckCircle isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginLeft: -SPACING.md,
    paddingHorizontal: SPACING.md,
  },
});
