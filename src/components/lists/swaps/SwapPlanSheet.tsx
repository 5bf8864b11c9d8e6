import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  EmptyState,
  ErrorState,
  LeafScene,
  RowGroup,
  Skeleton,
  SkeletonRows,
} from '@/components/ui';
import { buildSwapPlan, previewSwapPlan } from '@/domain/lists/swapPlan';
import type { ListView } from '@/domain/lists/views';
import type { SwapActions } from '@/hooks/listDetail/useSwapActions';
import { useSwapOptions } from '@/hooks/lists/useSwaps';

import { LabelReminder } from './LabelReminder';
import { PlanPreviewCard } from './PlanPreviewCard';
import { SwapRow } from './SwapRow';

interface SwapPlanSheetProps {
  list: ListView;
  isOffline: boolean;
  swapActions: SwapActions;
  onClose: () => void;
}

export function SwapPlanSheet({
  list,
  isOffline,
  swapActions,
  onClose,
}: SwapPlanSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useSwapOptions(list.id, { enabled: !swapActions.isPending });
  const [skippedItemIds, setSkippedItemIds] = useState<string[]>([]);
  // The items change before the request settles, and the sheet must not empty meanwhile.
  const [submittedItems, setSubmittedItems] = useState(list.items);
  const swaps = buildSwapPlan(
    swapActions.isPending ? submittedItems : list.items,
    query.data?.options ?? [],
  );
  const selectedSwaps = swaps.filter(({ item }) => !skippedItemIds.includes(item.id));

  function setSelected(itemId: string, isSelected: boolean): void {
    setSkippedItemIds((itemIds) =>
      isSelected ? itemIds.filter((id) => id !== itemId) : [...itemIds, itemId],
    );
  }

  function applyPlan(): void {
    setSubmittedItems(list.items);
    swapActions.applyPlan(
      selectedSwaps.map(({ option }) => option),
      onClose,
    );
  }

  function getApplyLabel(): string {
    if (isOffline) return t('errors.offline');
    return selectedSwaps.length > 0
      ? t('lists.plan.apply', { count: selectedSwaps.length })
      : t('lists.plan.tickOne');
  }

  const footer = swaps.length > 0 && (
    <>
      <Button
        label={getApplyLabel()}
        isDisabled={isOffline || selectedSwaps.length === 0}
        isLoading={swapActions.isPending}
        onPress={applyPlan}
      />
      <Button size="medium" variant="text" label={t('lists.plan.notNow')} onPress={onClose} />
    </>
  );

  function renderContent(): ReactNode {
    if (query.data && swaps.length > 0) {
      return (
        <>
          <PlanPreviewCard preview={previewSwapPlan(query.data, selectedSwaps)} />
          <RowGroup dividerInset={50}>
            {swaps.map((swap) => (
              <SwapRow
                key={swap.item.id}
                swap={swap}
                isSelected={selectedSwaps.includes(swap)}
                onChange={(isSelected) => setSelected(swap.item.id, isSelected)}
              />
            ))}
          </RowGroup>
          <LabelReminder />
        </>
      );
    }
    if (isOffline || query.isError)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (query.data && !query.isFetching) {
      return (
        <EmptyState
          art={<LeafScene illustration="seedling" height={140} />}
          title={t('lists.plan.emptyTitle')}
          message={t('lists.plan.emptyMessage')}
        />
      );
    }
    return (
      <>
        <Skeleton height={140} />
        <SkeletonRows count={3} />
      </>
    );
  }

  return (
    <BottomSheet
      title={t('lists.plan.title')}
      subtitle={t('lists.plan.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
