import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

type Variant = 'outlined' | 'tonal' | 'plain' | 'primary' | 'highlight';

const PALETTES: Record<Variant, { content: ColorName; fill?: ColorName }> = {
  outlined: { content: 'textPrimary', fill: 'cardFill' },
  tonal: { content: 'textPrimary', fill: 'trackFill' },
  plain: { content: 'textMuted' },
  primary: { content: 'onButton', fill: 'buttonFill' },
  highlight: { content: 'onHighlight', fill: 'highlight' },
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: Variant;
  size?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  size = sizes.touchTarget,
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = PALETTES[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      style={[
        styles.button,
        {
          width: size,
          height: size,
          borderRadius: variant === 'primary' ? radii.control : radii.pill,
        },
        fill && { backgroundColor: colors[fill] },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.borderSubtle },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator size="small" color={colors[content]} aria-hidden />
      ) : (
        <Icon
          name={icon}
          size={Math.round(size * 0.47)}
          color={isDisabled ? 'borderStrong' : content}
        />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
