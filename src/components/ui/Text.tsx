import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: 'regular' | 'medium' | 'semibold';
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Large variants grow less with the system font scale, as the platforms' own title styles do.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  cookStep: 1.5,
  tab: 1.2,
};

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
