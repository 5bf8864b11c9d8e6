import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { ListPickerSheet } from '@/components/lists/ListPickerSheet';
import { useSnackbar } from '@/components/ui';
import { useAddProductToList } from '@/hooks/products/useAddProductToList';

import { openList } from './navigation';

interface AddToListSheetProps {
  product: ProductSummary;
  onClose: () => void;
}

export function AddToListSheet({ product, onClose }: AddToListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const addProductToList = useAddProductToList();

  function addToList(list: { id: string; name: string }): void {
    addProductToList(list.id, product);
    onClose();
    showSnackbar({
      message: t('products.added', { product: product.name, list: list.name }),
      actionLabel: t('products.viewList'),
      onAction: () => openList(list.id),
    });
  }

  return (
    <ListPickerSheet
      isOpen
      title={t('products.addToList')}
      onSelect={addToList}
      onClose={onClose}
    />
  );
}
