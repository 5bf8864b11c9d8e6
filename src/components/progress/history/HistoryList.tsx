import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ErrorState,
  GroupedRow,
  listContentStyle,
  LoadingState,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { buildDayRows, type DayRow } from '@/domain/progress/dayRows';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { StaleDataBanner } from '../StaleDataBanner';

interface HistoryListProps<Entry> {
  query: UseInfiniteQueryResult<Entry[]>;
  getTime: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactNode;
  emptyState: ReactElement;
  dividerInset?: number;
}

/** A paginated list in one card per day, with its loading, empty, error and offline states. */
export function HistoryList<Entry extends { id: string }>({
  query,
  getTime,
  renderEntry,
  emptyState,
  dividerInset,
}: HistoryListProps<Entry>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const insets = useSafeAreaInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);
  const { data: entries, error, isFetchNextPageError } = query;
  const retryQuery = (): void => void query.refetch();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderRow({ item: row }: { item: DayRow<Entry> }): ReactElement {
    return row.kind === 'day' ? (
      <View style={styles.day}>
        <SectionHeader variant="label" title={formatRelativeDay(row.time)} />
      </View>
    ) : (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast} dividerInset={dividerInset}>
        {renderEntry(row.entry)}
      </GroupedRow>
    );
  }

  if (!entries) {
    return error ? (
      <ErrorState error={error} onRetry={retryQuery} />
    ) : (
      <View style={listContentStyle}>
        <SkeletonRows count={6} />
      </View>
    );
  }
  return (
    <FlashList
      data={buildDayRows(entries, getTime)}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      contentContainerStyle={{ ...listContentStyle, paddingBottom: insets.bottom + spacing.xl }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <StaleDataBanner error={isFetchNextPageError ? null : error} onRetry={retryQuery} />
      }
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <LoadingState label={t('common.loading')} />
          ) : (
            isFetchNextPageError && <ErrorState isCompact error={error} onRetry={loadNextPage} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: spacing.sm },
  empty: { paddingTop: spacing.xxl },
  footer: { paddingTop: spacing.md },
});
