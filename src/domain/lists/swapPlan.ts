import type { Grade, SwapOption, SwapOptions } from '@/api/generated';

import { getGrade } from '../grade';
import type { ItemView } from './views';

export interface PlannedSwap {
  item: ItemView;
  option: SwapOption;
}

export interface PlanPreview {
  beforeCo2Kg: number;
  beforeGrade: Grade;
  afterCo2Kg: number;
  afterGrade: Grade;
  savedCo2Kg: number;
  /** From 0 to 1, of the list's total. */
  savedShare: number;
}

/** Returns the options that still apply to `item`: a cached option may predate an edit or a swap. */
export function getItemOptions(item: ItemView, options: SwapOption[]): SwapOption[] {
  if (item.purchased || item.isEstimating) return [];
  const getRank = (option: SwapOption): number => (option.isBiggest ? 0 : option.isClosest ? 1 : 2);
  return options
    .filter((option) => option.itemId === item.id && option.fromFoodId === item.foodId)
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Pairs each item with its closest match, largest saving first. */
export function buildSwapPlan(items: ItemView[], options: SwapOption[]): PlannedSwap[] {
  const closestOptions = options.filter((option) => option.isClosest);
  return items
    .flatMap((item) => getItemOptions(item, closestOptions).map((option) => ({ item, option })))
    .sort((first, second) => second.option.savedCo2Kg - first.option.savedCo2Kg);
}

export function previewSwapPlan(
  totals: Pick<SwapOptions, 'totalCo2Kg' | 'massKg'>,
  swaps: PlannedSwap[],
): PlanPreview {
  const savedCo2Kg = swaps.reduce((sum, { option }) => sum + option.savedCo2Kg, 0);
  const afterMassKg = swaps.reduce(
    (sum, { item, option }) => sum + option.massKg - (item.massKg ?? 0),
    totals.massKg,
  );
  const afterCo2Kg = totals.totalCo2Kg - savedCo2Kg;
  return {
    beforeCo2Kg: totals.totalCo2Kg,
    beforeGrade: getGrade(totals.totalCo2Kg / totals.massKg),
    afterCo2Kg,
    afterGrade: getGrade(afterCo2Kg / afterMassKg),
    savedCo2Kg,
    savedShare: savedCo2Kg / totals.totalCo2Kg,
  };
}
