import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '@/services/context';
import { createThemedStyles, radii, spacing } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'neutral' | 'primary';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  variant = 'neutral',
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const selectedColor = variant === 'primary' ? 'onButton' : 'textPrimary';

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    haptics.playSelection();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isSelected && styles[variant]]}
          >
            <Text
              variant="small"
              weight="semibold"
              align="center"
              color={isSelected ? selectedColor : 'textMuted'}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.trackFill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    minWidth: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  neutral: { backgroundColor: colors.segmentFill },
  primary: { backgroundColor: colors.buttonFill },
}));
