import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles, motion, spacing } from '@/theme';

import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** A shortcut only: offer Delete elsewhere too. It never rests open, so its cell can be recycled. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: offset.get() < -DELETE_DISTANCE ? 1 : 0.45,
  }));
  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && translationX < -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, { duration: motion.fadeDurationMs }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={slideStyle}>
        {children}
        <Animated.View style={[styles.hint, hintStyle]}>
          <Icon name="trash-outline" size={22} color="onError" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: spacing.xl,
    backgroundColor: colors.error,
  },
}));
