import type { ReactNode } from 'react';

import { FoodTile, Icon, Illustration, Row } from '@/components/ui';

/** Aligns a row's divider with the text after a SwapPicture. */
export const SWAP_DIVIDER_INSET = 104;

interface SwapPictureProps {
  fromIllustration: string;
  toIllustration: string;
}

export function SwapPicture({ fromIllustration, toIllustration }: SwapPictureProps): ReactNode {
  return (
    <Row aria-hidden gap={1}>
      <Illustration name={fromIllustration} size={24} />
      <Icon name="chevron-forward" size={12} color="textMuted" />
      <FoodTile illustration={toIllustration} />
    </Row>
  );
}
