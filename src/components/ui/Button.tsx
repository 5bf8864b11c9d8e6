import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ButtonPalette {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const PALETTES = {
  primary: { content: 'onButton', fill: 'buttonFill' },
  secondary: { content: 'brand', fill: 'cardFill', border: 'borderSubtle' },
  tonal: { content: 'brand', fill: 'brandSubtle' },
  highlight: { content: 'onHighlight', fill: 'highlight' },
  hero: { content: 'onHero', fill: 'heroOverlay' },
  text: { content: 'buttonFill' },
  destructive: { content: 'onError', fill: 'error' },
} satisfies Record<string, ButtonPalette>;

function getPalette(variant: keyof typeof PALETTES, isDisabled: boolean): ButtonPalette {
  if (!isDisabled) return PALETTES[variant];
  if (variant === 'hero' || variant === 'highlight')
    return { content: 'onHeroMuted', fill: 'heroOverlay' };
  return { content: 'textMuted', fill: variant === 'text' ? undefined : 'trackFill' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: 'large' | 'medium';
  icon?: IconName;
  trailingIcon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill, border } = getPalette(variant, isDisabled);
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: size === 'large' ? sizes.control : sizes.touchTarget },
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[content]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={19} color={content} />}
      <Text weight="semibold" color={content} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={content} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
