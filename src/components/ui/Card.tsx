import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, shadows, spacing } from '@/theme';

import { HeroBackground } from './HeroBackground';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  isPadded?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function Surface({
  isPadded = true,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const surfaceStyle = [isPadded && { padding: spacing.lg }, style];
  if (!onPress) return <View aria-label={accessibilityLabel} style={surfaceStyle} {...viewProps} />;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      onLongPress={onLongPress}
      style={surfaceStyle}
      {...viewProps}
    />
  );
}

export function Card({ style, ...cardProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <Surface style={[styles.card, style]} {...cardProps} />;
}

export function HeroCard({ style, children, ...cardProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Surface style={[styles.hero, style]} {...cardProps}>
      <HeroBackground radius={radii.card} />
      {children}
    </Surface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.cardFill,
    borderColor: colors.borderSubtle,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  hero: { backgroundColor: colors.heroEnd, borderRadius: radii.card, boxShadow: shadows.hero },
}));
