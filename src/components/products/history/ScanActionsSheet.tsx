import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanRecord } from '@/api/generated';
import { BottomSheet, FoodTile, IconTile, ListRow, RowGroup } from '@/components/ui';
import { joinDetails } from '@/hooks/products/useProductText';
import { useFormat } from '@/hooks/useFormat';

import { openComparison } from '../navigation';

interface ScanActionsSheetProps {
  scan: ScanRecord;
  onAdd: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ScanActionsSheet({
  scan,
  onAdd,
  onDelete,
  onClose,
}: ScanActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const actions = [
    { icon: 'add', title: t('products.addToList'), run: onAdd },
    {
      icon: 'git-compare-outline',
      title: t('products.compare.title'),
      run: () => openComparison(scan.productId),
    },
    { icon: 'trash-outline', title: t('products.history.remove'), run: onDelete },
  ] as const;
  return (
    <BottomSheet
      title={scan.product.name}
      subtitle={joinDetails([
        t(`products.history.sources.${scan.source}`),
        formatRelativeDay(scan.scannedAt),
        scan.scanCount > 1 && t('products.history.repeatCount', { count: scan.scanCount }),
      ])}
      leading={<FoodTile illustration={scan.product.illustration} size={56} />}
      onClose={onClose}
    >
      <RowGroup>
        {actions.map(({ icon, title, run }) => (
          <ListRow
            key={icon}
            leading={<IconTile icon={icon} size={40} />}
            title={title}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
