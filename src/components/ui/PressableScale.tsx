import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks and dims while pressed. With Reduce Motion it only dims. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps): ReactNode {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  function animatePress(progress: number): void {
    pressProgress.set(withTiming(progress, { duration: motion.pressDurationMs }));
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
