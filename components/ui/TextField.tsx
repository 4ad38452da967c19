/** A text input with its label and its error. */
import { type ReactNode, type Ref, use, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { FONT_FAMILY, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/tokens';

import { AppText, MaxFontScaleContext } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { HiddenAtLargeText } from './breakpoints';
import { createThemedStyles, useTheme } from './theme';

const FIELD_HEIGHT = 54;

export interface TextFieldProps extends TextInputProps {
  /** The accessible name, also shown above the input unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  shape?: 'box' | 'pill';
  errorMessage?: string | null;
  leadingIcon?: IconName;
  /** Buttons inside the field, after the text. */
  trailing?: ReactNode;
  /** A row inside the field, below the text. */
  footer?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  shape = 'box',
  errorMessage,
  leadingIcon,
  trailing,
  footer,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color="onSurfaceVariant">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          shape === 'pill' && styles.pill,
          isFocused && styles.focused,
          Boolean(errorMessage) && styles.invalid,
        ]}
      >
        <View style={styles.row}>
          {leadingIcon && (
            <HiddenAtLargeText>
              <Icon name={leadingIcon} />
            </HiddenAtLargeText>
          )}
          <TextInput
            aria-label={label}
            maxFontSizeMultiplier={maxFontScale}
            keyboardAppearance={colorScheme}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            {...props}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, props.multiline && styles.multilineInput, style]}
          />
          {trailing && (
            <View style={[styles.trailing, props.multiline && styles.multilineTrailing]}>{trailing}</View>
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 6 },
  field: {
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: FIELD_HEIGHT / 2 + 1 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.warning },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontFamily: FONT_FAMILY.semiBold,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
  },
  multilineInput: { ...TYPOGRAPHY.body, textAlignVertical: 'top' },
  multilineTrailing: { alignSelf: 'flex-end' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
  },
  footer: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
