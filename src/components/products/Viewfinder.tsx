import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme, type ColorName } from '@/theme';

const STROKE_WIDTH = 3.5;

interface ViewfinderProps {
  width: number;
  height: number;
  color: ColorName;
}

/** Four rounded corner brackets. */
export function Viewfinder({ width, height, color }: ViewfinderProps): ReactNode {
  const { colors } = useTheme();
  const inset = STROKE_WIDTH / 2;
  const radius = Math.min(18, height / 8);
  const arm = radius * 0.8;
  const corners = [
    { x: inset, y: inset, dx: 1, dy: 1 },
    { x: width - inset, y: inset, dx: -1, dy: 1 },
    { x: inset, y: height - inset, dx: 1, dy: -1 },
    { x: width - inset, y: height - inset, dx: -1, dy: -1 },
  ];
  const path = corners
    .map(
      ({ x, y, dx, dy }) =>
        `M${x} ${y + dy * (radius + arm)}v${-dy * arm}Q${x} ${y} ${x + dx * radius} ${y}h${dx * arm}`,
    )
    .join('');
  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={colors[color]}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
