import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { CHART_HEIGHT, type BarHeights } from '@/domain/progress/chart';
import { spacing, typography } from '@/theme';

import { ChartBar } from './ChartBar';

const MIN_HEIGHT_FOR_VALUE = 18;
const DIMMED_OPACITY = 0.4;

interface ChartColumnProps {
  heights: BarHeights;
  barWidth: number;
  accessibilityLabel: string;
  axisLabel?: string;
  valueLabel?: string;
  isLatest: boolean;
  isDimmed: boolean;
  onPress: () => void;
}

export function ChartColumn({
  heights,
  barWidth,
  accessibilityLabel,
  axisLabel,
  valueLabel,
  isLatest,
  isDimmed,
  onPress,
}: ChartColumnProps): ReactNode {
  const isValueInside = heights.footprintHeight >= MIN_HEIGHT_FOR_VALUE;
  // Above a short bar, the value would read as that of the avoided segment.
  const hasRoomForValue = isValueInside || heights.totalHeight === heights.footprintHeight;
  const valueOffset = isValueInside
    ? Math.min(spacing.xs, (heights.footprintHeight - typography.micro.lineHeight) / 2)
    : heights.footprintHeight + 2;
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.column}>
      <View style={[styles.bar, isDimmed && { opacity: DIMMED_OPACITY }]}>
        <ChartBar width={barWidth} {...heights} />
        {valueLabel && hasRoomForValue ? (
          <Text
            variant="micro"
            weight="semibold"
            align="center"
            allowFontScaling={false}
            color={isValueInside ? 'onButton' : 'textPrimary'}
            style={[styles.value, { bottom: valueOffset }]}
          >
            {valueLabel}
          </Text>
        ) : null}
      </View>
      <View style={styles.axisLabel}>
        <Text
          variant="micro"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          weight={isLatest ? 'semibold' : 'regular'}
          color={isLatest ? 'textPrimary' : 'textMuted'}
        >
          {axisLabel}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 21, alignItems: 'center', paddingBottom: 22 },
  bar: { height: CHART_HEIGHT },
  value: { position: 'absolute', left: 0, right: 0 },
  // Wider than a narrow column, whose neighbours have no label.
  axisLabel: { position: 'absolute', bottom: 0, width: 56, pointerEvents: 'none' },
});
