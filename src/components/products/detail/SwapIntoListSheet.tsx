import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ProductSummary } from '@/api/generated';
import { ListPickerSheet } from '@/components/lists/ListPickerSheet';
import {
  BottomSheet,
  Button,
  Co2Label,
  EmptyState,
  ErrorState,
  FoodTile,
  GradeBadge,
  ListRow,
  Row,
  RowGroup,
  SkeletonRows,
  useSnackbar,
} from '@/components/ui';
import { listSwappableItems } from '@/domain/products/swappableItems';
import { useList } from '@/hooks/lists/useList';
import { useSwapItem, useUndoSwap } from '@/hooks/lists/useSwaps';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';
import { useTheme } from '@/theme';

interface SwapIntoListSheetProps {
  product: ProductSummary;
  onClose: () => void;
}

/** Asks for a list, then for the item that `product` replaces. */
export function SwapIntoListSheet({ product, onClose }: SwapIntoListSheetProps): ReactNode {
  const { t } = useTranslation();
  const [list, setList] = useState<{ id: string; name: string } | null>(null);
  if (!list) {
    return (
      <ListPickerSheet
        isOpen
        title={t('products.swap.chooseList')}
        onSelect={setList}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={list.name}
      subtitle={t('products.swap.subtitle', { product: product.name })}
      onClose={onClose}
      footer={
        <Button variant="text" label={t('products.swap.otherList')} onPress={() => setList(null)} />
      }
    >
      <SwappableItems listId={list.id} product={product} onSwapped={onClose} />
    </BottomSheet>
  );
}

interface SwappableItemsProps {
  listId: string;
  product: ProductSummary;
  onSwapped: () => void;
}

function SwappableItems({ listId, product, onSwapped }: SwappableItemsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { formatConvertedAmount } = useFormat();
  const { list, status, error, refresh } = useList(listId);
  const swap = useSwapItem(listId);
  const undoSwap = useUndoSwap(listId);

  function swapItem(item: { id: string; name: string }): void {
    if (swap.isPending) return;
    swap.mutate(
      { itemId: item.id, productId: product.id },
      {
        onSuccess: ({ id }) => {
          haptics.playSuccess();
          onSwapped();
          showSnackbar({
            message: t('products.swap.done', { from: item.name, to: product.name }),
            actionLabel: t('common.actions.undo'),
            onAction: () =>
              void undoSwap
                .mutateAsync(id)
                .catch((undoError) => showSnackbar({ message: getErrorMessage(undoError) })),
          });
        },
      },
    );
  }

  if (status === 'loading') return <SkeletonRows count={3} />;
  if (!list) return <ErrorState isCompact error={error} onRetry={refresh} />;
  const items = listSwappableItems(list.items, product);
  if (items.length === 0) {
    return (
      <EmptyState
        title={t('products.swap.emptyTitle')}
        message={t('products.swap.emptyMessage', { list: list.name })}
      />
    );
  }
  return (
    <>
      {swap.error && <ErrorState isCompact error={swap.error} />}
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            leading={<FoodTile illustration={item.illustration} />}
            title={item.name}
            subtitle={formatConvertedAmount(item.quantity, item.unit)}
            trailing={
              swap.isPending && swap.variables.itemId === item.id ? (
                <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />
              ) : (
                <Row>
                  {item.totalCo2Kg !== null && <Co2Label kg={item.totalCo2Kg} />}
                  <GradeBadge grade={item.grade} />
                </Row>
              )
            }
            onPress={() => swapItem(item)}
          />
        ))}
      </RowGroup>
    </>
  );
}
