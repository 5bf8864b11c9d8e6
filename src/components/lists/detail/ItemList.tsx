import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  GroupedRow,
  Icon,
  listContentStyle,
  PressableScale,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import { buildListRows, type ListRowData } from '@/domain/lists/rows';
import type { ListView } from '@/domain/lists/views';
import { useCheckOff } from '@/hooks/listDetail/useCheckOff';
import { useAuthorLabel } from '@/hooks/listDetail/useItemLabels';
import { sizes, spacing } from '@/theme';

import { ItemRow } from './ItemRow';

const DIVIDER_INSET = 102;
/** Only the largest savings are advertised in their rows, so that the list stays calm. */
const SWAP_HINT_COUNT = 3;

interface ItemListProps {
  list: ListView;
  summary: ReactElement;
  /** An item that the user just added, to scroll into view. */
  revealedItemId: string | undefined;
  onOpenItem: (itemId: string) => void;
  onClearPurchased: () => void;
}

export function ItemList({
  list,
  summary,
  revealedItemId,
  onOpenItem,
  onClearPurchased,
}: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListRowData>>(null);
  const { heldItemIds, setPurchased } = useCheckOff();
  const getAuthorLabel = useAuthorLabel(list);
  const [isPurchasedCollapsed, setIsPurchasedCollapsed] = useState(false);
  const rows = buildListRows(list, { heldItemIds, isPurchasedCollapsed });
  const hintedItemIds = list.swapPlan.itemIds.slice(0, SWAP_HINT_COUNT);
  useRevealedItem(listRef, rows, revealedItemId);

  function renderRow({ item: row }: { item: ListRowData }): ReactElement {
    switch (row.type) {
      case 'summary':
        return summary;
      case 'aisleHeader':
        return (
          <View style={styles.aisleHeader}>
            <SectionHeader
              variant="label"
              title={t(`common.aisles.${row.aisle}`)}
              detail={row.isFirst ? t('lists.detail.footprintColumn') : undefined}
            />
          </View>
        );
      case 'purchasedHeader':
        return (
          <PurchasedHeader
            itemCount={row.itemCount}
            isCollapsed={isPurchasedCollapsed}
            onToggle={() => setIsPurchasedCollapsed(!isPurchasedCollapsed)}
            onClear={onClearPurchased}
          />
        );
      case 'item':
        return (
          <GroupedRow
            isFirst={row.isFirst}
            isLast={row.isLast}
            dividerInset={DIVIDER_INSET}
            fill={row.isInAisle ? 'cardFill' : 'screenFill'}
          >
            <ItemRow
              item={row.item}
              buyerLabel={row.item.purchased ? getAuthorLabel(row.item) : ''}
              hasSwap={hintedItemIds.includes(row.item.id)}
              isDuplicate={list.duplicates.some(({ itemId }) => itemId === row.item.id)}
              onCheck={setPurchased}
              onOpen={onOpenItem}
            />
          </GroupedRow>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      testID="item-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'item' && !row.isInAisle ? 'purchasedItem' : row.type)}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      // Not keyboardDismissMode, so that only a drag, and no scroll to a new item, hides the keyboard.
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

/** Scrolls to the row of `itemId` once, as soon as its aisle is known, unless it is visible. */
function useRevealedItem(
  listRef: RefObject<FlashListRef<ListRowData> | null>,
  rows: ListRowData[],
  itemId: string | undefined,
): void {
  const isMotionReduced = useReducedMotion();
  const revealedItemId = useRef(itemId);
  const index = rows.findIndex(
    (row) =>
      row.type === 'item' &&
      row.item.id === itemId &&
      (!row.item.isEstimating || row.item.isPending),
  );

  useEffect(() => {
    if (index < 0 || revealedItemId.current === itemId || !listRef.current) return;
    revealedItemId.current = itemId;
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      void listRef.current.scrollToIndex({ index, viewPosition: 0.6, animated: !isMotionReduced });
    }
  }, [index, isMotionReduced, itemId, listRef]);
}

interface PurchasedHeaderProps {
  itemCount: number;
  isCollapsed: boolean;
  onToggle: () => void;
  onClear: () => void;
}

function PurchasedHeader({
  itemCount,
  isCollapsed,
  onToggle,
  onClear,
}: PurchasedHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={styles.purchasedHeader}>
      <PressableScale aria-expanded={!isCollapsed} onPress={onToggle} style={styles.headerButton}>
        <Text variant="small" weight="semibold" color="textMuted">
          {t('lists.detail.purchased', { count: itemCount })}
        </Text>
        <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={16} color="textMuted" />
      </PressableScale>
      <PressableScale onPress={onClear} style={styles.headerButton}>
        <Text variant="small" weight="semibold" color="buttonFill">
          {t('lists.detail.clearPurchased')}
        </Text>
      </PressableScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the snackbar.
  content: { ...listContentStyle, paddingBottom: 76 },
  aisleHeader: { paddingTop: 10, paddingBottom: spacing.sm },
  purchasedHeader: { paddingTop: spacing.xs },
  headerButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
