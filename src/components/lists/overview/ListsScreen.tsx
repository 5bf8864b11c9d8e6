import { FlashList } from '@shopify/flash-list';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { JoinSheet } from '@/components/sharing/JoinSheet';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  listContentStyle,
  OfflineBanner,
  PunnetArt,
  Row,
  Screen,
  Skeleton,
  TitleBar,
} from '@/components/ui';
import type { ListOverview } from '@/domain/lists/views';
import { useLists } from '@/hooks/lists/useLists';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { spacing } from '@/theme';

import { ListMenu } from '../ListMenu';
import { ListNameSheet } from '../ListNameSheet';
import { ListCard } from './ListCard';

type OpenSheet = { type: 'create' | 'join' } | { type: 'menu'; listId: string } | null;

function openList(id: string): void {
  router.push({ pathname: '/list/[id]', params: { id } });
}

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { lists, status, error, refresh } = useLists({ isPolling: useIsFocused() });
  const { createList } = useListWrites();
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setSheet(null);
  const menuList = lists.find(({ id }) => sheet?.type === 'menu' && sheet.listId === id);
  const hasLists = lists.length > 0;
  const entryActions = {
    onCreate: () => setSheet({ type: 'create' }),
    onJoin: () => setSheet({ type: 'join' }),
  };

  function createAndOpenList(name: string): void {
    closeSheet();
    openList(createList(name));
  }

  return (
    <>
      <Screen header={<TitleBar title={t('common.tabs.lists')} />} isScrollable={!hasLists}>
        {hasLists && (
          <ListCards
            lists={lists}
            header={<Toolbar {...entryActions} />}
            onRefresh={refresh}
            onOpenMenu={(listId) => setSheet({ type: 'menu', listId })}
          />
        )}
        {status !== 'ready' && <Toolbar {...entryActions} />}
        {status === 'loading' && <ListsSkeleton />}
        {status === 'error' && <ErrorState error={error} onRetry={refresh} />}
        {status === 'ready' && !hasLists && (
          <>
            <OfflineBanner />
            <EmptyState
              art={<PunnetArt height={Math.min(260, height * 0.3)} />}
              title={t('lists.empty.title')}
              message={t('lists.empty.message')}
            >
              <Button icon="add" label={t('lists.newList')} onPress={entryActions.onCreate} />
              <Button
                variant="secondary"
                icon="people-outline"
                label={t('lists.joinList')}
                onPress={entryActions.onJoin}
              />
            </EmptyState>
          </>
        )}
      </Screen>
      {sheet?.type === 'create' && (
        <ListNameSheet onSubmit={createAndOpenList} onClose={closeSheet} />
      )}
      {menuList && <ListMenu list={menuList} onClose={closeSheet} onRemoved={closeSheet} />}
      <JoinSheet isOpen={sheet?.type === 'join'} onClose={closeSheet} />
    </>
  );
}

function Toolbar({ onCreate, onJoin }: { onCreate: () => void; onJoin: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.md}>
      <OfflineBanner />
      <Row align="stretch">
        <Button
          size="medium"
          icon="add"
          label={t('lists.newList')}
          onPress={onCreate}
          style={styles.toolbarButton}
        />
        <Button
          size="medium"
          variant="secondary"
          icon="people-outline"
          label={t('lists.joinList')}
          onPress={onJoin}
          style={styles.toolbarButton}
        />
      </Row>
    </Column>
  );
}

interface ListCardsProps {
  lists: ListOverview[];
  header: ReactElement;
  onRefresh: () => Promise<void>;
  onOpenMenu: (listId: string) => void;
}

function ListCards({ lists, header, onRefresh, onOpenMenu }: ListCardsProps): ReactNode {
  const pullToRefresh = usePullToRefresh(onRefresh);

  return (
    <FlashList
      data={lists}
      keyExtractor={(list) => list.id}
      getItemType={(_, index) => (index === 0 ? 'hero' : 'card')}
      // A list that changes moves to the top, and the scroll position must not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
      refreshing={pullToRefresh.isRefreshing}
      onRefresh={pullToRefresh.onRefresh}
      renderItem={({ item: list, index }) => (
        <View style={styles.cell}>
          <ListCard
            list={list}
            isHero={index === 0}
            onOpen={() => openList(list.id)}
            onOpenMenu={() => onOpenMenu(list.id)}
          />
        </View>
      )}
    />
  );
}

function ListsSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')} gap={spacing.md}>
      <Skeleton height={184} />
      <Skeleton height={116} />
      <Skeleton height={116} />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbarButton: { flex: 1 },
  cell: { paddingTop: spacing.md },
});
