import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Checkbox, ListRow, RowGroup, useSnackbar } from '@/components/ui';
import type { OrderLine } from '@/domain/instacartOrder';
import type { ListView } from '@/domain/lists/views';
import { useListWrites } from '@/hooks/lists/useListWrites';

interface CheckOffSheetProps {
  list: ListView;
  lines: OrderLine[];
  onClose: () => void;
}

/** Offers to check off the lines that went to Instacart, which does not report what was ordered. */
export function CheckOffSheet({ list, lines, onClose }: CheckOffSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { setPurchased } = useListWrites();
  const [deselectedIds, setDeselectedIds] = useState<string[]>([]);
  const sentItems = list.items.filter(
    (item) => !item.purchased && lines.some((line) => line.itemId === item.id),
  );
  const selectedItems = sentItems.filter((item) => !deselectedIds.includes(item.id));

  function checkOffItems(): void {
    for (const item of selectedItems) setPurchased(item, true);
    showSnackbar({ message: t('instacart.checkOff.done', { count: selectedItems.length }) });
    onClose();
    router.dismissTo({ pathname: '/list/[id]', params: { id: list.id } });
  }

  return (
    <BottomSheet
      title={t('instacart.checkOff.title')}
      subtitle={t('instacart.checkOff.subtitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('instacart.checkOff.confirm', { count: selectedItems.length })}
            isDisabled={selectedItems.length === 0}
            onPress={checkOffItems}
          />
          <Button variant="text" label={t('instacart.checkOff.later')} onPress={onClose} />
        </>
      }
    >
      <RowGroup dividerInset={14}>
        {sentItems.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              <Checkbox
                accessibilityLabel={name}
                isChecked={!deselectedIds.includes(id)}
                onChange={(isChecked) =>
                  setDeselectedIds((ids) =>
                    isChecked ? ids.filter((other) => other !== id) : [...ids, id],
                  )
                }
              />
            }
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
