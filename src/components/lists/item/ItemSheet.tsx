import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Food } from '@/api/generated';
import {
  Banner,
  BottomSheet,
  Button,
  Column,
  FoodTile,
  Icon,
  IconButton,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import { formatName } from '@/domain/formatName';
import type { ItemView, ListView } from '@/domain/lists/views';
import { useDeleteItem, useItemActions } from '@/hooks/listDetail/useItemActions';
import { useAmountLabel, useAuthorLabel } from '@/hooks/listDetail/useItemLabels';
import type { SwapActions } from '@/hooks/listDetail/useSwapActions';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { FoodPickerSheet } from '../FoodPickerSheet';
import { SwapSuggestions } from '../swaps/SwapSuggestions';
import { EditItemSheet } from './EditItemSheet';
import { FootprintCard } from './FootprintCard';

interface ItemSheetProps {
  list: ListView;
  item: ItemView;
  isOffline: boolean;
  swapActions: SwapActions;
  onClose: () => void;
}

export function ItemSheet(props: ItemSheetProps): ReactNode {
  const { list, item, isOffline, swapActions, onClose } = props;
  const { t } = useTranslation();
  const { editItem } = useListWrites();
  const getAmountLabel = useAmountLabel();
  const getAuthorLabel = useAuthorLabel(list);
  const [step, setStep] = useState<'details' | 'edit' | 'food'>('details');
  const showDetails = (): void => setStep('details');
  const hasSwap = !item.purchased && list.swapPlan.itemIds.includes(item.id);

  function correctFood(food: Food): void {
    if (food.id !== item.foodId) editItem(item, { foodId: food.id });
    showDetails();
  }

  if (step === 'edit') return <EditItemSheet item={item} onClose={showDetails} />;
  if (step === 'food')
    return (
      <FoodPickerSheet initialQuery={item.name} onSelect={correctFood} onClose={showDetails} />
    );
  return (
    <BottomSheet
      title={formatName(item.name)}
      subtitle={[getAmountLabel(item), getAuthorLabel(item)].filter(Boolean).join(' · ')}
      leading={<FoodTile illustration={item.illustration} size={56} transitionKey={item.id} />}
      headerAction={
        <IconButton
          variant="tonal"
          icon="create-outline"
          accessibilityLabel={t('lists.item.edit')}
          onPress={() => setStep('edit')}
        />
      }
      footer={<ItemButtons {...props} />}
      onClose={onClose}
    >
      <Notices {...props} />
      <FootprintCard
        item={item}
        isOffline={isOffline}
        onEditAmount={() => setStep('edit')}
        onChangeFood={() => setStep('food')}
      />
      {hasSwap && (
        <SwapSuggestions
          item={item}
          isOffline={isOffline}
          swapActions={swapActions}
          onSwapped={onClose}
        />
      )}
      {item.actions.length > 0 && (
        <>
          <SectionHeader title={t(hasSwap ? 'lists.item.keepingIt' : 'lists.item.tips')} />
          <Column gap={spacing.sm} style={styles.tips}>
            {item.actions.map((action) => (
              <Row key={action} align="flex-start">
                <Icon name="leaf-outline" size={17} color="buttonFill" />
                <Text variant="small">{action}</Text>
              </Row>
            ))}
          </Column>
        </>
      )}
    </BottomSheet>
  );
}

function Notices({ list, item, swapActions, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  const { mergeItem } = useListWrites();
  const { swap } = item;
  const duplicate = list.duplicates.find(({ itemId }) => itemId === item.id);
  return (
    <>
      {duplicate && (
        <Banner
          icon="copy-outline"
          title={t('lists.duplicate.title')}
          actionLabel={t('lists.duplicate.merge')}
          onAction={() => {
            onClose();
            mergeItem(item, duplicate.duplicateOfItemId);
          }}
        />
      )}
      {swap && (
        <Banner
          tone="info"
          icon="swap-horizontal"
          title={t('lists.swap.applied', { name: swap.fromName })}
          message={t('lists.swap.appliedSaving', { saving: formatCo2(swap.savedCo2Kg) })}
          actionLabel={t('lists.swap.undo')}
          onAction={
            swap.canUndo && !item.purchased && !swapActions.isPending
              ? () => swapActions.undoSwap(swap.id)
              : undefined
          }
        />
      )}
    </>
  );
}

function ItemButtons({ list, item, onClose }: ItemSheetProps): ReactNode {
  const { t } = useTranslation();
  const { buyAgain } = useItemActions(list);
  const deleteItem = useDeleteItem();

  function closeAndRun(action: (item: ItemView) => void): void {
    onClose();
    action(item);
  }

  return (
    <Row isWrapping>
      {item.purchased && (
        <Button
          size="medium"
          icon="repeat"
          label={t('lists.item.buyAgain')}
          onPress={() => closeAndRun(buyAgain)}
          style={styles.fullWidthButton}
        />
      )}
      {item.group !== 'non_food' && (
        <Button
          size="medium"
          variant="secondary"
          icon="compass-outline"
          label={t('common.generateGuide')}
          onPress={() => closeAndRun(openGuide)}
          style={styles.button}
        />
      )}
      <Button
        size="medium"
        variant="secondary"
        icon="trash-outline"
        label={t('common.actions.delete')}
        onPress={() => closeAndRun(deleteItem)}
        style={styles.button}
      />
    </Row>
  );
}

function openGuide({ name, foodName, foodId }: ItemView): void {
  router.push({
    pathname: '/guide/new',
    params: foodId ? { query: foodName ?? name, foodId } : { query: name },
  });
}

const styles = StyleSheet.create({
  tips: { paddingHorizontal: spacing.xs },
  button: { flexGrow: 1 },
  fullWidthButton: { width: '100%' },
});
