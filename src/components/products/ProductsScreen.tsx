import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { EmptyState, OfflineBanner, Screen, TitleBar } from '@/components/ui';
import { buildHistoryItems } from '@/domain/products/history';
import { useScanHistory, useScanSummary } from '@/hooks/products/useScanHistory';
import { useRecordSearchResult } from '@/hooks/products/useScanRecorder';

import { HistoryLinkCard } from './history/GradeSummary';
import { HistoryFooter } from './history/HistoryFooter';
import { PendingScans } from './history/PendingScans';
import { openProduct } from './navigation';
import { ProductSearch, SearchSuggestions } from './ProductSearch';
import { ScanHero } from './ScanHero';

export function ProductsScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const history = useScanHistory();
  const summary = useScanSummary();
  const recordSearchResult = useRecordSearchResult();
  const hasScans = Boolean(history.scans?.length);

  function openSearchResult(product: ProductSummary): void {
    recordSearchResult(product.id);
    openProduct(product.id);
  }

  const emptyState = (
    <EmptyState
      title={t('products.history.emptyTitle')}
      message={t('products.history.emptyMessage')}
    >
      <SearchSuggestions onSelect={setSearchText} />
    </EmptyState>
  );
  return (
    <Screen header={<TitleBar title={t('products.title')} />} isScrollable={false}>
      <ProductSearch
        text={searchText}
        onChangeText={setSearchText}
        onSelect={openSearchResult}
        idle={{
          aboveField: <ScanHero onScan={() => router.push('/scan')} />,
          belowField: (
            <>
              {hasScans && <OfflineBanner message={t('products.history.offline')} />}
              <PendingScans />
              {hasScans && (
                <HistoryLinkCard summary={summary} onPress={() => router.push('/scan-history')} />
              )}
            </>
          ),
          items: buildHistoryItems(history.scans ?? []),
          footer: <HistoryFooter history={history} emptyState={emptyState} />,
          onEndReached: history.loadMore,
        }}
      />
    </Screen>
  );
}
