import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LeafScene, NavigationBar, Screen } from '@/components/ui';
import type { ProgressFilter } from '@/domain/progress/filter';
import { usePurchasedSwaps } from '@/hooks/progress/useHistory';

import { FilterBar } from '../FilterBar';
import { SWAP_DIVIDER_INSET } from '../SwapPicture';
import { SwapRow } from '../SwapRow';
import { HistoryList } from './HistoryList';

export function SwapHistoryScreen({ initialFilter }: { initialFilter: ProgressFilter }): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(initialFilter);
  const query = usePurchasedSwaps(filter);
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('progress.swaps.title')} />}>
      <FilterBar filter={filter} onChange={setFilter} />
      <HistoryList
        key={filter.scope + filter.days}
        query={query}
        getTime={(swap) => swap.purchasedAt ?? swap.createdAt}
        dividerInset={SWAP_DIVIDER_INSET}
        renderEntry={(swap) => (
          <SwapRow swap={swap} isHousehold={filter.scope === 'household'} hasDate={false} />
        )}
        emptyState={
          <EmptyState
            art={<LeafScene illustration="seedling" />}
            title={t('progress.swaps.emptyTitle')}
            message={t('progress.swaps.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
