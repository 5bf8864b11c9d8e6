import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProductSummary } from '@/api/generated';
import { GroupedRow, listContentStyle, SectionHeader } from '@/components/ui';
import type { HistoryItem, HistoryScanItem } from '@/domain/products/history';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { AddToListSheet } from './AddToListSheet';
import { ScanActionsSheet } from './history/ScanActionsSheet';
import { ScanRow } from './history/ScanRow';
import { useUndoableScanDeletion } from './history/useUndoableScanDeletion';
import { ProductRow } from './ProductRow';

export interface SearchResultItem {
  kind: 'result';
  key: string;
  product: ProductSummary;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export type ProductListItem = HistoryItem | SearchResultItem;

interface ProductListProps {
  items: ProductListItem[];
  header: ReactElement;
  footer: ReactElement;
  onEndReached?: () => void;
  /** Gives each scan a menu button, beside its swipe actions. */
  hasScanMenus?: boolean;
}

/** One list for history and search results, so that a search field in `header` keeps its focus. */
export function ProductList({
  items,
  header,
  footer,
  onEndReached,
  hasScanMenus = false,
}: ProductListProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const insets = useSafeAreaInsets();
  const deleteScans = useUndoableScanDeletion();
  const [menuItem, setMenuItem] = useState<HistoryScanItem | null>(null);
  const [productToAdd, setProductToAdd] = useState<ProductSummary | null>(null);

  function renderItem({ item, index }: { item: ProductListItem; index: number }): ReactElement {
    if (item.kind === 'day') {
      return (
        <View style={styles.dayHeader}>
          <SectionHeader
            variant="label"
            title={formatRelativeDay(item.scannedAt)}
            detail={index === 0 ? t('products.perPack') : undefined}
          />
        </View>
      );
    }
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        {item.kind === 'result' ? (
          <ProductRow product={item.product} onPress={item.onPress} />
        ) : (
          <ScanRow
            // A recycled cell must not inherit another row's swipe offset.
            key={item.key}
            scan={item.scans[0]}
            onAdd={() => setProductToAdd(item.scans[0].product)}
            onDelete={() => deleteScans(item.scans)}
            onOpenMenu={hasScanMenus ? () => setMenuItem(item) : undefined}
          />
        )}
      </GroupedRow>
    );
  }

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={{ paddingTop: spacing.md, paddingBottom: insets.bottom }}
        contentContainerStyle={listContentStyle}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {menuItem && (
        <ScanActionsSheet
          scan={menuItem.scans[0]}
          onAdd={() => setProductToAdd(menuItem.scans[0].product)}
          onDelete={() => deleteScans(menuItem.scans)}
          onClose={() => setMenuItem(null)}
        />
      )}
      {productToAdd && (
        <AddToListSheet product={productToAdd} onClose={() => setProductToAdd(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
