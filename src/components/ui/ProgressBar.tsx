import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion, radii, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
  /** Null leaves the track transparent. */
  trackColor?: ColorName | null;
  height?: number;
}

/** Decorative: show the figure as text beside it. */
export function ProgressBar({
  share,
  color = 'buttonFill',
  trackColor = 'trackFill',
  height = 8,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const animatedShare = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedShare.get() * 100}%` }));

  useEffect(() => {
    animatedShare.set(
      withTiming(share, { duration: motion.figureDurationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [animatedShare, share]);

  const barStyle = { height, borderRadius: radii.pill };
  return (
    <View
      aria-hidden
      style={[
        barStyle,
        { backgroundColor: trackColor ? colors[trackColor] : undefined, overflow: 'hidden' },
      ]}
    >
      <Animated.View
        style={[
          barStyle,
          { minWidth: share > 0 ? height : 0, backgroundColor: colors[color] },
          widthStyle,
        ]}
      />
    </View>
  );
}
