/** A row of a `ListCard`. With `onPress` it is a button and shows a chevron. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/constants/palettes';
import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Partial<
  Pick<
    TouchableProps,
    | 'onPress'
    | 'role'
    | 'aria-checked'
    | 'aria-label'
    | 'disabled'
    | 'accessibilityActions'
    | 'onAccessibilityAction'
  >
> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  subtitleLineCount?: number;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  value,
  leading,
  trailing,
  onPress,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.value}>
          {value}
        </AppText>
      ) : null}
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
  value: { maxWidth: '40%', textAlign: 'right' },
});
