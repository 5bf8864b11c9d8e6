import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grade } from '@/api/generated';
import {
  Button,
  Column,
  ConfirmDialog,
  EmptyState,
  IconButton,
  LeafScene,
  NavigationBar,
  OfflineBanner,
  Screen,
  SearchField,
  SegmentedControl,
  useSnackbar,
} from '@/components/ui';
import { buildHistoryItems, hasActiveFilters, NO_FILTERS } from '@/domain/products/history';
import { useScanHistory, useScanSummary } from '@/hooks/products/useScanHistory';
import { useScanRemoval } from '@/hooks/products/useScanRemoval';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { openComparison } from '../navigation';
import { ProductList } from '../ProductList';
import { MAX_SEARCH_LENGTH } from '../ProductSearch';
import { GradeFilterCard } from './GradeSummary';
import { HistoryFooter } from './HistoryFooter';

const SOURCE_OPTIONS = ['all', 'barcode', 'search'] as const;

export function ScanHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedFilters = { ...filters, text: useDebouncedValue(filters.text.trim()) };
  const history = useScanHistory(appliedFilters);
  const summary = useScanSummary();
  const isFiltered = hasActiveFilters(appliedFilters);
  const isEmpty = !isFiltered && history.scans?.length === 0;

  function toggleGrade(grade: Grade): void {
    const otherGrades = filters.grades.filter((selected) => selected !== grade);
    const grades = filters.grades.includes(grade) ? otherGrades : [...otherGrades, grade];
    setFilters({ ...filters, grades });
  }

  const controls = (
    <Column gap={spacing.md}>
      {!isEmpty && (
        <>
          <SearchField
            label={t('products.history.searchLabel')}
            value={filters.text}
            onChangeText={(text) => setFilters({ ...filters, text })}
            maxLength={MAX_SEARCH_LENGTH}
          />
          <OfflineBanner message={t('products.history.offline')} />
          {summary && (filters.text === '' || filters.grades.length > 0) && (
            <GradeFilterCard
              summary={summary}
              selectedGrades={filters.grades}
              onToggleGrade={toggleGrade}
            />
          )}
          <SegmentedControl
            accessibilityLabel={t('products.history.sourceLabel')}
            options={SOURCE_OPTIONS.map((value) => ({
              value,
              label: t(`products.history.sources.${value}`),
            }))}
            value={filters.source ?? 'all'}
            onChange={(value) => setFilters({ ...filters, source: value === 'all' ? null : value })}
          />
        </>
      )}
    </Column>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      title={t('products.history.noMatchTitle')}
      message={t('products.history.noMatchMessage')}
    >
      <Button
        variant="tonal"
        label={t('products.history.clearFilters')}
        onPress={() => setFilters(NO_FILTERS)}
      />
    </EmptyState>
  ) : (
    <EmptyState
      art={<LeafScene illustration="canned-food" />}
      title={t('products.history.emptyTitle')}
      message={t('products.history.clearedMessage')}
    >
      <Button
        icon="barcode-outline"
        label={t('products.scanner.title')}
        onPress={() => router.push('/scan')}
      />
    </EmptyState>
  );
  const navigationBar = (
    <NavigationBar title={t('products.history.title')}>
      {!isEmpty && <HistoryActions onCleared={() => setFilters(NO_FILTERS)} />}
    </NavigationBar>
  );
  return (
    <Screen header={navigationBar} isScrollable={false}>
      <ProductList
        hasScanMenus
        header={controls}
        items={buildHistoryItems(history.scans ?? [])}
        footer={<HistoryFooter history={history} emptyState={emptyState} />}
        onEndReached={history.loadMore}
      />
    </Screen>
  );
}

function HistoryActions({ onCleared }: { onCleared: () => void }): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { clearHistory, isClearing } = useScanRemoval();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing(): void {
    clearHistory()
      .then(onCleared, (error) => showSnackbar({ message: getErrorMessage(error) }))
      .finally(() => setIsConfirming(false));
  }

  return (
    <>
      <IconButton
        icon="git-compare-outline"
        accessibilityLabel={t('products.compare.title')}
        onPress={() => openComparison()}
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('products.history.clear')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        isLoading={isClearing}
        title={t('products.history.clearTitle')}
        message={t('products.history.clearMessage')}
        confirmLabel={t('products.history.clear')}
        onConfirm={confirmClearing}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
