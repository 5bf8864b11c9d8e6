import type { ReactNode } from 'react';

import { getTileRadius, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './layout';

const PALETTES = {
  brand: { content: 'brand', fill: 'brandSubtle' },
  warning: { content: 'onWarning', fill: 'warning' },
  blue: { content: 'brand', fill: 'tileBlue' },
  yellow: { content: 'brand', fill: 'tileYellow' },
} as const;

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: keyof typeof PALETTES;
}

export function IconTile({ icon, size = 36, tone = 'brand' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = PALETTES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: getTileRadius(size),
        backgroundColor: colors[fill],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={content} />
    </Column>
  );
}
