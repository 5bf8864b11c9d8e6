import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

/** Fades its children in on mount. Change its `key` to fade new content in. */
export function FadeIn({ style, ...viewProps }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withTiming(1, { duration: motion.fadeDurationMs, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
