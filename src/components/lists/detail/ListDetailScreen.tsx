import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from '@/components/sharing/ShareSheet';
import {
  AvatarGroup,
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  LeafScene,
  NavigationBar,
  PressableScale,
  Screen,
  Skeleton,
  SkeletonRows,
} from '@/components/ui';
import type { ListView } from '@/domain/lists/views';
import { useItemActions } from '@/hooks/listDetail/useItemActions';
import { useSwapActions } from '@/hooks/listDetail/useSwapActions';
import { useLiveList } from '@/hooks/lists/useList';

import { ItemSheet } from '../item/ItemSheet';
import { SwapPlanSheet } from '../swaps/SwapPlanSheet';
import { AddItemBar } from './AddItemBar';
import { DetailMenu } from './DetailMenu';
import { EmptyList } from './EmptyList';
import { ItemList } from './ItemList';
import { ListSummary } from './ListSummary';

type OpenSheet = { type: 'menu' | 'share' | 'swapPlan' } | { type: 'item'; itemId: string } | null;

function returnToLists(): void {
  router.dismissTo('/');
}

export function ListDetailScreen({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { list, status, error, isOffline, refresh } = useLiveList(listId);
  if (list) return <ListDetail list={list} isOffline={isOffline} />;
  return (
    <Screen header={<NavigationBar />}>
      {status === 'loading' && (
        <>
          <Skeleton height={200} />
          <SkeletonRows count={5} />
        </>
      )}
      {status === 'error' && <ErrorState error={error} onRetry={refresh} />}
      {status === 'unavailable' && (
        <EmptyState
          art={<LeafScene illustration="basket" />}
          title={t('lists.detail.unavailableTitle')}
          message={t('lists.detail.unavailableMessage')}
        >
          <Button label={t('lists.detail.backToLists')} onPress={returnToLists} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ListDetail({ list, isOffline }: { list: ListView; isOffline: boolean }): ReactNode {
  const { t } = useTranslation();
  const itemActions = useItemActions(list);
  const swapActions = useSwapActions(list.id);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const [addedItemIds, setAddedItemIds] = useState<string[]>([]);
  const closeSheet = (): void => setSheet(null);
  const openShareSheet = (): void => setSheet({ type: 'share' });
  const openItem = useCallback((itemId: string) => setSheet({ type: 'item', itemId }), []);
  const addItems = (texts: string[]): void => setAddedItemIds(itemActions.addItems(texts));
  const openedItem = list.items.find(({ id }) => sheet?.type === 'item' && sheet.itemId === id);

  const header = (
    <NavigationBar title={list.name}>
      {list.members.length > 1 && (
        <PressableScale aria-label={t('lists.detail.members')} hitSlop={6} onPress={openShareSheet}>
          <AvatarGroup
            names={list.members.map((member) => member.displayName)}
            ringColor="screenFill"
          />
        </PressableScale>
      )}
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('lists.menu.open', { name: list.name })}
        onPress={() => setSheet({ type: 'menu' })}
      />
    </NavigationBar>
  );
  const summary = (
    <ListSummary
      list={list}
      isOffline={isOffline}
      isSwapping={swapActions.isPending}
      onShare={openShareSheet}
      onOpenSwapPlan={() => setSheet({ type: 'swapPlan' })}
    />
  );

  return (
    <>
      <Screen
        header={header}
        footer={<AddItemBar list={list} addedItemIds={addedItemIds} onAdd={addItems} />}
        isScrollable={list.items.length === 0}
      >
        {list.items.length === 0 ? (
          <>
            {summary}
            <EmptyList onAdd={addItems} />
          </>
        ) : (
          <ItemList
            list={list}
            summary={summary}
            revealedItemId={addedItemIds.length === 1 ? addedItemIds[0] : undefined}
            onOpenItem={openItem}
            onClearPurchased={itemActions.clearPurchased}
          />
        )}
      </Screen>
      {openedItem && (
        <ItemSheet
          key={openedItem.id}
          list={list}
          item={openedItem}
          isOffline={isOffline}
          swapActions={swapActions}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'swapPlan' && (
        <SwapPlanSheet
          list={list}
          isOffline={isOffline}
          swapActions={swapActions}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'menu' && (
        <DetailMenu list={list} onClose={closeSheet} onRemoved={returnToLists} />
      )}
      <ShareSheet listId={list.id} isOpen={sheet?.type === 'share'} onClose={closeSheet} />
    </>
  );
}
