import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '@/theme';

import { Text, type TextProps } from './Text';

/** Returns a value that eases out towards `target` after each change of `target`. */
function useEasedValue(target: number): number {
  const [easedValue, setEasedValue] = useState(target);
  const latestValue = useRef(target);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const startValue = latestValue.current;
    if (isMotionReduced || startValue === target) return;
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function renderFrame() {
      const progress = Math.min(1, (Date.now() - startTime) / motion.figureDurationMs);
      latestValue.current = target + (startValue - target) * (1 - progress) ** 3;
      setEasedValue(latestValue.current);
      if (progress < 1) frameId = requestAnimationFrame(renderFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, target]);

  return isMotionReduced ? target : easedValue;
}

interface AnimatedNumberProps extends Omit<TextProps, 'children'> {
  value: number;
  format: (value: number) => string;
}

export function AnimatedNumber({ value, format, ...textProps }: AnimatedNumberProps): ReactNode {
  const easedValue = useEasedValue(value);
  return <Text {...textProps}>{format(easedValue)}</Text>;
}
