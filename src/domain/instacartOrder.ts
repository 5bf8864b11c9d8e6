import type { InstacartLine, InstacartMatch, InstacartOffer } from '@/api/generated';

/** What the user changed about one match. A null offer sends the item by its name. */
export interface MatchEdit {
  offer?: InstacartOffer | null;
  isSkipped?: boolean;
}

export type OrderLine = InstacartMatch & { isSkipped: boolean };

export interface OrderTotal {
  /** Null if no line has a price. */
  price: number | null;
  unpricedLineCount: number;
}

export function applyMatchEdits(
  matches: InstacartMatch[],
  editsByItemId: Record<string, MatchEdit>,
): OrderLine[] {
  return matches.map((match) => ({ ...match, isSkipped: false, ...editsByItemId[match.itemId] }));
}

export function computeOfferPrice(offer: InstacartOffer | null): number | null {
  return offer?.price ? offer.price * offer.packageCount : null;
}

export function computeOrderTotal(lines: OrderLine[]): OrderTotal {
  const prices = lines.flatMap(({ offer }) => computeOfferPrice(offer) ?? []);
  return {
    price: prices.length > 0 ? prices.reduce((sum, price) => sum + price) : null,
    unpricedLineCount: lines.length - prices.length,
  };
}

export function toRequestLine({ itemId, offer }: OrderLine): InstacartLine {
  return { itemId, productId: offer?.productId, packageCount: offer?.packageCount };
}
