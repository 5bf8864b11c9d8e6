import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, fontFamilies, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { SheetOpeningContext } from './overlayContexts';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where the placeholder explains the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  hint,
  trailing,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useAnnouncement(error);

  // Focusing a field that is still off screen would scroll its sheet out of position.
  const isSheetOpening = use(SheetOpeningContext);
  useEffect(() => {
    if (autoFocus && !isSheetOpening) inputRef.current?.focus();
  }, [autoFocus, isSheetOpening]);

  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Text
          aria-hidden
          variant="small"
          weight="semibold"
          color="textMuted"
          style={styles.caption}
        >
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.buttonFill}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" variant="small" color="error" style={styles.caption}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingLeft: 14,
    paddingRight: 3,
    backgroundColor: colors.inputFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.control,
  },
  focused: { borderColor: colors.buttonFill },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    paddingHorizontal: 0,
    color: colors.textPrimary,
    fontFamily: fontFamilies.regular,
    fontSize: 15,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  caption: { paddingHorizontal: spacing.xs },
}));
