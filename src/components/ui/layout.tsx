import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

interface StackProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  isFlexible?: boolean;
}

const flexibleStyle: ViewStyle = { flex: 1, minWidth: 0 };

export function Column({
  gap = 0,
  align,
  justify,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      style={[
        { gap, alignItems: align, justifyContent: justify },
        isFlexible && flexibleStyle,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** The gap between wrapped lines, if it differs from `gap`. */
  rowGap?: number;
}

export function Row({
  gap = spacing.sm,
  align = 'center',
  isWrapping,
  rowGap = gap,
  style,
  ...stackProps
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap', rowGap }, style]}
      {...stackProps}
    />
  );
}
