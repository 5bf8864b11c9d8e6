import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, FoodTile, IconButton, Row, Text } from '@/components/ui';
import { formatName } from '@/domain/formatName';
import type { ListView } from '@/domain/lists/views';
import { useAmountLabel } from '@/hooks/listDetail/useItemLabels';
import { useListWrites } from '@/hooks/lists/useListWrites';

interface DuplicatePromptProps {
  list: ListView;
  /** The items to ask about, one at a time, if they repeat an earlier item. */
  itemIds: string[];
}

export function DuplicatePrompt({ list, itemIds }: DuplicatePromptProps): ReactNode {
  const { t } = useTranslation();
  const { mergeItem } = useListWrites();
  const getAmountLabel = useAmountLabel();
  const [keptItemIds, setKeptItemIds] = useState<string[]>([]);
  const duplicate = list.duplicates.find(
    ({ itemId }) => itemIds.includes(itemId) && !keptItemIds.includes(itemId),
  );
  const item = list.items.find(({ id }) => id === duplicate?.itemId);
  const earlierItem = list.items.find(({ id }) => id === duplicate?.duplicateOfItemId);
  if (!item || !earlierItem) return null;

  return (
    <Row role="status" aria-live="polite">
      <FoodTile illustration={earlierItem.illustration} />
      <Column isFlexible>
        <Text variant="small" weight="semibold">
          {t('lists.duplicate.title')}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {[formatName(earlierItem.name), getAmountLabel(earlierItem)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Button
        size="medium"
        variant="tonal"
        label={t('lists.duplicate.merge')}
        onPress={() => mergeItem(item, earlierItem.id)}
      />
      <IconButton
        variant="plain"
        icon="close"
        accessibilityLabel={t('lists.duplicate.keepBoth')}
        onPress={() => setKeptItemIds([...keptItemIds, item.id])}
      />
    </Row>
  );
}
