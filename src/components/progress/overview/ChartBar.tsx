import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { CHART_HEIGHT, type BarHeights } from '@/domain/progress/chart';
import { useTheme } from '@/theme';

const EMPTY_BAR_HEIGHT = 4;
const OUTLINE_WIDTH = 1;
const OUTLINE_DASHES = '3 2';

/** Returns the path of a bar's lower segment, whose bottom corners alone are rounded. */
function buildBasePath(width: number, height: number, radius: number): string {
  const arc = `a${radius},${radius} 0 0 1`;
  return `M0,${CHART_HEIGHT - height} h${width} v${height - radius} ${arc} ${-radius},${radius} H${radius} ${arc} ${-radius},${-radius} Z`;
}

/** The footprint as a solid bar, under the avoided CO₂ as a dashed outline. */
export function ChartBar({
  width,
  footprintHeight,
  totalHeight,
}: BarHeights & { width: number }): ReactNode {
  const { colors } = useTheme();
  const solidHeight = footprintHeight || EMPTY_BAR_HEIGHT;
  const baseRadius = Math.min(width / 4, solidHeight);
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {totalHeight > footprintHeight ? (
        <>
          <Rect
            x={OUTLINE_WIDTH / 2}
            y={CHART_HEIGHT - totalHeight + OUTLINE_WIDTH / 2}
            width={width - OUTLINE_WIDTH}
            height={totalHeight - OUTLINE_WIDTH}
            rx={width / 4}
            fill={colors.brandSubtle}
            stroke={colors.buttonFill}
            strokeWidth={OUTLINE_WIDTH}
            strokeDasharray={OUTLINE_DASHES}
          />
          <Path d={buildBasePath(width, solidHeight, baseRadius)} fill={colors.buttonFill} />
        </>
      ) : (
        <Rect
          y={CHART_HEIGHT - solidHeight}
          width={width}
          height={solidHeight}
          rx={Math.min(width / 4, solidHeight / 2)}
          fill={footprintHeight > 0 ? colors.buttonFill : colors.trackFill}
        />
      )}
    </Svg>
  );
}

export function LegendSwatch({ isAvoided }: { isAvoided: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={11} height={11}>
      <Rect
        x={0.5}
        y={0.5}
        width={10}
        height={10}
        rx={3}
        fill={isAvoided ? colors.brandSubtle : colors.buttonFill}
        stroke={colors.buttonFill}
        strokeDasharray={isAvoided ? OUTLINE_DASHES : undefined}
      />
    </Svg>
  );
}
