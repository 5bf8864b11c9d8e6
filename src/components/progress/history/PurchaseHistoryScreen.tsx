import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase } from '@/api/generated';
import {
  EmptyState,
  IconButton,
  LeafScene,
  NavigationBar,
  Screen,
  useSnackbar,
} from '@/components/ui';
import type { ProgressFilter } from '@/domain/progress/filter';
import { useExportPurchases, usePurchases } from '@/hooks/progress/useHistory';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { FilterBar } from '../FilterBar';
import { HistoryList } from './HistoryList';
import { PurchaseRow } from './PurchaseRow';
import { PurchaseSheet } from './PurchaseSheet';

interface PurchaseHistoryScreenProps {
  initialFilter: ProgressFilter;
}

export function PurchaseHistoryScreen({ initialFilter }: PurchaseHistoryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [filter, setFilter] = useState(initialFilter);
  const [selectedPurchase, setSelectedPurchase] = useState<Purchase | null>(null);
  const query = usePurchases(filter);
  const exportPurchases = useExportPurchases();

  function shareExport(): void {
    exportPurchases.mutate(filter, {
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar title={t('progress.history.title')}>
          <IconButton
            icon="share-outline"
            accessibilityLabel={t('progress.history.export')}
            isLoading={exportPurchases.isPending}
            isDisabled={!query.data?.length}
            onPress={shareExport}
          />
        </NavigationBar>
      }
    >
      <FilterBar filter={filter} onChange={setFilter} />
      <HistoryList
        key={filter.scope + filter.days}
        query={query}
        getTime={(purchase) => purchase.purchasedAt}
        renderEntry={(purchase) => (
          <PurchaseRow
            purchase={purchase}
            isHousehold={filter.scope === 'household'}
            onPress={() => setSelectedPurchase(purchase)}
          />
        )}
        emptyState={
          <EmptyState
            art={<LeafScene illustration="basket" />}
            title={t('progress.emptyPeriod.title')}
            message={t('progress.history.emptyMessage')}
          />
        }
      />
      {selectedPurchase && (
        <PurchaseSheet purchase={selectedPurchase} onClose={() => setSelectedPurchase(null)} />
      )}
    </Screen>
  );
}
