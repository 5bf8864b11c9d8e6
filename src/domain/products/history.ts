import type { Grade, ScanRecord, ScanSource, ScanSummary } from '@/api/generated';

import { matchesSearch } from '../searchText';

export interface HistoryFilters {
  text: string;
  grades: Grade[];
  source: ScanSource | null;
}

export const NO_FILTERS: HistoryFilters = { text: '', grades: [], source: null };

export interface HistoryDayItem {
  kind: 'day';
  key: string;
  scannedAt: string;
}

export interface HistoryScanItem {
  kind: 'scan';
  key: string;
  /** The scans of one product on one day, newest first. */
  scans: [ScanRecord, ...ScanRecord[]];
  isFirst: boolean;
  isLast: boolean;
}

export type HistoryItem = HistoryDayItem | HistoryScanItem;

export function hasActiveFilters({ text, grades, source }: HistoryFilters): boolean {
  return text.trim() !== '' || grades.length > 0 || source !== null;
}

function groupScans(
  scans: ScanRecord[],
  getKey: (scan: ScanRecord) => string,
): [string, HistoryScanItem['scans']][] {
  const groups = new Map<string, HistoryScanItem['scans']>();
  for (const scan of scans) {
    const group = groups.get(getKey(scan));
    if (group) group.push(scan);
    else groups.set(getKey(scan), [scan]);
  }
  return [...groups];
}

/** Lays out `scans`, which are newest first, as a header and one row a product for each local day. */
export function buildHistoryItems(scans: ScanRecord[]): HistoryItem[] {
  const days = groupScans(scans, (scan) => new Date(scan.scannedAt).toDateString());
  return days.flatMap(([day, dayScans]): HistoryItem[] => [
    { kind: 'day', key: day, scannedAt: dayScans[0].scannedAt },
    ...groupScans(dayScans, (scan) => scan.productId).map(
      ([productId, productScans], index, rows): HistoryScanItem => ({
        kind: 'scan',
        key: `${day} ${productId}`,
        scans: productScans,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      }),
    ),
  ]);
}

/** Filters the cached history while the server's search is out of reach. */
export function filterScans(scans: ScanRecord[], filters: HistoryFilters): ScanRecord[] {
  const words = filters.text.split(' ');
  return scans.filter(({ product, source }) => {
    const productText = [product.name, product.brand, product.foodName].join(' ');
    return (
      (filters.source === null || filters.source === source) &&
      (filters.grades.length === 0 || filters.grades.some((grade) => grade === product.grade)) &&
      words.every((word) => matchesSearch(productText, word))
    );
  });
}

/** Returns the share of graded products that are A or B, or 0 if none has a grade. */
export function getLightShare({ grades }: ScanSummary): number {
  const sumCounts = (counts: ScanSummary['grades']): number =>
    counts.reduce((sum, { productCount }) => sum + productCount, 0);
  const gradedCount = sumCounts(grades);
  const lightCount = sumCounts(grades.filter(({ grade }) => grade === 'A' || grade === 'B'));
  return gradedCount === 0 ? 0 : lightCount / gradedCount;
}
