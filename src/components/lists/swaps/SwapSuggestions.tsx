import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, Row, SectionHeader, Skeleton } from '@/components/ui';
import { getItemOptions } from '@/domain/lists/swapPlan';
import type { ItemView } from '@/domain/lists/views';
import type { SwapActions } from '@/hooks/listDetail/useSwapActions';
import { useSwapOptions } from '@/hooks/lists/useSwaps';

import { LabelReminder } from './LabelReminder';
import { SwapCard } from './SwapCard';

const INITIAL_OPTION_COUNT = 2;

interface SwapSuggestionsProps {
  item: ItemView;
  isOffline: boolean;
  swapActions: SwapActions;
  onSwapped: () => void;
}

export function SwapSuggestions({
  item,
  isOffline,
  swapActions,
  onSwapped,
}: SwapSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const query = useSwapOptions(item.listId, { enabled: !swapActions.isPending });
  const [isExpanded, setIsExpanded] = useState(false);
  const options = getItemOptions(item, query.data?.options ?? []);
  const visibleOptions = isExpanded ? options : options.slice(0, INITIAL_OPTION_COUNT);
  const hiddenCount = options.length - visibleOptions.length;

  if (options.length === 0) {
    const hasFailed = isOffline || query.isError;
    if (!hasFailed && !query.isFetching) return null;
    return (
      <>
        <SectionHeader title={t('lists.swap.title')} />
        {hasFailed ? (
          <ErrorState isCompact error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton height={220} />
        )}
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('lists.swap.title')}
        detail={isOffline ? t('errors.offline') : undefined}
      />
      <Row isWrapping align="stretch">
        {visibleOptions.map((option, index) => (
          <SwapCard
            key={option.foodId}
            option={option}
            isPrimary={index === 0}
            isLoading={swapActions.pendingFoodId === option.foodId}
            isDisabled={isOffline || swapActions.isPending}
            onSwap={() => swapActions.swapItem(option, onSwapped)}
            onHide={() => swapActions.hideOption(option)}
          />
        ))}
      </Row>
      {hiddenCount > 0 && (
        <Button
          size="medium"
          variant="text"
          trailingIcon="chevron-down"
          label={t('lists.swap.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <LabelReminder />
    </>
  );
}
