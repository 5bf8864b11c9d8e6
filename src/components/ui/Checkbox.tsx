import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/services/context';
import { createThemedStyles, motion, radii, sizes } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const MARK_SIZE = 24;

/** The picture of a checkbox, for a row that is itself the control. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, {
      duration: motion.fadeDurationMs,
      reduceMotion: ReduceMotion.Never,
    }),
  }));
  return (
    <View style={styles.outline}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="checkmark-sharp" size={16} color="onButton" />
      </Animated.View>
    </View>
  );
}

interface CheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  accessibilityLabel: string;
}

export function Checkbox({ isChecked, onChange, accessibilityLabel }: CheckboxProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleChecked(): void {
    haptics.playImpact();
    onChange(!isChecked);
  }

  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={toggleChecked}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    alignSelf: 'stretch',
    minWidth: 50,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  fill: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.buttonFill,
  },
}));
