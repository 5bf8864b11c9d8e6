import type { HistoryFilters } from '@/domain/products/history';

export const productKeys = {
  allDetails: ['products', 'detail'],
  allSearches: ['products', 'search'],
  allScans: ['scans'],
  allHistories: ['scans', 'history'],
  scanSummary: ['scans', 'summary'],
  pendingScans: ['pendingScans'],
  getDetailKey: (productId: string) => ['products', 'detail', productId],
  getSearchKey: (text: string) => ['products', 'search', text],
  getHistoryKey: (filters: HistoryFilters) => ['scans', 'history', filters],
} as const;
