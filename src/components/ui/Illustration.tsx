import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { getIllustration, getTileRadius, motion, useTheme, type ColorName } from '@/theme';

import { Column } from './layout';

interface IllustrationProps {
  name: string | null | undefined;
  size: number;
  /** Cross-fades when `name` changes while this key stays the same, as after a swap. */
  transitionKey?: string;
}

export function Illustration({ name, size, transitionKey }: IllustrationProps): ReactNode {
  return (
    <Image
      source={getIllustration(name).source}
      recyclingKey={transitionKey}
      transition={transitionKey ? motion.fadeDurationMs : null}
      contentFit="contain"
      accessible={false}
      alt=""
      style={{ width: size, height: size }}
    />
  );
}

interface FoodTileProps {
  illustration: string | null | undefined;
  size?: number;
  /** Replaces the illustration's own tile colour. */
  fill?: ColorName;
  transitionKey?: string;
}

export function FoodTile({
  illustration,
  size = 40,
  fill,
  transitionKey,
}: FoodTileProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[fill ?? getIllustration(illustration).tileColor];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: getTileRadius(size), backgroundColor }}
    >
      <Illustration
        name={illustration}
        size={Math.round(size * 0.68)}
        transitionKey={transitionKey}
      />
    </Column>
  );
}
