import type { ColorName } from './colors';
import { illustrations } from './generated/illustrations';

interface IllustrationAsset {
  source: number;
  tileColor: ColorName;
}

const assetsByName = new Map<string, IllustrationAsset>(Object.entries(illustrations));

/** Returns the basket for an absent name, or for one that the server added after this build. */
export function getIllustration(name: string | null | undefined): IllustrationAsset {
  return assetsByName.get(name ?? '') ?? illustrations.basket;
}
