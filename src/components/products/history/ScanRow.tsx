import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { ScanRecord } from '@/api/generated';
import { Icon, IconButton, Row, Text } from '@/components/ui';
import { useProductText } from '@/hooks/products/useProductText';
import { createThemedStyles } from '@/theme';

import { openProduct } from '../navigation';
import { ProductRow } from '../ProductRow';

const SOURCE_ICONS = { barcode: 'barcode-outline', search: 'search-outline' } as const;

interface ScanRowProps {
  scan: ScanRecord;
  onAdd: () => void;
  onDelete: () => void;
  onOpenMenu?: () => void;
}

export function ScanRow({ scan, onAdd, onDelete, onOpenMenu }: ScanRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBrand, formatSubtitle } = useProductText();
  const { product, source, scanCount } = scan;
  // The release that ends a swipe, and the tap that closes the actions, must not open the product.
  const isSwipedRef = useRef(false);

  // Screen readers reach these actions through the history screen's menu.
  const renderActions = (
    _progress: unknown,
    _offset: unknown,
    row: SwipeableMethods,
  ): ReactNode => (
    <Row aria-hidden gap={0} align="stretch">
      <Pressable
        tabIndex={-1}
        style={[styles.action, styles.add]}
        onPress={() => {
          row.close();
          onAdd();
        }}
      >
        <Icon name="add" size={24} color="onButton" />
      </Pressable>
      <Pressable tabIndex={-1} testID="swipe-delete" style={styles.action} onPress={onDelete}>
        <Icon name="trash-outline" color="textPrimary" />
      </Pressable>
    </Row>
  );

  const subtitle = (
    <>
      <Text aria-label={t(`products.history.sources.${source}`)} variant="small">
        <Icon name={SOURCE_ICONS[source]} size={13} color="textMuted" />{' '}
      </Text>
      {/* The menu button leaves no room for the size. */}
      {(onOpenMenu && formatBrand(product)) || formatSubtitle(product)}
      {scanCount > 1 && (
        <Text
          aria-label={t('products.history.repeatCount', { count: scanCount })}
          variant="small"
          weight="semibold"
          color="brand"
        >{` ×${scanCount}`}</Text>
      )}
    </>
  );
  return (
    <Swipeable
      renderRightActions={renderActions}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
    >
      <Row testID="scan-row" gap={0} style={styles.row}>
        <View style={styles.product}>
          <ProductRow
            product={product}
            subtitle={subtitle}
            onPress={() => !isSwipedRef.current && openProduct(product.id)}
          />
        </View>
        {onOpenMenu && (
          <View style={styles.menu}>
            <IconButton
              variant="plain"
              icon="ellipsis-vertical"
              size={36}
              accessibilityLabel={t('products.history.rowActions', { product: product.name })}
              onPress={onOpenMenu}
            />
          </View>
        )}
      </Row>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.cardFill },
  product: { flex: 1 },
  menu: { marginLeft: -12 },
  action: {
    width: 64,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.trackFill,
  },
  add: { backgroundColor: colors.buttonFill },
}));
