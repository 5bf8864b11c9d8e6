import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FoodTile, Icon, Illustration, Row } from '@/components/ui';

/** Aligns a row's divider with the text after a SwapPicture. */
export const SWAP_DIVIDER_INSET = 104;
/** Larger text needs the width of the picture. */
const MAX_FONT_SCALE_WITH_PICTURE = 1.3;

interface SwapPictureProps {
  fromIllustration: string;
  toIllustration: string;
}

export function SwapPicture({ fromIllustration, toIllustration }: SwapPictureProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_FONT_SCALE_WITH_PICTURE) return null;
  return (
    <Row aria-hidden gap={1}>
      <Illustration name={fromIllustration} size={24} />
      <Icon name="chevron-forward" size={12} color="textMuted" />
      <FoodTile illustration={toIllustration} />
    </Row>
  );
}
