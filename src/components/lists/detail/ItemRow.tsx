import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import {
  Checkbox,
  Co2Label,
  Column,
  FadeIn,
  FoodTile,
  GradeBadge,
  Row,
  Skeleton,
  SwipeToDelete,
  Tag,
  Text,
} from '@/components/ui';
import { formatName } from '@/domain/formatName';
import type { ItemView } from '@/domain/lists/views';
import { useDeleteItem } from '@/hooks/listDetail/useItemActions';
import { useAmountLabel } from '@/hooks/listDetail/useItemLabels';
import { useFormat } from '@/hooks/useFormat';
import { sizes, spacing, useIsLargeText } from '@/theme';

interface ItemRowProps {
  item: ItemView;
  /** Who bought the item; empty while it is unpurchased. */
  buyerLabel: string;
  hasSwap: boolean;
  isDuplicate: boolean;
  onCheck: (item: ItemView, isPurchased: boolean) => void;
  onOpen: (itemId: string) => void;
}

/** Takes only the item and primitive values, so that a change to one item renders one row. */
export const ItemRow = memo(function ItemRow({
  onCheck,
  onOpen,
  ...detailProps
}: ItemRowProps): ReactNode {
  const { item } = detailProps;
  const isLargeText = useIsLargeText();
  const deleteItem = useDeleteItem();
  return (
    <SwipeToDelete onDelete={() => deleteItem(item)}>
      <Row gap={0} testID="item-row">
        <Checkbox
          isChecked={item.purchased}
          accessibilityLabel={item.name}
          onChange={(isChecked) => onCheck(item, isChecked)}
        />
        <Pressable
          role="button"
          onPress={() => onOpen(item.id)}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          <FoodTile illustration={item.illustration} transitionKey={item.id} />
          <Column isFlexible align="flex-start">
            <Text
              weight="semibold"
              color={item.purchased ? 'textMuted' : 'textPrimary'}
              numberOfLines={2}
              style={item.purchased && styles.purchasedName}
            >
              {formatName(item.name)}
            </Text>
            <Details {...detailProps} />
            {isLargeText && <Footprint item={item} />}
          </Column>
          {!isLargeText && <Footprint item={item} />}
        </Pressable>
      </Row>
    </SwipeToDelete>
  );
});

function Details({
  item,
  buyerLabel,
  hasSwap,
  isDuplicate,
}: Omit<ItemRowProps, 'onCheck' | 'onOpen'>): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const getAmountLabel = useAmountLabel();

  function getHint(): string {
    if (item.purchased) return '';
    if (isDuplicate) return t('lists.duplicate.title');
    if (item.swap) return t('lists.row.saves', { saving: formatKg(item.swap.savedCo2Kg) });
    return hasSwap ? t('lists.row.seeSwaps') : '';
  }

  const facts = [getAmountLabel(item), buyerLabel].filter(Boolean).join(' · ');
  const hint = getHint();
  return (
    <Row isWrapping gap={spacing.sm} rowGap={0} style={styles.details}>
      {facts ? (
        <Text variant="small" color="textMuted">
          {facts}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="small" weight="semibold" color={isDuplicate ? 'onWarning' : 'buttonFill'}>
          {hint}
        </Text>
      ) : null}
    </Row>
  );
}

function Footprint({ item }: { item: ItemView }): ReactNode {
  const { t } = useTranslation();
  if (item.isPending) return <Tag tone="warning" icon="sync-outline" label={t('lists.pending')} />;
  if (item.totalCo2Kg === null) {
    return item.isEstimating ? (
      <Skeleton width={28} height={28} radius={9} />
    ) : (
      <Tag label={t('common.notEstimated')} />
    );
  }
  const badge = <GradeBadge grade={item.grade} />;
  return (
    <Row>
      <Co2Label kg={item.totalCo2Kg} />
      {item.swap ? <FadeIn key={item.swap.id}>{badge}</FadeIn> : badge}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 9,
    paddingRight: 14,
  },
  details: { alignSelf: 'stretch' },
  pressed: { opacity: 0.6 },
  purchasedName: { textDecorationLine: 'line-through' },
});
