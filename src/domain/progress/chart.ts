import type { ProgressBucket } from '@/api/generated';

export const CHART_HEIGHT = 104;
/** Keeps a small figure visible beside a large one. */
const MIN_SEGMENT_HEIGHT = 4;

export interface BarHeights {
  footprintHeight: number;
  /** The footprint and the avoided CO₂ together. */
  totalHeight: number;
}

export interface ChartLayout {
  barWidth: number;
  /** Every `labelInterval`-th bar has a label, counted from the last. */
  labelInterval: number;
  hasValueLabels: boolean;
}

/** Scales the bars to CHART_HEIGHT. */
export function getBarHeights(buckets: ProgressBucket[]): BarHeights[] {
  const maxKg = Math.max(...buckets.map((bucket) => bucket.footprintKg + bucket.avoidedKg));
  const scaleSegment = (kg: number): number =>
    kg > 0 ? Math.max(MIN_SEGMENT_HEIGHT, (kg / maxKg) * (CHART_HEIGHT - MIN_SEGMENT_HEIGHT)) : 0;
  return buckets.map(({ footprintKg, avoidedKg }) => ({
    footprintHeight: scaleSegment(footprintKg),
    totalHeight: scaleSegment(footprintKg) + scaleSegment(avoidedKg),
  }));
}

/** Fits `bucketCount` bars and their labels on the narrowest supported screen. */
export function getChartLayout(bucketCount: number): ChartLayout {
  if (bucketCount <= 6) return { barWidth: 36, labelInterval: 1, hasValueLabels: true };
  if (bucketCount <= 9) return { barWidth: 24, labelInterval: 2, hasValueLabels: false };
  return { barWidth: 15, labelInterval: 3, hasValueLabels: false };
}
