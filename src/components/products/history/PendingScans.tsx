import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, IconTile, ListRow, Row, RowGroup } from '@/components/ui';
import { usePendingScanQueue, usePendingScans } from '@/hooks/products/usePendingScans';
import { spacing } from '@/theme';

/** Lists the barcodes that were scanned without a connection and have no product yet. */
export function PendingScans(): ReactNode {
  const { t } = useTranslation();
  const queue = usePendingScanQueue();
  const scans = usePendingScans()
    .filter(({ input }) => input.barcode)
    .reverse();
  if (scans.length === 0) return null;
  return (
    <RowGroup>
      {scans.map(({ input: { id, barcode = '' }, isNotFound, listId }) => (
        <Row key={id} gap={0} style={{ paddingRight: spacing.xs }}>
          <View style={{ flex: 1 }}>
            <ListRow
              leading={
                <IconTile
                  tone="warning"
                  size={40}
                  icon={isNotFound ? 'help' : 'cloud-offline-outline'}
                />
              }
              title={barcode}
              subtitle={isNotFound ? t('products.scanner.notFoundTitle') : t('errors.offline')}
              hasChevron={isNotFound}
              onPress={
                isNotFound
                  ? () =>
                      router.push({
                        pathname: '/scan',
                        params: { unknownBarcode: barcode, listId },
                      })
                  : undefined
              }
            />
          </View>
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('products.history.dismiss', { barcode })}
            onPress={() => void queue.remove(id)}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
