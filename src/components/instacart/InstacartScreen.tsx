import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InstacartMatches } from '@/api/generated';
import {
  EmptyState,
  ErrorState,
  GroupedRow,
  LeafScene,
  listContentStyle,
  NavigationBar,
  Screen,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { applyMatchEdits, type MatchEdit } from '@/domain/instacartOrder';
import { useInstacartMatches } from '@/hooks/instacart/useInstacart';
import { useList } from '@/hooks/lists/useList';
import { spacing } from '@/theme';

import { CheckOffSheet } from './CheckOffSheet';
import { MatchRow } from './MatchRow';
import { MatchSheet } from './MatchSheet';
import { OrderBar } from './OrderBar';

export function InstacartScreen({ listId }: { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useInstacartMatches(listId);
  if (data && data.matches.length > 0) return <OrderEditor listId={listId} {...data} />;

  function renderState(): ReactNode {
    if (!data) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows count={6} />;
    }
    return (
      <EmptyState
        art={<LeafScene illustration="shopping-cart" />}
        title={t('instacart.empty.title')}
        message={t('instacart.empty.message')}
      />
    );
  }
  return <Screen header={<NavigationBar title={t('instacart.title')} />}>{renderState()}</Screen>;
}

function OrderEditor({
  listId,
  matches,
  currency,
}: InstacartMatches & { listId: string }): ReactNode {
  const { t } = useTranslation();
  const { list } = useList(listId);
  const [editsByItemId, setEditsByItemId] = useState<Record<string, MatchEdit>>({});
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const [hasOpenedInstacart, setHasOpenedInstacart] = useState(false);
  const lines = applyMatchEdits(matches, editsByItemId);
  const orderedLines = lines.filter((line) => !line.isSkipped);
  const openLine = lines.find((line) => line.itemId === openItemId);

  function editMatch(itemId: string, edit: MatchEdit): void {
    setEditsByItemId((edits) => ({ ...edits, [itemId]: { ...edits[itemId], ...edit } }));
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={t('instacart.title')} />}
      footer={
        <OrderBar
          listId={listId}
          lines={orderedLines}
          currency={currency}
          onOpened={() => setHasOpenedInstacart(true)}
        />
      }
    >
      <FlashList
        data={lines}
        keyExtractor={(line) => line.itemId}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <SectionHeader
              variant="label"
              title={list?.name ?? ''}
              detail={t('instacart.matchedCount', {
                matched: lines.filter((line) => line.offer).length,
                total: lines.length,
              })}
            />
          </View>
        }
        renderItem={({ item: line, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === lines.length - 1}>
            <MatchRow
              line={line}
              currency={currency}
              onOpen={() => setOpenItemId(line.itemId)}
              onToggleSkipped={() => editMatch(line.itemId, { isSkipped: !line.isSkipped })}
            />
          </GroupedRow>
        )}
      />
      {openLine && (
        <MatchSheet
          listId={listId}
          line={openLine}
          currency={currency}
          onChange={(offer) => editMatch(openLine.itemId, { offer, isSkipped: false })}
          onClose={() => setOpenItemId(null)}
        />
      )}
      {hasOpenedInstacart && list && (
        <CheckOffSheet
          list={list}
          lines={orderedLines}
          onClose={() => setHasOpenedInstacart(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
