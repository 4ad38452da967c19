/** A row of a `ListCard`. With `onPress` it is a button and shows a chevron. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useHasLargeText } from './breakpoints';

interface ListRowProps extends Partial<
  Pick<
    TouchableProps,
    'onPress' | 'role' | 'aria-checked' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
  >
> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  subtitleColor?: ColorRole;
  subtitleLineCount?: number;
  value?: string;
  /** Decoration, which large text displaces. */
  leading?: ReactNode;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  subtitleLineCount,
  value,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const valueText = value ? (
    <AppText variant="caption" color="onSurfaceVariant" style={!hasLargeText && styles.trailingValue}>
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" color="outline" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      {...props}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
});
