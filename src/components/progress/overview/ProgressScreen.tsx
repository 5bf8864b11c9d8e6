import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorState, Row, Screen, Skeleton, TitleBar } from '@/components/ui';
import { parseFilter } from '@/domain/progress/filter';
import { useProgress } from '@/hooks/progress/useProgress';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';

import { FilterBar } from '../FilterBar';
import { StaleDataBanner } from '../StaleDataBanner';
import { ProgressContent } from './ProgressContent';

/** Dims the previous filter's figures until the new ones arrive. */
const PLACEHOLDER_OPACITY = 0.55;

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(parseFilter({}));
  const query = useProgress(filter, { isVisible: useIsFocused() });
  const pullToRefresh = usePullToRefresh(query.refetch);
  const retryQuery = (): void => void query.refetch();

  return (
    <Screen
      header={
        <>
          <TitleBar title={t('common.tabs.progress')} />
          <FilterBar filter={filter} onChange={setFilter} />
        </>
      }
      {...pullToRefresh}
    >
      {query.data ? (
        <Column
          gap={spacing.md}
          aria-busy={query.isPlaceholderData}
          style={query.isPlaceholderData && { opacity: PLACEHOLDER_OPACITY }}
        >
          <StaleDataBanner error={query.error} onRetry={retryQuery} />
          <ProgressContent progress={query.data} filter={filter} onFilterChange={setFilter} />
        </Column>
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={retryQuery} />
      ) : (
        <ProgressSkeleton />
      )}
    </Screen>
  );
}

function ProgressSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={spacing.md}>
      <Skeleton height={122} />
      <Row gap={spacing.md}>
        <Column isFlexible>
          <Skeleton height={62} />
        </Column>
        <Column isFlexible>
          <Skeleton height={62} />
        </Column>
      </Row>
      <Skeleton height={230} />
      <Skeleton height={120} />
    </Column>
  );
}
