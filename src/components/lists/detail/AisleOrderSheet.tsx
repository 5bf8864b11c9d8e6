import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Aisle } from '@/api/generated';
import { BottomSheet, Button, FoodTile, IconButton, ListRow, Row, RowGroup } from '@/components/ui';
import { exchangeAisles, groupByAisle } from '@/domain/lists/aisles';
import type { ListView } from '@/domain/lists/views';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { useServices } from '@/services/context';

export function AisleOrderSheet({
  list,
  onClose,
}: {
  list: ListView;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { reorderAisles } = useListWrites();
  const groups = groupByAisle(list.items, list.aisleOrder);

  function moveAisle(aisle: Aisle, targetIndex: number): void {
    const target = groups[targetIndex];
    if (!target) return;
    haptics.playSelection();
    reorderAisles(list.id, exchangeAisles(list.aisleOrder, aisle, target.aisle));
  }

  return (
    <BottomSheet
      title={t('lists.menu.aisleOrder')}
      subtitle={t('lists.aisles.subtitle')}
      onClose={onClose}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
    >
      <RowGroup>
        {groups.map(({ aisle, items }, index) => {
          const name = t(`common.aisles.${aisle}`);
          return (
            <ListRow
              key={aisle}
              leading={<FoodTile illustration={items[0]?.illustration} />}
              title={name}
              subtitle={t('lists.itemCount', { count: items.length })}
              trailing={
                <Row gap={6}>
                  <IconButton
                    variant={index === 0 ? 'plain' : 'tonal'}
                    icon="arrow-up"
                    accessibilityLabel={t('lists.aisles.moveUp', { name })}
                    isDisabled={index === 0}
                    onPress={() => moveAisle(aisle, index - 1)}
                  />
                  <IconButton
                    variant={index === groups.length - 1 ? 'plain' : 'tonal'}
                    icon="arrow-down"
                    accessibilityLabel={t('lists.aisles.moveDown', { name })}
                    isDisabled={index === groups.length - 1}
                    onPress={() => moveAisle(aisle, index + 1)}
                  />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
