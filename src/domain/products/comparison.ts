import type { ProductSummary } from '@/api/generated';

/** Category averages cannot support a claim about a smaller difference. */
const MIN_DIFFERENCE_SHARE = 0.05;

export type Comparison =
  | { kind: 'notEstimated' }
  | { kind: 'sameFood' }
  | { kind: 'similar' }
  | { kind: 'different'; lighter: ProductSummary; savedShare: number };

/** Compares two products per kg, because their packages can differ in size. */
export function compareProducts(first: ProductSummary, second: ProductSummary): Comparison {
  if (first.co2Kg === null || second.co2Kg === null) return { kind: 'notEstimated' };
  if (first.foodId === second.foodId) return { kind: 'sameFood' };
  const savedShare = Math.abs(first.co2Kg - second.co2Kg) / Math.max(first.co2Kg, second.co2Kg);
  return savedShare >= MIN_DIFFERENCE_SHARE
    ? { kind: 'different', lighter: first.co2Kg < second.co2Kg ? first : second, savedShare }
    : { kind: 'similar' };
}
